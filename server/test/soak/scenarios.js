import { setTimeout as sleep } from 'node:timers/promises';

/** What happens to an open payment page. Each scenario leaves it final. */
export const SCENARIOS = {
  payWithoutReturning: ({ partner, id }) => partner.pay(id),
  decline: ({ partner, id }) => partner.decline(id),
  closeTab: ({ partner, id }) => partner.expire(id),
  cancelInApp: ({ client, checkoutId }) => client.cancelCheckout(checkoutId),
  cancelOnPage: ({ client, cancelUrl }) => client.visitPage(cancelUrl),

  async returnUnpaidThenPay({ client, partner, id, returnUrl }) {
    await client.visitPage(returnUrl);
    await partner.pay(id);
    await client.visitPage(returnUrl);
  },

  async payDuringCancel({ client, partner, id, checkoutId, raceDelayMs }) {
    await Promise.all([
      client.cancelCheckout(checkoutId),
      sleep(raceDelayMs).then(() => partner.pay(id)),
    ]);
  },

  async payDuringWebhookBurst({ partner, id }) {
    const repeatedMessage = { messageId: id, sentAt: Date.now() };
    // A delivery to the killed process rejects.
    const deliveries = Promise.allSettled([
      partner.sendWebhook(id, repeatedMessage),
      partner.sendWebhook(id, repeatedMessage),
      partner.sendWebhook(id, { sentAt: 0 }),
      partner.sendWebhook(id, { secret: btoa('another secret') }),
    ]);
    await partner.pay(id);
    await deliveries;
  },

  async settleBankPayment({ client, partner, id, checkoutId }) {
    await partner.startBankPayment(id);
    await client.cancelCheckout(checkoutId);
    await partner.settleBankPayment(id);
  },

  async failBankPayment({ client, partner, id, returnUrl }) {
    await partner.startBankPayment(id);
    await client.visitPage(returnUrl);
    await partner.failBankPayment(id);
  },
};
