import { EventEmitter, once } from 'node:events';

/**
 * Lets the partner's next `operation` act, then withholds its reply. Resolves,
 * once the partner has acted, to a function that sends the reply.
 */
export function delayPartnerReply(partner, operation) {
  return new Promise(resolve => {
    partner.injectFault(operation, async ({ execute }) => {
      const body = await execute();
      const events = new EventEmitter();
      resolve(() => events.emit('reply'));
      await once(events, 'reply');
      return body;
    });
  });
}
