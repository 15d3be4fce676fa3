import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { createCheckoutLines } from '../support/apiClient.js';
import { waitUntil } from '../support/waitUntil.js';
import { createRetryingClient } from './retryingClient.js';
import { SCENARIOS } from './scenarios.js';
import { sumAmountsBy } from './totals.js';

function groupByCharity(pledges) {
  const totals = sumAmountsBy(pledges, pledge => pledge.charityId);
  return Object.entries(totals).map(([charityId, amountMinor]) => ({
    charityId,
    amountMinor,
  }));
}

async function postLines(client, lines, plan) {
  for (const line of lines) {
    if (plan.hasAbortedRequests) {
      await client.postAndAbort(line, plan.raceDelayMs);
    }
    await Promise.all([
      client.postDonation(line),
      plan.hasDuplicateRequests && client.postDonation(line),
    ]);
  }
}

async function isStoredAsFinal(pool, checkoutId) {
  const { rowCount } = await pool.query(
    'SELECT FROM checkouts WHERE client_checkout_id = $1 AND is_final(status)',
    [checkoutId],
  );
  return rowCount > 0;
}

/** Takes one checkout to its end, and returns the state that the app is told. */
async function runCheckout({ apiUrls, partner, pool }, lines, plan) {
  const [{ checkoutId }] = lines;
  const { raceDelayMs } = plan;
  const finalStates = new Set();
  let donationId;
  let partnerId;
  const client = createRetryingClient(apiUrls, body => {
    donationId ??= body.donationId;
    partnerId ??= body.checkoutUrl?.split('/').at(-1);
    if (body.state && body.state !== 'pending') {
      finalStates.add(body.state);
    }
  });

  await Promise.all([
    postLines(client, lines, plan),
    plan.hasEarlyCancel &&
      sleep(raceDelayMs).then(() => client.cancelCheckout(checkoutId)),
  ]);
  if (partnerId) {
    const page = await partner.findCheckout(partnerId);
    const runScenario = SCENARIOS[plan.scenario];
    await runScenario({ ...page, client, partner, checkoutId, raceDelayMs });
    // A page left open by mistake would now be paid, and its pledges sent again.
    await partner.pay(partnerId);
  }

  // Polling waits, so that webhooks and the sweep have to settle the checkout.
  await waitUntil(() => isStoredAsFinal(pool, checkoutId));
  if (donationId) {
    await client.getDonation(donationId);
  }
  assert.equal(finalStates.size, 1, `Final states: ${[...finalStates]}`);
  return [...finalStates][0];
}

/**
 * Acts as the app does: pledges that a checkout did not pay are sent again with
 * the next one. Returns the pledges that the donor was told are paid.
 */
export async function runDonor(context, { currency, checkouts }) {
  const { payableIds, beforeCheckout } = context;
  const paidPledges = [];
  let unpaidPledges = [];

  for (const plan of checkouts) {
    await beforeCheckout(plan);
    const pledges = [...unpaidPledges, ...plan.pledges];
    const lines = createCheckoutLines(groupByCharity(pledges), { currency });
    if ((await runCheckout(context, lines, plan)) === 'paid') {
      paidPledges.push(...pledges.map(pledge => ({ ...pledge, currency })));
      unpaidPledges = [];
    } else {
      unpaidPledges = pledges.filter(({ charityId }) =>
        payableIds.includes(charityId),
      );
    }
  }
  return paidPledges;
}
