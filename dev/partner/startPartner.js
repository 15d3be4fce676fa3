import Fastify from 'fastify';

import { createPool } from '../../server/src/database/pool.js';
import { apiRoutes } from './apiRoutes.js';
import { createCheckoutStore } from './checkoutStore.js';
import { createControls, createDefaultSettings } from './controls.js';
import { pageRoutes } from './pageRoutes.js';
import { createWebhookSender } from './webhookSender.js';

const POOL_SIZE = 4;

/**
 * Starts the local partner at the loopback `partnerUrl`, sending webhooks to
 * the servers at `apiUrls`. Returns its controls and `stop()`.
 */
export async function startPartner({ databaseUrl, partnerUrl, apiUrls }) {
  const pool = createPool(databaseUrl, { max: POOL_SIZE });
  const settings = createDefaultSettings();
  const webhooks = createWebhookSender(
    apiUrls.map(apiUrl => `${apiUrl}/webhooks/partner`),
  );
  const store = await createCheckoutStore({
    pool,
    baseUrl: partnerUrl,
    getNow: () => Date.now() + settings.clockOffsetMs,
    onChange(checkout) {
      if (settings.hasWebhooks) {
        webhooks.enqueueWebhook(checkout);
      }
    },
  });
  const context = { store, settings, sendWebhook: webhooks.sendWebhook };

  // The `hang` fault leaves requests that would otherwise block `close()`.
  const app = Fastify({ forceCloseConnections: true });
  app.register(apiRoutes, context);
  app.register(pageRoutes, context);
  app.addHook('onClose', async () => {
    webhooks.stop();
    await pool.end();
  });
  const { hostname, port } = new URL(partnerUrl);
  await app.listen({ host: hostname, port: Number(port) });

  return { ...createControls(context), stop: () => app.close() };
}
