import { isDeepStrictEqual } from 'node:util';

import { sumLines } from './checkoutStore.js';
import { PARTNER_KEY } from './credentials.js';
import { dequeueFault } from './faults.js';
import { TRANSLATIONS } from './translations.js';

const TEXT = { type: 'string', minLength: 1 };

function requireAll(properties) {
  return { type: 'object', required: Object.keys(properties), properties };
}

const CREATE_SCHEMA = {
  headers: requireAll({ 'idempotency-key': TEXT }),
  body: requireAll({
    reference: TEXT,
    currency: { type: 'string', pattern: '^[A-Z]{3}$' },
    lines: {
      type: 'array',
      minItems: 1,
      items: requireAll({
        partnerAccountId: TEXT,
        name: TEXT,
        amountMinor: { type: 'integer', minimum: 1 },
      }),
    },
    language: { enum: Object.keys(TRANSLATIONS) },
    returnUrl: TEXT,
    cancelUrl: TEXT,
  }),
};

function findRefusal({ currency, lines }, settings) {
  const { minimumMinor, refusedCurrencies, refusedRecipients } = settings;
  if (refusedCurrencies.has(currency)) {
    return { code: 'currency_unsupported' };
  }
  const partnerAccountId = lines
    .map(line => line.partnerAccountId)
    .find(id => refusedRecipients.has(id));
  if (partnerAccountId) {
    return { code: 'recipient_unavailable', partnerAccountId };
  }
  if (sumLines(lines) < minimumMinor) {
    return { code: 'amount_too_small', minimumMinor };
  }
  return undefined;
}

/** The partner's side of the contract in docs/server.md. */
export async function apiRoutes(app, { store, settings, sendWebhook }) {
  async function createCheckout({ body, headers }, reply) {
    const idempotencyKey = headers['idempotency-key'];
    const existing = await store.findByIdempotencyKey(idempotencyKey);
    if (existing && !isDeepStrictEqual({ ...existing, ...body }, existing)) {
      reply.code(409);
      return { code: 'idempotency_conflict' };
    }
    const refusal = !existing && findRefusal(body, settings);
    if (refusal) {
      reply.code(422);
      return refusal;
    }
    return existing ?? store.insertCheckout(idempotencyKey, body);
  }

  function createHandler(operation, runOperation) {
    return async (request, reply) => {
      async function execute() {
        const body = await runOperation(request, reply);
        if (!body) {
          reply.code(404);
        }
        return body ?? { code: 'not_found' };
      }
      const fault = dequeueFault(settings.faultQueue, operation);
      return fault ? fault({ execute, reply, sendWebhook }) : execute();
    };
  }

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${PARTNER_KEY}`) {
      await reply.code(401).send({ code: 'unauthorized' });
    }
  });
  app.post(
    '/checkouts',
    { schema: CREATE_SCHEMA },
    createHandler('create', createCheckout),
  );
  app.get(
    '/checkouts/:id',
    createHandler('read', ({ params }) => store.findCheckout(params.id)),
  );
  app.post(
    '/checkouts/:id/cancel',
    createHandler('cancel', ({ params }) =>
      store.applyAction(params.id, 'cancel'),
    ),
  );
}
