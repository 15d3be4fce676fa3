import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { mergeById } from '../../domain/collections.js';
import { decodeArchive, decodeRecord, encodeValue } from './recordFormat.js';

const LIVE_KEY = 'live';
const READ_TIMEOUT = { milliseconds: 10000 };
const WRITE_TIMEOUT = { milliseconds: 3000 };

/**
 * Stores the live record under "live" and each archived month under
 * "<archiveName>/<YYYY-MM>". Every method rejects on a failure or a timeout.
 */
export function createRepository(storage) {
  // Writes are serialized: a hung one could commit after a newer one and undo it.
  const enqueueRecordWrite = pLimit(1);
  const enqueueArchiveWrite = pLimit(1);
  let savedText = null;
  let latestText = null;

  function readValue(key) {
    return pTimeout(storage.readValue(key), READ_TIMEOUT);
  }

  async function writeLatestRecord() {
    const text = latestText;
    if (text !== savedText) {
      // A write that rejects may still have committed.
      savedText = null;
      await storage.writeValues({ [LIVE_KEY]: text });
      savedText = text;
    }
  }

  async function readMonth(archiveName, month) {
    const text = await readValue(`${archiveName}/${month}`);
    return text === null ? [] : decodeArchive(text);
  }

  async function mergeIntoMonth(archiveName, month, newItems) {
    const items = mergeById(await readMonth(archiveName, month), newItems);
    const key = `${archiveName}/${month}`;
    await storage.writeValues({ [key]: encodeValue({ items }) });
  }

  return {
    /** Resolves to null only on a fresh install. */
    async readRecord() {
      savedText = await readValue(LIVE_KEY);
      return savedText === null ? null : decodeRecord(savedText);
    },

    saveRecord(record) {
      latestText = encodeValue(record);
      return pTimeout(enqueueRecordWrite(writeLatestRecord), WRITE_TIMEOUT);
    },

    /** Newest first. */
    async listMonths(archiveName) {
      const prefix = `${archiveName}/`;
      const keys = await pTimeout(storage.listKeys(), READ_TIMEOUT);
      return keys
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length))
        .sort()
        .reverse();
    },

    readMonth,

    /** Idempotent. An unreadable month rejects and is left as it is. */
    appendToMonth(archiveName, month, items) {
      const write = enqueueArchiveWrite(
        mergeIntoMonth,
        archiveName,
        month,
        items,
      );
      return pTimeout(write, WRITE_TIMEOUT);
    },
  };
}
