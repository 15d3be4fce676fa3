import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { buildTestApp, INSTALL_HEADERS } from '../support/app.js';
import { assertError } from '../support/assertError.js';
import { createTestDatabase } from '../support/database.js';

const JSON_HEADERS = { ...INSTALL_HEADERS, 'content-type': 'application/json' };
const POST_DONATION = {
  method: 'POST',
  url: '/donations',
  headers: JSON_HEADERS,
};

const database = await createTestDatabase();
after(database.drop);

/** Returns a function that sends a request to a new app. */
async function createRequester(t, environment) {
  const app = await buildTestApp(database.databaseUrl, environment);
  t.after(() => app.close());
  return async request => {
    const response = await app.inject(request);
    const { statusCode: status, headers } = response;
    return { status, headers, body: response.json() };
  };
}

async function listStatuses(sendRequest, requests) {
  const statuses = [];
  for (const request of requests) {
    statuses.push((await sendRequest(request)).status);
  }
  return statuses;
}

function buildSearch(forwardedFor = '203.0.113.1') {
  return {
    url: '/charities',
    headers: { 'x-install-id': randomUUID(), 'x-forwarded-for': forwardedFor },
  };
}

for (const [description, request, status, code] of [
  ['no install id', { url: '/charities' }, 400, 'invalid_install_id'],
  [
    'a malformed install id',
    { ...POST_DONATION, headers: { 'x-install-id': '1' } },
    400,
    'invalid_install_id',
  ],
  ['an unknown path', { url: '/unknown' }, 404, 'not_found'],
  ['a malformed path', { url: '/donations/%zz' }, 400, 'invalid_request'],
  [
    'a malformed donation id',
    { url: '/donations/1', headers: INSTALL_HEADERS },
    400,
    'invalid_request',
  ],
  ['malformed JSON', { ...POST_DONATION, body: '{' }, 400, 'invalid_request'],
  [
    'a body over 16 KiB',
    { ...POST_DONATION, body: ' '.repeat(16 * 1024 + 1) },
    413,
    'body_too_large',
  ],
]) {
  test(`a request with ${description} gets ${code}`, async t => {
    const sendRequest = await createRequester(t);

    assertError(await sendRequest(request), status, { code });
  });
}

for (const contentType of [
  'application/json',
  'application/x-www-form-urlencoded',
]) {
  test(`a cancel may have an empty body of type ${contentType}`, async t => {
    const sendRequest = await createRequester(t);

    const { body } = await sendRequest({
      method: 'POST',
      url: `/checkouts/${randomUUID()}/cancel`,
      headers: { ...INSTALL_HEADERS, 'content-type': contentType },
    });

    assert.deepEqual(body, { state: 'cancelled' });
  });
}

test('a request over the rate limit gets rate_limited and Retry-After', async t => {
  const sendRequest = await createRequester(t, { RATE_LIMIT_PER_MINUTE: 1 });
  await sendRequest(buildSearch());

  const response = await sendRequest(buildSearch());

  assertError(response, 429, { code: 'rate_limited' });
  assert.ok(response.headers['retry-after'] > 0);
});

test('X-Forwarded-For is ignored by default', async t => {
  const sendRequest = await createRequester(t, { RATE_LIMIT_PER_MINUTE: 1 });
  const requests = ['203.0.113.1', '203.0.113.2'].map(buildSearch);

  assert.deepEqual(await listStatuses(sendRequest, requests), [200, 429]);
});

test('behind a trusted proxy, the limit follows the address that it appended', async t => {
  const sendRequest = await createRequester(t, {
    RATE_LIMIT_PER_MINUTE: 1,
    TRUSTED_PROXIES: 'loopback',
  });
  const requests = [
    buildSearch('203.0.113.1'),
    buildSearch('203.0.113.2'),
    buildSearch('203.0.113.3, 203.0.113.1'),
  ];

  assert.deepEqual(await listStatuses(sendRequest, requests), [200, 200, 429]);
});

test('writes have a rate limit separate from searches', async t => {
  const sendRequest = await createRequester(t, {
    RATE_LIMIT_PER_MINUTE: 1,
    WRITE_RATE_LIMIT_PER_MINUTE: 2,
  });
  const write = { ...POST_DONATION, body: '{}' };

  assert.deepEqual(
    await listStatuses(sendRequest, [buildSearch(), write, write, write]),
    [200, 400, 400, 429],
  );
});

test('health checks and webhooks are not rate limited', async t => {
  const sendRequest = await createRequester(t, { RATE_LIMIT_PER_MINUTE: 1 });
  const health = { url: '/health' };
  const webhook = { method: 'POST', url: '/webhooks/partner' };

  assert.deepEqual(
    await listStatuses(sendRequest, [health, health, webhook, webhook]),
    [200, 200, 401, 401],
  );
});
