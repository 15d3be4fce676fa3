import { createRoot } from 'react-dom/client';
import ControlPanel from './ControlPanel.jsx';

const REFRESH_INTERVAL_MS = 250;

const frame = document.getElementById('phone');
const root = createRoot(document.getElementById('panel'));

// The frame's `phone` is replaced on each restart and emits no change events.
function renderPanel() {
  const { phone } = frame.contentWindow;
  if (phone) {
    root.render(<ControlPanel phone={phone} onChange={renderPanel} />);
  }
}

frame.addEventListener('load', renderPanel);
setInterval(renderPanel, REFRESH_INTERVAL_MS);
