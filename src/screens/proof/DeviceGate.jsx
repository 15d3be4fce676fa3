import { useState } from 'react';
import { useDevicePermission } from '../../hooks/useDevicePermission.js';
import ProofUnavailable from './ProofUnavailable.jsx';

/** Renders `children(reportError)` while `device` is allowed and working. */
export default function DeviceGate({ device, onFallback, children }) {
  const permission = useDevicePermission(device);
  const [isBroken, setIsBroken] = useState(false);
  if (permission === 'denied') {
    return (
      <ProofUnavailable
        reason={`${device}Denied`}
        hasSettingsLink
        onFallback={onFallback}
      />
    );
  }
  if (isBroken) {
    return (
      <ProofUnavailable
        reason={`${device}Broken`}
        onRetry={() => setIsBroken(false)}
        onFallback={onFallback}
      />
    );
  }
  return permission === 'granted' && children(() => setIsBroken(true));
}
