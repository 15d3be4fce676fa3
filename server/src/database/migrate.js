import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the pending migrations atomically and returns their names. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Several server copies may run this at once during a deployment.
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
