import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl(process.env));
  for (const name of names) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
});
