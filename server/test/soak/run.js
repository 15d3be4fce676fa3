import { parseArgs } from 'node:util';

import { runSoak } from './soak.js';
import { assertReconciled, sumAmountsBy } from './totals.js';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    checkouts: { type: 'string', default: '1000' },
  },
});

const report = await runSoak({
  seed: Number(values.seed),
  checkoutCount: Number(values.checkouts),
});

console.log(`${values.checkouts} checkouts from seed ${values.seed}`);
console.table(report.statusCounts);
console.log('Paid, in minor units');
console.table(
  Object.entries(report.payments).map(([source, payments]) => ({
    source,
    ...sumAmountsBy(payments, payment => payment.currency),
  })),
);
assertReconciled(report);
console.log('The totals agree for every charity and currency.');
