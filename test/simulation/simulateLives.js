import fc from 'fast-check';
import { EVERY_DAY, setUpSleeper } from '../support/sleeper.js';
import { flushPromises } from '../support/testPhone.js';
import { createLives } from './arbitraries.js';
import { DAYTIME_STEPS } from './daytimeSteps.js';
import {
  assertMoneyBalances,
  assertNothingLost,
  assertPartnerAgrees,
} from './moneyChecks.js';
import { MORNING_STEPS } from './morningSteps.js';
import {
  assertMorningsOpened,
  assertOpenMorningsRing,
  assertTriggerBudget,
} from './ringChecks.js';
import { forgetOldRings } from './scheduleModel.js';
import { sleepUntilRing, TIME_STEPS } from './timeSteps.js';

const DAY_MS = 86400000;
const STEPS = { ...DAYTIME_STEPS, ...MORNING_STEPS, ...TIME_STEPS };

// Matches what setUpSleeper creates.
function createModel(now) {
  const schedule = { hour: 7, minute: 0, weekdays: EVERY_DAY, enabled: true };
  const pledge = { snoozeMinutes: 9, pledgeMinor: 50, currency: 'EUR' };
  return {
    zone: 'Europe/Berlin',
    isPro: true,
    limitMinor: 1000,
    alarms: [
      { id: 'A', ...schedule, ...pledge, rangAt: {}, recordedUntil: now },
    ],
    alarmsByMorning: new Map(),
    morningIds: new Set(),
    snoozes: [],
    answeredTriggers: [],
  };
}

function assertInvariants(world) {
  assertMorningsOpened(world, []);
  assertOpenMorningsRing(world);
  assertTriggerBudget(world);
  assertMoneyBalances(world);
}

async function runSteps(world, steps) {
  for (const step of steps) {
    world.log.push({ now: new Date(world.phone.getNow()), ...step });
    forgetOldRings(world.model, world.phone.getNow());
    await STEPS[step.type](world, step);
    await flushPromises();
    assertInvariants(world);
  }
}

async function simulateDay(world, { daytimeSteps, morningSteps }, dayEnd) {
  await runSteps(world, daytimeSteps);
  let steps = morningSteps;
  while (
    world.phone.getNow() < dayEnd &&
    (await sleepUntilRing(world, dayEnd))
  ) {
    assertOpenMorningsRing(world);
    await runSteps(world, [...steps, { type: 'finishMornings' }]);
    steps = [];
  }
}

async function simulateLife({ ringStyle, days }) {
  const phone = await setUpSleeper({ ringStyle });
  const startedAt = phone.getNow();
  const world = { phone, model: createModel(startedAt), log: [] };
  try {
    for (const [index, day] of days.entries()) {
      await simulateDay(world, day, startedAt + (index + 1) * DAY_MS);
    }
    await phone.launch();
    assertNothingLost(world);
    assertPartnerAgrees(world);
  } catch (error) {
    const lastSteps = world.log.slice(-6).map(step => JSON.stringify(step));
    throw new Error(
      [error.message, `Last steps (${ringStyle}):`, ...lastSteps].join('\n'),
      { cause: error },
    );
  }
  return world.model;
}

/** Throws at the first broken check. Otherwise returns what was simulated. */
export async function simulateLives({ seed, lifeCount, dayCount }) {
  const totals = { morningCount: 0, snoozeCount: 0 };
  const property = fc.asyncProperty(createLives(dayCount), async life => {
    const { morningIds, snoozes } = await simulateLife(life);
    totals.morningCount += morningIds.size;
    totals.snoozeCount += snoozes.length;
  });
  // The last steps explain a failure better than a shrunken year does.
  const result = await fc.check(property, {
    seed,
    numRuns: lifeCount,
    endOnFailure: true,
  });
  if (result.failed) {
    throw new Error(
      `Seed ${seed}, life ${result.numRuns}: ${result.errorInstance.message}`,
      {
        cause: result.errorInstance.cause,
      },
    );
  }
  return totals;
}
