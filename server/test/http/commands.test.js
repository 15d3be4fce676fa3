import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { createTemporaryDatabase } from '../../../dev/backend/database.js';
import { createApiClient, createCheckoutLines } from '../support/apiClient.js';
import { insertCharity } from '../support/charityRows.js';
import { startCluster } from '../support/cluster.js';
import { delayPartnerReply } from '../support/partnerDelay.js';
import { getCommandPath } from '../support/serverProcess.js';
import { waitUntil } from '../support/waitUntil.js';

function executeCommand(name, env) {
  return promisify(execFile)(process.execPath, [getCommandPath(name)], { env });
}

test('start names every missing variable', async () => {
  await assert.rejects(executeCommand('start', {}), {
    code: 1,
    stderr:
      /DATABASE_URL.*PORT.*PUBLIC_URL.*PARTNER_URL.*PARTNER_KEY.*PARTNER_WEBHOOK_SECRET/,
  });
});

test('concurrent migrate commands apply each migration once', async t => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  t.after(drop);
  const env = { ...process.env, DATABASE_URL: databaseUrl };

  const results = await Promise.all([
    executeCommand('migrate', env),
    executeCommand('migrate', env),
  ]);

  const output = results.map(({ stdout }) => stdout).join('');
  assert.equal(output.match(/Applied 0010_donations/g).length, 1);
});

test('SIGTERM lets a request in flight finish, then exits with 0', async t => {
  const { pool, partner, servers, stop } = await startCluster(1);
  t.after(stop);
  const [server] = servers;
  const { id: charityId } = await insertCharity(pool);
  const [line] = createCheckoutLines([{ charityId, amountMinor: 150 }]);
  const delayedReply = delayPartnerReply(partner, 'create');
  const response = createApiClient(server.apiUrl).postDonation(line);
  const sendCreateReply = await delayedReply;

  const exitCode = server.stop('SIGTERM');
  await waitUntil(async () => !(await server.isHealthy()));
  sendCreateReply();

  assert.equal((await response).status, 200);
  assert.equal(await exitCode, 0);
});
