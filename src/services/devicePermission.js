/**
 * @typedef {'granted' | 'denied' | 'unrequested'} PermissionStatus
 *
 * @typedef {object} DevicePermission
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission
 */

/**
 * Android can report a refused permission as never requested. Remembering the
 * request keeps a screen from prompting again each time it checks.
 *
 * @returns {DevicePermission}
 */
export function createDevicePermission({ readStatus, showPrompt }) {
  let hasPrompted = false;

  async function getPermission() {
    const status = await readStatus();
    return status === 'unrequested' && hasPrompted ? 'denied' : status;
  }

  async function requestPermission() {
    await showPrompt();
    hasPrompted = true;
    return getPermission();
  }

  return { getPermission, requestPermission };
}
