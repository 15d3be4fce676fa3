import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { readDatabaseUrl } from '../config.js';
import { createPool } from '../database/pool.js';
import { ImportError } from '../importer/errors.js';
import { importRegister } from '../importer/importRegister.js';
import { REGISTERS } from '../importer/registers/index.js';
import { runCommand } from './runCommand.js';

const USAGE = `npm run import -w server -- ${[...REGISTERS.keys()].join('|')} FILE... [--force]`;
const PROGRESS_INTERVAL_ROWS = 100_000;
const UNDEFINED_TABLE = '42P01';

function parseArguments() {
  const { values, positionals } = parseArgs({
    options: { force: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [registerName, ...files] = positionals;
  if (files.length === 0) {
    throw new Error(`Name a register and at least one file: ${USAGE}`);
  }
  // npm runs this script in server/; INIT_CWD is where the command was typed.
  const directory = process.env.INIT_CWD ?? process.cwd();
  const paths = files.map(file => resolve(directory, file));
  return { registerName, paths, isForced: values.force };
}

function formatCount(count) {
  return count.toLocaleString('en');
}

function printProgress({ phase, path, rowCount }) {
  if (phase === 'applying') {
    console.log('Comparing with the directory...');
  } else if (phase === 'indexing') {
    console.log('Rebuilding the search index...');
  } else if (phase === 'read') {
    console.log(`${basename(path)}: ${formatCount(rowCount)} rows read`);
  } else if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
    console.log(`${basename(path)}: ${formatCount(rowCount)} rows...`);
  }
}

function printCounts(counts) {
  const details = ['added', 'changed', 'delisted', 'skipped']
    .map(name => `${formatCount(counts[name])} ${name}`)
    .join(', ');
  console.log(`${formatCount(counts.listed)} listed: ${details}.`);
}

function explainError(error) {
  if (error instanceof ImportError) {
    return new Error(`${error.message}. Nothing was changed.`);
  }
  if (error.code === UNDEFINED_TABLE) {
    return new Error(
      'The database is not migrated. Run: npm run migrate -w server',
    );
  }
  return error;
}

await runCommand(async () => {
  const options = parseArguments();
  const pool = createPool(readDatabaseUrl(process.env));
  try {
    printCounts(
      await importRegister(pool, { ...options, onProgress: printProgress }),
    );
  } catch (error) {
    throw explainError(error);
  } finally {
    await pool.end();
  }
});
