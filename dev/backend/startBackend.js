import { migrateDatabase } from '../../server/src/database/migrate.js';
import { createPool } from '../../server/src/database/pool.js';
import { seedCharities } from '../charities/seedCharities.js';
import { findStablePort } from './ports.js';
import { startServices } from './startServices.js';

/**
 * Migrates the database, seeds it if it has no charities, and starts the API
 * and the local partner on loopback. A port of 0 is chosen automatically.
 * Returns `{apiUrl, partnerUrl, partner, stop}`.
 */
export async function startBackend({
  databaseUrl,
  apiPort = 0,
  partnerPort = 0,
}) {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    const { rowCount } = await pool.query('SELECT FROM charities LIMIT 1');
    if (rowCount === 0) {
      await seedCharities(pool);
    }
    return await startServices({
      databaseUrl,
      apiPort: apiPort || (await findStablePort(pool, 'api')),
      partnerPort: partnerPort || (await findStablePort(pool, 'partner')),
    });
  } finally {
    await pool.end();
  }
}
