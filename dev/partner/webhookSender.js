import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Webhook } from 'standardwebhooks';

import { PARTNER_WEBHOOK_SECRET } from './credentials.js';

const ATTEMPT_DELAYS_MS = [0, 250, 1000, 5000, 30_000, 120_000];
const ATTEMPT_TIMEOUT_MS = 15_000;

/** Successive attempts rotate through `urls`, as a load balancer would. */
export function createWebhookSender(urls) {
  const shutdown = new AbortController();
  // Every delivery that is waiting to retry listens to this signal.
  setMaxListeners(Infinity, shutdown.signal);
  let attemptCount = 0;

  /** Makes one attempt and returns its HTTP status. */
  async function sendWebhook({ id, reference }, options = {}) {
    const {
      secret = PARTNER_WEBHOOK_SECRET,
      sentAt = Date.now(),
      messageId = randomUUID(),
    } = options;
    const timestamp = new Date(sentAt);
    const body = JSON.stringify({
      type: 'checkout.updated',
      timestamp,
      data: { id, reference },
    });
    const signature = new Webhook(secret).sign(messageId, timestamp, body);
    attemptCount += 1;
    const response = await fetch(urls[attemptCount % urls.length], {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt / 1000)),
        'webhook-signature': signature,
      },
      body,
      signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
    });
    await response.body?.cancel();
    return response.status;
  }

  async function sendWithRetries(checkout) {
    const messageId = randomUUID();
    for (const delayMs of ATTEMPT_DELAYS_MS) {
      await sleep(delayMs, undefined, { signal: shutdown.signal });
      const isDelivered = await sendWebhook(checkout, { messageId }).then(
        status => status < 300,
        () => false,
      );
      if (isDelivered) {
        return;
      }
    }
  }

  function enqueueWebhook(checkout) {
    // It rejects only when `stop` aborts a delay.
    sendWithRetries(checkout).catch(() => {});
  }

  return { sendWebhook, enqueueWebhook, stop: () => shutdown.abort() };
}
