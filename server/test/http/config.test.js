import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readConfig } from '../../src/config.js';
import { createTestEnvironment } from '../support/app.js';

const APP_TIMEOUT_MS = 15_000;

function readTestConfig(overrides) {
  return readConfig(createTestEnvironment('postgresql:///dawnate', overrides));
}

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://user:password@database.invalid'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'api.invalid'],
  ['PARTNER_URL', 'http://partner.invalid'],
  ['PARTNER_URL', 'http://127.0.0.1.partner.invalid'],
  ['PARTNER_WEBHOOK_SECRET', 'whsec_c2hvcnQ='],
  ['PARTNER_WEBHOOK_SECRET', 'a'.repeat(33)],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '-5'],
]) {
  test(`${name}=${value} is reported by name, without its value`, () => {
    assert.throws(
      () => readTestConfig({ [name]: value }),
      ({ message }) => message.includes(name) && !message.includes(value),
    );
  });
}

test('an empty PARTNER_KEY is rejected', () => {
  assert.throws(() => readTestConfig({ PARTNER_KEY: '' }), /PARTNER_KEY/);
});

test('a base URL keeps its path and loses its trailing slash', () => {
  const config = readTestConfig({ PARTNER_URL: 'https://partner.invalid/v1/' });

  assert.equal(config.PARTNER_URL, 'https://partner.invalid/v1');
});

test('by default, the two partner calls of a cancel time out before the app does', () => {
  assert.ok(2 * readTestConfig().PARTNER_TIMEOUT_MS < APP_TIMEOUT_MS);
});
