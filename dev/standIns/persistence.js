/** Holds the state of the simulated phone, which outlives the app's process. */
export function createMemoryPersistence(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    readValue: key => values.get(key),
    writeValue: (key, value) => values.set(key, value),
  };
}

export function createBrowserPersistence() {
  const cache = new Map();
  return {
    readValue(key) {
      if (!cache.has(key)) {
        cache.set(key, JSON.parse(localStorage.getItem(key)) ?? undefined);
      }
      return cache.get(key);
    },
    writeValue(key, value) {
      localStorage.setItem(key, JSON.stringify(value));
      cache.set(key, value);
    },
  };
}
