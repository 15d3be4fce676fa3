import { createEmitter } from './emitter.js';

export function createLifecycleStandIn() {
  const { subscribe, emit } = createEmitter();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,

    setForeground(value) {
      isForeground = value;
      return emit(value);
    },
  };
}

export function createConnectivityStandIn({ persistence }) {
  const { subscribe, emit } = createEmitter();
  const isOnline = () => persistence.readValue('isOnline') ?? true;
  return {
    subscribe(listener) {
      listener(isOnline());
      return subscribe(listener);
    },

    isOnline,
    setOnline(value) {
      persistence.writeValue('isOnline', value);
      return emit(value);
    },
  };
}

export function createLinksStandIn({ openBrowser }) {
  const { subscribe, emit } = createEmitter();
  return {
    subscribe,
    openUrl: async url => void openBrowser(url),
    getInitialUrl: async () => null,

    deliverUrl: emit,
  };
}

export function createDisplayStandIn() {
  const state = { isKeptAwake: false, isOverLockScreen: false };
  return {
    setKeepAwake(value) {
      state.isKeptAwake = value;
    },
    setShowOverLockScreen(value) {
      state.isOverLockScreen = value;
    },

    getState: () => ({ ...state }),
  };
}

export function createHapticsStandIn() {
  let feedbackCount = 0;
  return {
    playFeedback() {
      feedbackCount += 1;
    },

    getFeedbackCount: () => feedbackCount,
  };
}
