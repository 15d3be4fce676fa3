import { randomUUID } from 'node:crypto';

import Ajv from 'ajv';

import { runTransaction } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import { disableBodyParsing } from '../http/rawBody.js';
import {
  cancelIfCollecting,
  findCheckoutByDonation,
  lockCheckout,
} from './checkoutQueries.js';
import {
  getDonationState,
  getDonationStatus,
  getPayableUrl,
} from './checkoutState.js';
import { recordDonation } from './recordDonation.js';
import {
  CANCEL_CHECKOUT_SCHEMA,
  CREATE_DONATION_SCHEMA,
  READ_DONATION_SCHEMA,
} from './schemas.js';

function createRefusalError({ code, ...details }) {
  return new ApiError(422, code, `The checkout was refused: ${code}`, {
    state: 'failed',
    ...details,
  });
}

export async function donationRoutes(app, options) {
  const { pool, reconciler, publicUrl, writeRateLimit } = options;

  async function createDonation({ body, installId }) {
    const checkoutId = body.checkoutId ?? randomUUID();
    const line = { ...body, installId, checkoutId };
    const recorded = await recordDonation(pool, line, publicUrl);
    const checkout = await reconciler.syncCheckout(recorded.checkout);
    if (checkout.refusal) {
      throw createRefusalError(checkout.refusal);
    }
    return {
      donationId: recorded.donationId,
      checkoutUrl: getPayableUrl(checkout) ?? null,
    };
  }

  async function readDonation({ params: { donationId }, installId }) {
    const checkout = await findCheckoutByDonation(pool, installId, donationId);
    if (!checkout) {
      throw new ApiError(404, 'donation_not_found', 'Donation not found');
    }
    return getDonationStatus(await reconciler.trySyncCheckout(checkout));
  }

  async function cancelCheckout({ params: { checkoutId }, installId }) {
    const checkout = await runTransaction(pool, async client => {
      // An unknown checkout is stored as cancelled, which blocks a late line.
      const key = { installId, checkoutId };
      const { id } = await lockCheckout(client, key, { status: 'cancelled' });
      return cancelIfCollecting(client, id);
    });
    const updated = await reconciler.cancelAtPartner(checkout);
    return { state: getDonationState(updated) };
  }

  // Fastify's own validator coerces types, and would read `true` as 1 cent.
  const ajv = new Ajv({ useDefaults: true });
  app.setValidatorCompiler(({ schema }) => ajv.compile(schema));
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  const config = { rateLimit: { max: writeRateLimit } };
  app.post(
    '/donations',
    { schema: CREATE_DONATION_SCHEMA, config },
    createDonation,
  );
  app.get(
    '/donations/:donationId',
    { schema: READ_DONATION_SCHEMA },
    readDonation,
  );
  app.register(async scope => {
    // HTTP clients may label an empty POST body with any content type.
    disableBodyParsing(scope);
    scope.post(
      '/checkouts/:checkoutId/cancel',
      { schema: CANCEL_CHECKOUT_SCHEMA, config },
      cancelCheckout,
    );
  });
}
