import pLimit from 'p-limit';

import { delistCharity, insertCharity } from '../support/charityRows.js';
import { startCluster } from '../support/cluster.js';
import { runDonor } from './donor.js';
import { createPlan } from './plan.js';
import { createReport } from './totals.js';

const CHARITY_COUNT = 12;
const CONCURRENT_DONOR_COUNT = 16;
const SERVER_ENVIRONMENT = { PARTNER_TIMEOUT_MS: 1000, SWEEP_INTERVAL_MS: 200 };

/**
 * Runs `checkoutCount` checkouts with faults through two server processes on
 * one database, and kills one process halfway. Returns `createReport`'s result.
 */
export async function runSoak({ seed, checkoutCount }) {
  const cluster = await startCluster(2, SERVER_ENVIRONMENT);
  const { pool, partner, servers } = cluster;
  let startedCount = 0;

  async function beforeCheckout({ partnerFaults }) {
    startedCount += 1;
    for (const [operation, fault] of partnerFaults) {
      partner.injectFault(operation, fault);
    }
    // This loses about a third of the webhooks.
    partner.setWebhooksEnabled(startedCount % 3 !== 0);
    if (startedCount === Math.ceil(checkoutCount / 2)) {
      await servers[0].stop('SIGKILL');
    }
  }

  try {
    const charities = await Promise.all(
      Array.from({ length: CHARITY_COUNT }, () => insertCharity(pool)),
    );
    const [delisted, refused, ...payable] = charities;
    await delistCharity(pool, delisted.id);
    partner.refuseRecipient(refused.partnerAccountId);
    const payableIds = payable.map(({ id }) => id);
    const unpayableIds = [delisted.id, refused.id];

    const donors = createPlan({
      seed,
      checkoutCount,
      payableIds,
      unpayableIds,
    });
    const context = { ...cluster, payableIds, beforeCheckout };
    const limitConcurrency = pLimit(CONCURRENT_DONOR_COUNT);
    const paidPledges = await Promise.all(
      donors.map(donor => limitConcurrency(() => runDonor(context, donor))),
    );
    return await createReport(cluster, charities, paidPledges.flat());
  } finally {
    await cluster.stop();
  }
}
