import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, beforeEach, test } from 'node:test';

import { runTransaction } from '../../src/database/pool.js';
import { buildTestApp, INSTALL_HEADERS } from '../support/app.js';
import { createTestDatabase } from '../support/database.js';
import { createDatabaseProxy } from '../support/databaseProxy.js';
import { waitUntil } from '../support/waitUntil.js';

const { databaseUrl, pool, drop } = await createTestDatabase();
const proxy = await createDatabaseProxy(databaseUrl);
let app;

beforeEach(async () => {
  await proxy.start();
  app = await buildTestApp(proxy.databaseUrl);
});
afterEach(async () => {
  await app.close();
  proxy.stop();
});
after(drop);

async function hasBlockedQuery() {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

test('the health check fails during a restart and recovers after it', async () => {
  assert.equal((await app.inject('/health')).statusCode, 200);

  proxy.stop();
  assert.equal((await app.inject('/health')).statusCode, 503);
  assert.equal((await app.inject('/health')).statusCode, 503);

  await proxy.start();
  assert.deepEqual((await app.inject('/health')).json(), { status: 'ok' });
});

test('a transaction interrupted by a restart can be repeated', async () => {
  const url = `/checkouts/${randomUUID()}/cancel`;
  const cancelCheckout = async () =>
    (
      await app.inject({ method: 'POST', url, headers: INSTALL_HEADERS })
    ).json();

  await runTransaction(pool, async client => {
    await client.query('LOCK TABLE checkouts');
    const interrupted = cancelCheckout();
    await waitUntil(hasBlockedQuery);
    proxy.stop();
    assert.equal((await interrupted).code, 'database_unavailable');
  });
  await proxy.start();

  assert.deepEqual(await cancelCheckout(), { state: 'cancelled' });
});

test('a return page keeps its language while the database is down', async () => {
  proxy.stop();

  const { body } = await app.inject(`/return/tr/${randomUUID()}`);

  assert.match(body, /<h1>Onay bekleniyor<\/h1>/);
});
