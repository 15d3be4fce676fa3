import { AppState } from 'react-native';

/**
 * @typedef {object} Lifecycle
 * @property {() => boolean} isForeground
 * @property {(listener: (isForeground: boolean) => void) => () => void} subscribe
 */

// iOS reports 'inactive' while a system dialog covers the visible app.
const FOREGROUND_STATES = ['active', 'inactive'];

/** @returns {Lifecycle} */
export function createLifecycle() {
  return {
    isForeground: () => FOREGROUND_STATES.includes(AppState.currentState),

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
