import { randomUUID } from 'node:crypto';

import { LOCAL_ENVIRONMENT } from '../../../dev/backend/environment.js';
import { buildApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';

export const INSTALL_HEADERS = { 'x-install-id': randomUUID() };

/** A complete environment. Pass PARTNER_URL if the test reaches the partner. */
export function createTestEnvironment(databaseUrl, overrides = {}) {
  return {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://api.invalid',
    PARTNER_URL: 'https://partner.invalid',
    LOG_LEVEL: 'silent',
    ...overrides,
  };
}

/** The real app, for `app.inject()` or `app.listen()`. Close it afterwards. */
export function buildTestApp(databaseUrl, overrides, options) {
  const environment = createTestEnvironment(databaseUrl, overrides);
  return buildApp(readConfig(environment), options);
}
