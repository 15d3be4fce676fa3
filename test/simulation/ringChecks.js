import assert from 'node:assert/strict';
import { selectMornings } from '../../src/store/selectors.js';

const PROOF_TIMEOUT_MS = 15 * 60000;

export function getMorningKey({ alarmId, firstRangAt }) {
  return `${alarmId} ${firstRangAt}`;
}

/** Each occurrence opened exactly one morning, and nothing else opened one. */
export function assertMorningsOpened({ phone, model }, occurrences) {
  const state = phone.getState();
  const newMornings = [
    ...selectMornings(state),
    ...state.record.openMornings,
  ].filter(({ id }) => !model.morningIds.has(id));
  newMornings.forEach(({ id }) => model.morningIds.add(id));
  assert.deepEqual(
    { openedMornings: newMornings.map(getMorningKey).sort() },
    {
      openedMornings: occurrences
        .map(({ alarm, at }) => `${alarm.id} ${at}`)
        .sort(),
    },
  );
}

export function assertRingWasDelivered({ deliveredTriggers }, { alarm, at }) {
  assert(
    deliveredTriggers.some(
      trigger => trigger.at === at && trigger.ring.alarmId === alarm.id,
    ),
    `No trigger was delivered for alarm ${alarm.id} at ${at}.`,
  );
}

export function assertOpenMorningsRing({ phone }) {
  const triggers = phone.services.scheduler.listPending();
  const { openMornings } = phone.getRecord();
  for (const morning of openMornings) {
    const isArmed = triggers.some(
      ({ ring }) => getMorningKey(ring) === getMorningKey(morning),
    );
    // A proof's last minutes lead to its timeout, not to a ring.
    const isTimingOut =
      morning.attempt !== null &&
      (morning.phase === 'silent' ||
        morning.ringAt >= morning.attempt.startedAt + PROOF_TIMEOUT_MS);
    assert(
      morning.phase === 'ringing' || isArmed || isTimingOut,
      `Open morning ${getMorningKey(morning)} has no ring sounding or armed.`,
    );
  }
  assert.equal(
    phone.isSounding(),
    openMornings.some(({ phase }) => phase === 'ringing'),
    'The tone plays if and only if a morning is ringing.',
  );
}

export function assertTriggerBudget({ phone }) {
  const maxCount = { service: 49, chain: 60 }[phone.host.ringStyle];
  const triggerCount = phone.services.scheduler.listPending().length;
  assert(
    triggerCount <= maxCount,
    `${triggerCount} triggers exceed the budget.`,
  );
  assert(phone.getState().session.isArmed, 'The scheduler refused a trigger.');
}
