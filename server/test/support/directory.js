import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { rebuildIndex } from '../../src/charities/rebuildIndex.js';
import { runTransaction } from '../../src/database/pool.js';
import { importRegister } from '../../src/importer/importRegister.js';
import { buildTestApp, INSTALL_HEADERS } from './app.js';
import { createTestDatabase } from './database.js';

/** An empty directory, filled through the importer and read through the API. */
export async function createTestDirectory() {
  const { databaseUrl, pool, drop } = await createTestDatabase();
  const app = await buildTestApp(databaseUrl);
  const fileDirectory = await mkdtemp(join(tmpdir(), 'dawnate-test-'));
  let fileCount = 0;

  async function writeRegisterFile(content) {
    const path = join(fileDirectory, `register-${++fileCount}.txt`);
    await writeFile(path, content);
    return path;
  }

  /** `contents` is the content of one file, or an array for several. */
  async function importFiles(registerName, contents, options) {
    const paths = await Promise.all([contents].flat().map(writeRegisterFile));
    return importRegister(pool, { registerName, paths, ...options });
  }

  function requestPage(query) {
    return app.inject({ url: '/charities', query, headers: INSTALL_HEADERS });
  }

  /** Follows `nextPage` to the end and returns every item. */
  async function searchItems(parameters = {}) {
    const items = [];
    let page = 1;
    while (page !== null) {
      const response = await requestPage({ ...parameters, page });
      assert.equal(response.statusCode, 200, response.body);
      items.push(...response.json().items);
      page = response.json().nextPage;
    }
    return items;
  }

  async function searchNames(query = '', parameters = {}) {
    const items = await searchItems({ query, ...parameters });
    return items.map(item => item.name);
  }

  function deleteCharities() {
    return runTransaction(pool, async client => {
      await client.query('DELETE FROM charities');
      await rebuildIndex(client);
    });
  }

  async function close() {
    await app.close();
    await drop();
    await rm(fileDirectory, { recursive: true });
  }

  return {
    databaseUrl,
    pool,
    writeRegisterFile,
    importFiles,
    requestPage,
    searchItems,
    searchNames,
    deleteCharities,
    close,
  };
}
