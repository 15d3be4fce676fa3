import { disableBodyParsing } from '../http/rawBody.js';
import { isUuid } from '../http/uuid.js';
import { findCheckout } from './checkoutQueries.js';

export async function webhookRoutes(app, { pool, partner, reconciler }) {
  // The signature covers the exact bytes, so the body stays unparsed.
  disableBodyParsing(app);

  // A webhook only prompts a read, so its order and repetition do not matter.
  // An error reply makes the partner send it again.
  async function receiveWebhook(request, reply) {
    const update = partner.parseWebhook(request.body, request.headers);
    const checkout =
      isUuid(update?.reference) && (await findCheckout(pool, update.reference));
    if (checkout) {
      await reconciler.syncAfterWebhook(checkout, update.id);
    }
    return reply.code(204).send();
  }

  // Every donor's webhooks come from the partner's few addresses.
  const config = { rateLimit: false };
  app.post('/webhooks/partner', { config }, receiveWebhook);
}
