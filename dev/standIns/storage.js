export const STORAGE_MODES = ['normal', 'full', 'unreadable', 'hang'];

export function createMemoryDatabase(initialValues = {}) {
  const values = { ...initialValues };
  return {
    values,
    getItem: async key => values[key] ?? null,
    setMany: async entries => void Object.assign(values, entries),
    getAllKeys: async () => Object.keys(values),
  };
}

/** `database` is async-storage's web store, or createMemoryDatabase(). */
export function createStorageStandIn({ persistence, database }) {
  const getMode = () => persistence.readValue('storageMode') ?? 'normal';
  let hungCalls = [];
  let areWritesSuspended = false;

  async function enterCall(failingMode) {
    if (getMode() === 'hang') {
      await new Promise(resolve => hungCalls.push(resolve));
    }
    if (getMode() === failingMode) {
      throw new Error(`Storage mode is "${failingMode}".`);
    }
  }

  return {
    async readValue(key) {
      await enterCall('unreadable');
      return database.getItem(key);
    },
    async writeValues(entries) {
      await enterCall('full');
      if (!areWritesSuspended) {
        await database.setMany(entries);
      }
    },
    async listKeys() {
      await enterCall('unreadable');
      return database.getAllKeys();
    },

    /** Keeps the running app from writing over values that replace its own. */
    suspendWrites() {
      areWritesSuspended = true;
    },
    getMode,
    setMode(mode) {
      persistence.writeValue('storageMode', mode);
      hungCalls.forEach(resume => resume());
      hungCalls = [];
    },
  };
}
