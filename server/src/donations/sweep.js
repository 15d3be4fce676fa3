import { claimDueCheckouts } from './checkoutQueries.js';

const BATCH_SIZE = 10;

/**
 * A plugin that periodically syncs unsettled checkouts, so that one whose
 * webhook was lost and whose donor never returned still settles.
 */
export async function checkoutSweep(app, { pool, reconciler, intervalMs }) {
  let isStopped = false;
  let timer;
  let runningSweep;

  const logFailure = error => app.log.error({ err: error }, 'sweep failed');

  async function sweepCheckouts() {
    while (!isStopped) {
      const checkouts = await claimDueCheckouts(pool, BATCH_SIZE, intervalMs);
      const results = await Promise.allSettled(
        checkouts.map(checkout => reconciler.syncCheckout(checkout)),
      );
      const failures = results.filter(({ status }) => status === 'rejected');
      failures.forEach(({ reason }) => logFailure(reason));
      // A batch that fails entirely means an outage: wait for the next sweep.
      if (checkouts.length < BATCH_SIZE || failures.length === BATCH_SIZE) {
        return;
      }
    }
  }

  function scheduleSweep() {
    if (!isStopped) {
      timer = setTimeout(() => {
        runningSweep = sweepCheckouts().catch(logFailure).then(scheduleSweep);
      }, intervalMs);
    }
  }

  app.addHook('onListen', async () => scheduleSweep());
  app.addHook('preClose', async () => {
    isStopped = true;
    clearTimeout(timer);
    await runningSweep;
  });
}
