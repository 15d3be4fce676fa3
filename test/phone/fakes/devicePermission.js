import { Platform } from 'react-native';

/**
 * Fakes the operating system's record of one permission.
 *
 * @param nativeStatuses maps unrequested, granted and denied to a library's values.
 */
export function createFakePermission(nativeStatuses) {
  const state = { permission: 'unrequested', answer: 'granted' };
  return {
    readNativeStatus() {
      // After one refusal Android still reports the permission as requestable.
      const isRequestable =
        Platform.OS === 'android' && state.permission === 'denied';
      return nativeStatuses[isRequestable ? 'unrequested' : state.permission];
    },
    showPrompt: () => Object.assign(state, { permission: state.answer }),
    setPermission: permission => Object.assign(state, { permission }),
    setPermissionAnswer: answer => Object.assign(state, { answer }),
  };
}
