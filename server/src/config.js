import envSchema from 'env-schema';

import { isSecureUrl } from './http/secureUrl.js';

const TEXT = { type: 'string', minLength: 1 };
const POSITIVE_INTEGER = { type: 'integer', minimum: 1 };
const SECURE_URL = { type: 'string', format: 'https or loopback URL' };

const DATABASE_VARIABLES = {
  DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
};

const SERVER_VARIABLES = {
  ...DATABASE_VARIABLES,
  PORT: { type: 'integer', minimum: 0, maximum: 65535 },
  PUBLIC_URL: SECURE_URL,
  PARTNER_URL: SECURE_URL,
  PARTNER_KEY: TEXT,
  // Standard Webhooks secrets are at least 24 bytes, which is 32 in base64.
  PARTNER_WEBHOOK_SECRET: {
    type: 'string',
    pattern: '^(whsec_)?([A-Za-z0-9+/=]{4}){8,}$',
  },
  HOST: { ...TEXT, default: '127.0.0.1' },
  TRUSTED_PROXIES: {
    type: 'string',
    pattern: '^(loopback|linklocal|uniquelocal|[0-9A-Fa-f.:/, ])*$',
    default: '',
  },
  RATE_LIMIT_PER_MINUTE: { ...POSITIVE_INTEGER, default: 600 },
  WRITE_RATE_LIMIT_PER_MINUTE: { ...POSITIVE_INTEGER, default: 120 },
  PARTNER_TIMEOUT_MS: { ...POSITIVE_INTEGER, default: 6000 },
  SWEEP_INTERVAL_MS: { ...POSITIVE_INTEGER, default: 60_000 },
  LOG_LEVEL: { enum: ['silent', 'error', 'warn', 'info'], default: 'info' },
};

function readVariables(properties, environment) {
  return envSchema({
    schema: { type: 'object', required: Object.keys(properties), properties },
    data: { ...environment },
    env: false,
    ajv: { customOptions: { formats: { [SECURE_URL.format]: isSecureUrl } } },
  });
}

function removeTrailingSlash(url) {
  return url.replace(/\/$/, '');
}

/** Throws one Error that names every missing or invalid variable. */
export function readConfig(environment) {
  const config = readVariables(SERVER_VARIABLES, environment);
  return {
    ...config,
    PUBLIC_URL: removeTrailingSlash(config.PUBLIC_URL),
    PARTNER_URL: removeTrailingSlash(config.PARTNER_URL),
  };
}

/** For commands that need the database and nothing else. */
export function readDatabaseUrl(environment) {
  return readVariables(DATABASE_VARIABLES, environment).DATABASE_URL;
}
