import { TRANSITIONS } from './checkoutStore.js';
import { FAULTS } from './faults.js';

export function createDefaultSettings() {
  return {
    minimumMinor: 100,
    refusedCurrencies: new Set(),
    refusedRecipients: new Set(),
    hasWebhooks: true,
    clockOffsetMs: 0,
    faultQueue: [],
  };
}

/** The methods with which a test acts as the donor or changes the partner. */
export function createControls({ store, settings, sendWebhook }) {
  // pay(id), decline(id), expire(id), startBankPayment(id) and so on.
  const actions = Object.keys(TRANSITIONS).map(action => [
    action,
    id => store.applyAction(id, action),
  ]);

  return {
    ...Object.fromEntries(actions),
    findCheckout: store.findCheckout,
    listCheckouts: store.listCheckouts,

    /** Minor units by currency. */
    async getPaidTotals() {
      const totals = {};
      const checkouts = await store.listCheckouts();
      for (const { status, currency, amountMinor } of checkouts) {
        if (status === 'paid') {
          totals[currency] = (totals[currency] ?? 0) + amountMinor;
        }
      }
      return totals;
    },

    /** One attempt. `options` may set `secret`, `sentAt` and `messageId`. */
    async sendWebhook(id, options) {
      return sendWebhook(await store.findCheckout(id), options);
    },

    /**
     * Applies `fault`, a key of FAULTS or a function like its values, to the
     * next `count` calls of `operation`: 'create', 'read' or 'cancel'.
     */
    injectFault(operation, fault, count = 1) {
      const handler = typeof fault === 'function' ? fault : FAULTS[fault];
      if (!handler) {
        throw new RangeError(`Unknown partner fault: ${fault}`);
      }
      settings.faultQueue.push({ operation, fault: handler, count });
    },

    advanceClock(durationMs) {
      settings.clockOffsetMs += durationMs;
    },
    setMinimum(minimumMinor) {
      settings.minimumMinor = minimumMinor;
    },
    setWebhooksEnabled(isEnabled) {
      settings.hasWebhooks = isEnabled;
    },
    refuseCurrency(currency) {
      settings.refusedCurrencies.add(currency);
    },
    refuseRecipient(partnerAccountId) {
      settings.refusedRecipients.add(partnerAccountId);
    },

    /** Restores the default behaviour and keeps the checkouts. */
    reset() {
      Object.assign(settings, createDefaultSettings());
    },
  };
}
