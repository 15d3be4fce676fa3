export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves when every listener has finished. */
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
  };
}
