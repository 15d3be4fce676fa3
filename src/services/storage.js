import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} readValue Resolves null only for an absent key.
 * @property {(values: Record<string, string>) => Promise<void>} writeValues Atomic.
 * @property {() => Promise<string[]>} listKeys
 */

const DATABASE_NAME = 'dawnate';

/** @returns {Storage} */
export function createStorage() {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    readValue: key => database.getItem(key),
    writeValues: values => database.setMany(values),
    listKeys: () => database.getAllKeys(),
  };
}
