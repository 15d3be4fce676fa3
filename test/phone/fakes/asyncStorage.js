/** Fakes async-storage's native module. */
export function createFakeAsyncStorage() {
  const valuesByKey = new Map();
  const nativeModule = {
    getKeys: async () => [...valuesByKey.keys()],
    getValues: jest.fn(async (databaseName, keys) =>
      keys.map(key => ({ key, value: valuesByKey.get(key) ?? null })),
    ),
    setValues: jest.fn(async (databaseName, entries) => {
      entries.forEach(({ key, value }) => valuesByKey.set(key, value));
    }),
  };
  return { nativeModule, valuesByKey };
}
