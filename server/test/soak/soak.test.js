import { test } from 'node:test';

import { runSoak } from './soak.js';
import { assertReconciled } from './totals.js';

test('paid totals agree after 150 checkouts with faults and a killed process', async () => {
  assertReconciled(await runSoak({ seed: 1, checkoutCount: 150 }));
});
