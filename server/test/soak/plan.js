import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { SCENARIOS } from './scenarios.js';

const CURRENCIES = ['EUR', 'USD', 'TRY', 'SAR'];
const CHECKOUTS_PER_DONOR = 5;
const TRANSPORT_FAULTS = [
  'rateLimit',
  'serverError',
  'html',
  'hang',
  'lostReply',
];
const PARTNER_FAULTS = {
  create: [...TRANSPORT_FAULTS, 'earlyWebhook', 'wrongAmount', 'insecureUrl'],
  read: [...TRANSPORT_FAULTS, 'wrongAmount'],
  cancel: TRANSPORT_FAULTS,
};

/**
 * Derives every donor's pledges, behaviour and faults from `seed`. How the
 * requests then interleave is up to the operating system.
 */
export function createPlan({ seed, checkoutCount, payableIds, unpayableIds }) {
  const generator = mersenne(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  const pickItem = items => items[pickInteger(0, items.length - 1)];
  const pickBoolean = percent => pickInteger(1, 100) <= percent;

  function planPledge() {
    return {
      charityId: pickItem(pickBoolean(2) ? unpayableIds : payableIds),
      amountMinor: pickInteger(10, pickBoolean(30) ? 60 : 5000),
    };
  }

  function planCheckout() {
    return {
      pledges: Array.from({ length: pickInteger(1, 4) }, planPledge),
      scenario: pickItem(Object.keys(SCENARIOS)),
      partnerFaults: Object.entries(PARTNER_FAULTS)
        .filter(() => pickBoolean(20))
        .map(([operation, faults]) => [operation, pickItem(faults)]),
      hasDuplicateRequests: pickBoolean(25),
      hasAbortedRequests: pickBoolean(25),
      hasEarlyCancel: pickBoolean(8),
      raceDelayMs: pickInteger(0, 60),
    };
  }

  const donors = [];
  for (let index = 0; index < checkoutCount; index += 1) {
    if (index % CHECKOUTS_PER_DONOR === 0) {
      donors.push({ currency: pickItem(CURRENCIES), checkouts: [] });
    }
    donors.at(-1).checkouts.push(planCheckout());
  }
  return donors;
}
