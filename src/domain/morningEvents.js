import { createAlarmFields } from './alarmFields.js';
import { mergeById } from './collections.js';
import { SECOND_MS } from './durations.js';
import { getLocalDate } from './localTime.js';
import { createMorning, getRingId } from './morning.js';
import { reduceMorning } from './morningMachine.js';
import { addPledge, createSnooze } from './pledges.js';
import { findNextAlarm } from './record.js';

const TEST_RING_DELAY_MS = 10 * SECOND_MS;

function sendEvent(record, event, isTarget = () => true) {
  return {
    ...record,
    openMornings: record.openMornings.map(morning =>
      isTarget(morning) ? reduceMorning(morning, event) : morning,
    ),
  };
}

function hasRingId(ringId) {
  return morning => getRingId(morning) === ringId;
}

export function snoozeRing(record, ringId, context) {
  const morning = record.openMornings.find(hasRingId(ringId));
  if (!morning) {
    return record;
  }
  const snooze = createSnooze(record, morning, context);
  const event = { type: 'snooze', now: context.now, snooze };
  const snoozedMorning = reduceMorning(morning, event);
  if (snoozedMorning === morning) {
    return record;
  }
  return {
    ...addPledge(record, snooze),
    openMornings: mergeById(record.openMornings, [snoozedMorning]),
  };
}

/** For a Snooze button that named no price. */
export function snoozeRingWithoutPledge(record, ringId, { now }) {
  return sendEvent(record, { type: 'snooze', now }, hasRingId(ringId));
}

export function getUpFromRing(record, ringId, { now }) {
  return sendEvent(record, { type: 'getUp', now }, hasRingId(ringId));
}

export function dismissRing(record, ringId, { now }) {
  return sendEvent(record, { type: 'dismiss', now }, hasRingId(ringId));
}

export function cancelMornings(record, alarmId, { now }) {
  const event = { type: 'cancel', now };
  return sendEvent(record, event, morning => morning.alarmId === alarmId);
}

/** Progress also postpones the re-ring of any proof queued behind this one. */
export function setProofProgress(record, { morningId, ...proof }, { now }) {
  const progressedRecord = sendEvent(
    record,
    { type: 'progress', now, ...proof },
    morning => morning.id === morningId,
  );
  return sendEvent(
    progressedRecord,
    { type: 'postpone', now },
    morning => morning.id !== morningId,
  );
}

/** `maths` optionally overrides the morning's `mathsCount` and `mathsLevel`. */
export function replaceProofWithMaths(record, morningId, maths) {
  const event = { type: 'fallback', maths };
  return sendEvent(record, event, morning => morning.id === morningId);
}

/** Takes over the system's rings that are newer than the saved record. */
export function recoverRings(record, rings) {
  return rings.reduce(
    (current, ring) => sendEvent(current, { type: 'recover', ring }),
    record,
  );
}

/** A test ring is a morning that cannot be snoozed and is never archived. */
export function addTestRing(record, { now, zone, createId }) {
  const { settings, openMornings } = record;
  const alarm = {
    ...(findNextAlarm(record.alarms) ?? createAlarmFields(settings)),
    id: createId(),
    effectiveProofType: 'none',
  };
  const at = now + TEST_RING_DELAY_MS;
  const occurrence = { localDate: getLocalDate(at, zone), at };
  const morning = createMorning(createId(), alarm, occurrence, settings);
  return {
    ...record,
    openMornings: [
      ...openMornings.filter(({ isTest }) => !isTest),
      { ...morning, isTest: true },
    ],
  };
}
