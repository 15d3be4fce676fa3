import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import {
  isMainThread,
  parentPort,
  Worker,
  workerData,
} from 'node:worker_threads';
import pLimit from 'p-limit';
import { createRange } from '../../src/domain/collections.js';
import { simulateLives } from './simulateLives.js';

const YEARS_PER_SEED = 10;

async function runWorker(options) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: options,
    env: { NODE_ENV: 'production' },
  });
  try {
    const [totals] = await once(worker, 'message');
    console.log(`Seed ${options.seed}: ${options.lifeCount} years passed`);
    return { ...totals, yearCount: options.lifeCount };
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
    return { morningCount: 0, snoozeCount: 0, yearCount: 0 };
  }
}

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      years: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const yearCount = Number(values.years);
  const limitConcurrency = pLimit(availableParallelism());
  const results = await Promise.all(
    createRange(Math.ceil(yearCount / YEARS_PER_SEED)).map(index =>
      limitConcurrency(runWorker, {
        seed: Number(values.seed) + index,
        lifeCount: Math.min(YEARS_PER_SEED, yearCount - index * YEARS_PER_SEED),
        dayCount: 365,
      }),
    ),
  );
  const sumField = name =>
    results.reduce((total, result) => total + result[name], 0);
  console.log(
    `${sumField('yearCount')} of ${yearCount} years, with ${sumField('morningCount')} mornings and ${sumField('snoozeCount')} snoozes, broke no check.`,
  );
}

if (isMainThread) {
  await runSimulation();
} else {
  parentPort.postMessage(await simulateLives(workerData));
}
