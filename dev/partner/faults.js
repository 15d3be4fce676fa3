/**
 * The ways in which an API call can misbehave. Each replaces the normal reply.
 * Those that call `execute` act first, so the caller cannot tell that they did.
 */
export const FAULTS = {
  rateLimit: ({ reply }) => reply.code(429).send({ code: 'rate_limited' }),
  serverError: ({ reply }) => reply.code(500).send({ code: 'internal_error' }),
  html: ({ reply }) => reply.type('text/html').send('<h1>Maintenance</h1>'),
  unknownRefusal: ({ reply }) => reply.code(422).send({ code: 'unknown' }),

  async hang({ execute, reply }) {
    await execute();
    reply.hijack();
  },
  async lostReply({ execute, reply }) {
    await execute();
    reply.hijack();
    reply.raw.destroy();
  },
  async earlyWebhook({ execute, sendWebhook }) {
    const checkout = await execute();
    await Promise.allSettled([sendWebhook(checkout)]);
    return checkout;
  },
  async wrongAmount({ execute }) {
    const checkout = await execute();
    return { ...checkout, amountMinor: checkout.amountMinor + 1 };
  },
  async insecureUrl({ execute }) {
    const url = 'http://partner.invalid/';
    return { ...(await execute()), url, receiptUrl: url };
  },
};

/** Removes and returns the next fault that is queued for `operation`. */
export function dequeueFault(queue, operation) {
  const index = queue.findIndex(entry => entry.operation === operation);
  if (index === -1) {
    return undefined;
  }
  const entry = queue[index];
  entry.count -= 1;
  if (entry.count === 0) {
    queue.splice(index, 1);
  }
  return entry.fault;
}
