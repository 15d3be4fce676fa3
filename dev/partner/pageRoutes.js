import formBody from '@fastify/formbody';

import { renderCheckoutPage, renderNotFoundPage } from './checkoutPage.js';
import { TRANSITIONS } from './checkoutStore.js';

const ACTION_SCHEMA = {
  body: {
    type: 'object',
    required: ['action'],
    properties: { action: { enum: [...Object.keys(TRANSITIONS), 'leave'] } },
  },
};

function sendPage(reply, checkout) {
  return reply
    .code(checkout ? 200 : 404)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(checkout ? renderCheckoutPage(checkout) : renderNotFoundPage());
}

export async function pageRoutes(app, { store }) {
  async function submitAction({ params: { id }, body: { action } }, reply) {
    const checkout = await store.findCheckout(id);
    if (!checkout) {
      return sendPage(reply, undefined);
    }
    // As on a real payment page, Cancel only navigates: the checkout stays open.
    if (action === 'leave') {
      return reply.redirect(checkout.cancelUrl, 303);
    }
    const { status, url, returnUrl } = await store.applyAction(id, action);
    // A bank payment stays on this page, where it can be settled or failed.
    return reply.redirect(status === 'processing' ? url : returnUrl, 303);
  }

  app.register(formBody);
  app.post('/pay/:id', { schema: ACTION_SCHEMA }, submitAction);
  app.get('/pay/:id', async ({ params }, reply) =>
    sendPage(reply, await store.findCheckout(params.id)),
  );
  app.get('/receipts/:receiptRef', async ({ params }, reply) =>
    sendPage(reply, await store.findByReceipt(params.receiptRef)),
  );
}
