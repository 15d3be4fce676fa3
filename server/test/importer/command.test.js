import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { basename, dirname } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createTestDirectory } from '../support/directory.js';
import { formatIrsFile } from '../support/registerFiles.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const directory = await createTestDirectory();
beforeEach(directory.deleteCharities);
after(directory.close);

/** Runs the npm script from the file's directory, with a relative path. */
async function runImport(content, ...options) {
  const path = await directory.writeRegisterFile(content);
  const npmArguments = [
    'run',
    '--silent',
    '--prefix',
    SERVER_DIRECTORY,
    'import',
    '--',
  ];
  return spawnSync(
    'npm',
    [...npmArguments, 'irs', basename(path), ...options],
    {
      cwd: dirname(path),
      env: { ...process.env, DATABASE_URL: directory.databaseUrl },
      encoding: 'utf8',
    },
  );
}

test('the command imports a relative path and prints the counts', async () => {
  const { status, stdout } = await runImport(
    formatIrsFile([{}, {}, { status: '12' }]),
  );

  assert.match(
    stdout,
    /2 listed: 2 added, 0 changed, 0 delisted, 1 skipped\.\n$/,
  );
  assert.equal(status, 0);
});

test('an invalid file prints one line and exits with 1', async () => {
  const { status, stderr } = await runImport('');

  assert.match(
    stderr,
    /^Error: .*the file is empty\. Nothing was changed\.\n$/,
  );
  assert.equal(status, 1);
});

test('--force allows delisting over a fifth', async () => {
  await directory.importFiles('irs', formatIrsFile([{}, {}]));

  const { stdout } = await runImport(formatIrsFile([{}]), '--force');

  assert.match(stdout, /1 delisted/);
});
