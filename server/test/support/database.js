import { createTemporaryDatabase } from '../../../dev/backend/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';

/** A migrated temporary database. `drop()` also ends the pool. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase();
  const { databaseUrl } = database;
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await database.drop();
    throw error;
  }
  const pool = createPool(databaseUrl);

  async function drop() {
    await pool.end();
    await database.drop();
  }
  return { databaseUrl, pool, drop };
}
