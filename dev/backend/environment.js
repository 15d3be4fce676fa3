import { PARTNER_KEY, PARTNER_WEBHOOK_SECRET } from '../partner/credentials.js';

// Every request in development and in tests comes from one address.
const UNREACHABLE_RATE_LIMIT = '1000000';

/** The server's variables for use with the local partner, except the URLs. */
export const LOCAL_ENVIRONMENT = {
  PORT: '0',
  PARTNER_KEY,
  PARTNER_WEBHOOK_SECRET,
  RATE_LIMIT_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
  WRITE_RATE_LIMIT_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
  LOG_LEVEL: 'error',
};
