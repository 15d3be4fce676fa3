import { DAY_MS, HOUR_MS, isDue } from './durations.js';
import { resolveWallTime } from './localTime.js';
import { clampToRange } from './numbers.js';
import { ANSWER_TIMEOUT_MS } from './ringTiming.js';
import { findOccurrenceAfter, isRepeating } from './schedule.js';

const REPEAT_GUARD_MS = 12 * HOUR_MS;
// Bounds the history that a clock jump of years would otherwise generate.
const MAX_BACKFILL_MS = 62 * DAY_MS;

function getOccurrenceKey(alarm, { localDate }) {
  return `${localDate} ${alarm.hour}:${alarm.minute}`;
}

function isRecent(ring, instant) {
  return Math.abs(instant - ring.at) < REPEAT_GUARD_MS;
}

// Returns the same array when nothing has expired.
function keepRecentRings(rings, now) {
  const recentRings = rings.filter(ring => isRecent(ring, now));
  return recentRings.length === rings.length ? rings : recentRings;
}

function isExcluded(alarm, occurrence) {
  const key = getOccurrenceKey(alarm, occurrence);
  return (
    occurrence.localDate === alarm.skippedDate ||
    alarm.recentRings.some(
      ring => ring.key === key && isRecent(ring, occurrence.at),
    )
  );
}

/** Like findOccurrenceAfter, without skipped and recently rung occurrences. */
export function findNextOccurrence(alarm, after, zone) {
  const occurrence = findOccurrenceAfter(alarm, after, zone);
  return isExcluded(alarm, occurrence)
    ? findNextOccurrence(alarm, occurrence.at, zone)
    : occurrence;
}

// The stored occurrence follows the wall clock into the current zone. A clock
// set back or a flight west can put another occurrence in front of it.
function findPendingOccurrence(alarm, { now, zone }) {
  if (alarm.nextLocalDate === null) {
    return findNextOccurrence(alarm, now, zone);
  }
  const storedAt = resolveWallTime(alarm.nextLocalDate, alarm, zone);
  const min = isRepeating(alarm) ? now - MAX_BACKFILL_MS : -Infinity;
  const after = clampToRange(storedAt - 1, { min, max: now });
  return findNextOccurrence(alarm, after, zone);
}

export function setNextOccurrence(alarm, occurrence) {
  return {
    ...alarm,
    nextFireAt: occurrence?.at ?? null,
    nextLocalDate: occurrence?.localDate ?? null,
  };
}

function isMissed(occurrence, now) {
  return isDue(occurrence.at + ANSWER_TIMEOUT_MS, now);
}

function consumeOccurrence(alarm, occurrence, now) {
  const ring = { key: getOccurrenceKey(alarm, occurrence), at: occurrence.at };
  return {
    ...alarm,
    enabled: isRepeating(alarm),
    recordedUntil: Math.max(alarm.recordedUntil, occurrence.at),
    // A missed occurrence may never have sounded, so it may ring again.
    recentRings: isMissed(occurrence, now)
      ? alarm.recentRings
      : [...alarm.recentRings, ring],
  };
}

/** Moves an active alarm past `now`, and returns the occurrences it passed. */
export function advanceAlarm(storedAlarm, { now, zone }) {
  const dueOccurrences = [];
  const recentRings = keepRecentRings(storedAlarm.recentRings, now);
  let alarm = { ...storedAlarm, recentRings };
  let occurrence = findPendingOccurrence(alarm, { now, zone });
  while (alarm.enabled && isDue(occurrence.at, now)) {
    // True when the clock was set back and then corrected.
    const isAlreadyRecorded =
      isMissed(occurrence, now) && occurrence.at <= alarm.recordedUntil;
    if (!isAlreadyRecorded) {
      dueOccurrences.push(occurrence);
      alarm = consumeOccurrence(alarm, occurrence, now);
    }
    occurrence = findNextOccurrence(alarm, occurrence.at, zone);
  }
  return {
    dueOccurrences,
    alarm: setNextOccurrence(alarm, alarm.enabled ? occurrence : null),
  };
}
