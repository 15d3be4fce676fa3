import NetInfo from '@react-native-community/netinfo';

/**
 * @typedef {object} Connectivity
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe Also reports the initial state.
 */

/** @returns {Connectivity} */
export function createConnectivity() {
  // By default netinfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // An unknown state (null) counts as online, so that requests are tried.
      return NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
    },
  };
}
