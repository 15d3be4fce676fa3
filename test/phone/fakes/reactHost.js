/** Fakes the native side of React Native: the process, its state and headless tasks. */
export function createFakeReactHost() {
  const taskResolvers = [];
  const appStateListeners = new Set();
  let reactNative;

  const HeadlessJsTaskSupport = {
    notifyTaskFinished: taskId => taskResolvers[taskId](),
  };

  /** Discards every JavaScript module and timer, as a new process does. */
  function startProcess(nativeModules, appState) {
    jest.resetModules();
    jest.clearAllTimers();
    appStateListeners.clear();
    reactNative = require('react-native');
    Object.assign(reactNative.NativeModules, nativeModules, {
      HeadlessJsTaskSupport,
    });
    reactNative.AppState.currentState = appState;
    reactNative.AppState.addEventListener.mockImplementation(
      (type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    );
    return reactNative;
  }

  function setAppState(appState) {
    reactNative.AppState.currentState = appState;
    appStateListeners.forEach(listener => listener(appState));
  }

  function runHeadlessTask(taskKey, data = {}) {
    return new Promise(resolve => {
      const taskId = taskResolvers.push(resolve) - 1;
      reactNative.AppRegistry.startHeadlessTask(taskId, taskKey, data);
    });
  }

  return {
    startProcess,
    setAppState,
    runHeadlessTask,
    isForeground: () => reactNative.AppState.currentState === 'active',
    emitEvent: (name, event) =>
      reactNative.DeviceEventEmitter.emit(name, event),
  };
}
