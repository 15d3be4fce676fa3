import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../support/assertError.js';
import { startTestBackend } from '../support/backend.js';
import { loadPage } from '../support/pages.js';

const { apiUrl, client, partner, pool, logLines, createLines, openCheckout } =
  await startTestBackend({ TRUSTED_PROXIES: 'loopback' });

function assertExcludes(text, values) {
  assert.deepEqual(
    values.filter(value => text.includes(value)),
    [],
  );
}

test('the partner receives none of the ids that the app uses', async () => {
  const { partnerId, checkoutId, donationId } = await openCheckout();

  const received = JSON.stringify(await partner.findCheckout(partnerId));

  assertExcludes(received, [client.installId, checkoutId, donationId]);
});

test('the log of a donation holds no id, charity or address', async () => {
  const { url, line, donationId, reference } = await openCheckout();
  await loadPage(url, { action: 'pay' });
  await client.getDonation(donationId);
  await client.cancelCheckout(line.checkoutId);

  const log = logLines.join('');

  assert.ok(log.includes('"route":"/donations/:donationId"'));
  assertExcludes(log, [
    client.installId,
    line.checkoutId,
    line.charityId,
    donationId,
    reference,
    '127.0.0.1',
  ]);
});

test('the log holds no search text or forwarded address', async () => {
  const headers = {
    'x-install-id': client.installId,
    'x-forwarded-for': '203.0.113.7',
  };
  for (const path of ['/charities', '/unknown', '/%zz']) {
    await fetch(`${apiUrl}${path}?query=hospice`, { headers });
  }

  const log = logLines.join('');

  assert.ok(log.includes('"route":"/charities"'));
  assertExcludes(log, ['hospice', '203.0.113.7']);
});

test('a database error is logged without the failing row', async t => {
  await pool.query(
    'ALTER TABLE checkouts ADD CONSTRAINT always_fails CHECK (false) NOT VALID',
  );
  t.after(() =>
    pool.query('ALTER TABLE checkouts DROP CONSTRAINT always_fails'),
  );
  const [line] = await createLines();

  assertError(await client.postDonation(line), 500, { code: 'internal_error' });

  assert.ok(logLines.join('').includes('always_fails'));
  assertExcludes(logLines.join(''), [client.installId]);
});
