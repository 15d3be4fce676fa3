import { rebuildIndex } from '../charities/rebuildIndex.js';
import { runTransaction } from '../database/pool.js';
import { applyStagedRows } from './applyStagedRows.js';
import { ImportError } from './errors.js';
import { REGISTERS } from './registers/index.js';
import { stageFiles } from './stageFiles.js';

/**
 * Replaces one register with the contents of `paths`, in one transaction.
 * `onProgress` receives `{ phase: 'reading' | 'read', path, rowCount }`, then
 * `{ phase: 'applying' }` and, if anything changed, `{ phase: 'indexing' }`.
 *
 * @returns {Promise<{ listed, added, changed, delisted, skipped }>} Row counts.
 */
export async function importRegister(
  pool,
  { registerName, paths, isForced = false, onProgress = () => {} },
) {
  const register = REGISTERS.get(registerName);
  if (!register) {
    const names = [...REGISTERS.keys()].join(', ');
    throw new ImportError(
      `Unknown register "${registerName}". Use one of: ${names}`,
    );
  }
  const result = await runTransaction(pool, async client => {
    // This mode makes a second import wait, and does not block a search.
    await client.query('LOCK TABLE search_index IN EXCLUSIVE MODE');
    await client.query("SET LOCAL work_mem = '64MB'");
    const rowCount = await stageFiles(client, { register, paths, onProgress });

    onProgress({ phase: 'applying' });
    const counts = await applyStagedRows(client, {
      register,
      registerName,
      paths,
      isForced,
    });
    if (counts.added + counts.changed + counts.delisted > 0) {
      onProgress({ phase: 'indexing' });
      await rebuildIndex(client);
    }
    return { ...counts, skipped: rowCount - counts.listed };
  });
  // Frees the previous index's rows and enables index-only scans. Truncating
  // the table files would block searches.
  await pool.query(
    'VACUUM (TRUNCATE false) charities, search_entries, search_terms',
  );
  return result;
}
