/** Test keys. Only the local partner accepts them. */
export const PARTNER_KEY = 'local-partner-test-key';
export const PARTNER_WEBHOOK_SECRET = `whsec_${btoa('local partner test webhook secret')}`;
