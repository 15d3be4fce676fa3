import Ajv from 'ajv';
import { Webhook } from 'standardwebhooks';

import { ApiError } from '../http/errors.js';

const REFUSAL_CODES = [
  'amount_too_small',
  'amount_too_large',
  'currency_unsupported',
  'recipient_unavailable',
];

const TEXT = { type: 'string', minLength: 1 };
const INSTANT = { type: 'string', format: 'instant' };

const ajv = new Ajv({
  formats: { instant: text => !Number.isNaN(Date.parse(text)) },
});

const validateCheckout = ajv.compile({
  type: 'object',
  required: ['id', 'reference', 'status', 'amountMinor', 'currency'],
  properties: {
    id: TEXT,
    reference: TEXT,
    status: {
      enum: ['open', 'processing', 'paid', 'cancelled', 'expired', 'failed'],
    },
    amountMinor: { type: 'integer' },
    currency: TEXT,
    url: { ...TEXT, nullable: true },
    expiresAt: { ...INSTANT, nullable: true },
    receiptRef: { ...TEXT, nullable: true },
    receiptUrl: { ...TEXT, nullable: true },
    paidAt: { ...INSTANT, nullable: true },
  },
});

const validateRefusal = ajv.compile({
  type: 'object',
  required: ['code'],
  properties: { code: TEXT, minimumMinor: { type: 'integer', nullable: true } },
});

/** The partner gave no usable reply, so it may or may not have acted. */
export class PartnerError extends ApiError {
  constructor(reason) {
    super(502, 'partner_unavailable', `Partner request failed: ${reason}`);
  }
}

/** The partner definitely refused to create a checkout. */
export class PartnerRefusal extends Error {
  constructor({ code, minimumMinor, partnerAccountId }) {
    super(`Partner refused the checkout: ${code}`);
    this.code = REFUSAL_CODES.includes(code) ? code : 'partner_refused';
    this.minimumMinor = minimumMinor ?? undefined;
    this.partnerAccountId = partnerAccountId;
  }
}

function parseBody({ text }, validate) {
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    throw new PartnerError('the reply is not JSON');
  }
  if (!validate(body)) {
    throw new PartnerError(
      ajv.errorsText(validate.errors, { dataVar: 'reply' }),
    );
  }
  return body;
}

function parseCheckout(response) {
  if (!response.ok) {
    throw new PartnerError(`HTTP ${response.status}`);
  }
  return parseBody(response, validateCheckout);
}

/**
 * The only code that speaks the partner contract in docs/server.md, and so the
 * only file to adapt to a signed partner's own API.
 */
export function createPartnerClient(config) {
  const webhook = new Webhook(config.PARTNER_WEBHOOK_SECRET);

  async function sendRequest(method, path, { headers, body } = {}) {
    try {
      const response = await fetch(config.PARTNER_URL + path, {
        method,
        headers: { authorization: `Bearer ${config.PARTNER_KEY}`, ...headers },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(config.PARTNER_TIMEOUT_MS),
      });
      const { ok, status } = response;
      return { ok, status, text: await response.text() };
    } catch (error) {
      throw new PartnerError(error.cause?.code ?? error.name);
    }
  }

  /** Idempotent: the same `reference` always yields the same checkout. */
  async function createCheckout(checkoutRequest) {
    const response = await sendRequest('POST', '/checkouts', {
      headers: {
        'content-type': 'application/json',
        'idempotency-key': checkoutRequest.reference,
      },
      body: JSON.stringify(checkoutRequest),
    });
    if (response.status === 422) {
      throw new PartnerRefusal(parseBody(response, validateRefusal));
    }
    return parseCheckout(response);
  }

  async function readCheckout(id) {
    const path = `/checkouts/${encodeURIComponent(id)}`;
    return parseCheckout(await sendRequest('GET', path));
  }

  /** Returns the checkout as it then stands, which may be paid. */
  async function cancelCheckout(id) {
    const path = `/checkouts/${encodeURIComponent(id)}/cancel`;
    return parseCheckout(await sendRequest('POST', path));
  }

  /**
   * Verifies a webhook's signature and timestamp. Returns the updated
   * checkout's `{id, reference}`, or undefined for any other event type.
   */
  function parseWebhook(rawBody, headers) {
    try {
      const event = webhook.verify(rawBody, headers);
      return event?.type === 'checkout.updated' ? event.data : undefined;
    } catch {
      throw new ApiError(401, 'invalid_webhook', 'Webhook verification failed');
    }
  }

  return { createCheckout, readCheckout, cancelCheckout, parseWebhook };
}
