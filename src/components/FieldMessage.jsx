import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.jsx';

/** Shows and announces `error`, and shows `hint` while there is none. */
export default function FieldMessage({ error, hint, ...textProps }) {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="detail"
      color={error ? 'danger' : 'quiet'}
      {...textProps}
    >
      {error || hint}
    </AppText>
  );
}
