/** Holds the state of the simulated phone, which outlives the app's process. */
export function createMemoryPersistence(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    readValue: key => values.get(key),
    writeValue: (key, value) => values.set(key, value),
  };
}

/** Writes behind, as a phone's services store their state off the app's thread. */
export function createBrowserPersistence() {
  const values = new Map();
  const dirtyKeys = new Set();

  function flushValues() {
    for (const key of dirtyKeys) {
      localStorage.setItem(key, JSON.stringify(values.get(key)));
    }
    dirtyKeys.clear();
  }
  window.addEventListener('pagehide', flushValues);

  return {
    readValue(key) {
      if (!values.has(key)) {
        values.set(key, JSON.parse(localStorage.getItem(key)) ?? undefined);
      }
      return values.get(key);
    },
    writeValue(key, value) {
      values.set(key, value);
      dirtyKeys.add(key);
      setTimeout(flushValues);
    },
    clearValues() {
      dirtyKeys.clear();
      localStorage.clear();
    },
  };
}
