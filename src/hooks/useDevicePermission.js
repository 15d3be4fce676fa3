import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

async function resolvePermission(service, { canPrompt }) {
  try {
    const status = await service.getPermission();
    if (status !== 'granted' && canPrompt) {
      return await service.requestPermission();
    }
    return status === 'granted' ? status : 'denied';
  } catch {
    return 'denied';
  }
}

/**
 * Requests the permission of the 'camera' or 'motion' service, and reads it
 * again on each return from Settings. Returns 'granted', 'denied' or, until it
 * is known, null.
 */
export function useDevicePermission(device) {
  const { [device]: service, lifecycle } = useServices();
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    resolvePermission(service, { canPrompt: true }).then(setPermission);
    return lifecycle.subscribe(async isForeground => {
      if (isForeground) {
        setPermission(await resolvePermission(service, { canPrompt: false }));
      }
    });
  }, [service, lifecycle]);
  return permission;
}
