/** The `persistence` argument of a stand-in, held in memory. */
export function createMemoryPersistence() {
  const values = new Map();
  return {
    readValue: key => values.get(key),
    writeValue: (key, value) => values.set(key, value),
  };
}
