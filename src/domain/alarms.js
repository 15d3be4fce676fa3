import { assertValidAlarm, createAlarmFields } from './alarmFields.js';
import { mergeById } from './collections.js';
import { resolveWallTime } from './localTime.js';
import { cancelMornings } from './morningEvents.js';
import { findNextOccurrence, setNextOccurrence } from './occurrences.js';
import { isRepeating } from './schedule.js';
import { canAddAlarm, isProofLocked } from './tier.js';

export function findAlarm(record, alarmId) {
  return record.alarms.find(alarm => alarm.id === alarmId);
}

// Clearing the next occurrence makes advanceRecord compute it from `now`.
function putAlarm(record, alarm, { now }) {
  assertValidAlarm(alarm);
  const resetAlarm = { ...setNextOccurrence(alarm, null), recordedUntil: now };
  return { ...record, alarms: mergeById(record.alarms, [resetAlarm]) };
}

function getScheduleKey({ hour, minute, weekdays }) {
  return `${hour}:${minute} ${[...weekdays].sort()}`;
}

// Saving switches the alarm on, and a new schedule cancels "skip next".
function applyFields(record, fields, now) {
  const savedAlarm = findAlarm(record, fields.id) ?? {
    ...createAlarmFields(record.settings),
    createdAt: now,
    skippedDate: null,
    recentRings: [],
  };
  const alarm = { ...savedAlarm, ...fields, enabled: true };
  return getScheduleKey(alarm) === getScheduleKey(savedAlarm)
    ? alarm
    : { ...alarm, skippedDate: null };
}

/** Returns the instant at which the alarm would ring if saved with `fields`. */
export function previewNextRing(record, fields, { now, zone }) {
  return findNextOccurrence(applyFields(record, fields, now), now, zone).at;
}

export function requiresSubscription(record, { id, proofType = 'none' }) {
  const savedAlarm = findAlarm(record, id);
  return (
    (!savedAlarm && !canAddAlarm(record)) ||
    isProofLocked(proofType, record.settings, savedAlarm)
  );
}

/** Creates or updates the alarm `fields.id`, if the tier allows it. */
export function upsertAlarm(record, fields, context) {
  if (requiresSubscription(record, fields)) {
    return record;
  }
  return putAlarm(record, applyFields(record, fields, context.now), context);
}

/** Either value also undoes "skip next". */
export function setAlarmEnabled(record, alarmId, enabled, context) {
  const alarm = { ...findAlarm(record, alarmId), enabled, skippedDate: null };
  const updatedRecord = putAlarm(record, alarm, context);
  return enabled
    ? updatedRecord
    : cancelMornings(updatedRecord, alarmId, context);
}

export function hasUpcomingSkip(alarm, { now, zone }) {
  return (
    alarm.skippedDate !== null &&
    resolveWallTime(alarm.skippedDate, alarm, zone) > now
  );
}

export function canSkipNext(alarm, context) {
  return (
    isRepeating(alarm) &&
    alarm.nextFireAt !== null &&
    !hasUpcomingSkip(alarm, context)
  );
}

export function skipNextOccurrence(record, alarmId, context) {
  const alarm = findAlarm(record, alarmId);
  return canSkipNext(alarm, context)
    ? putAlarm(record, { ...alarm, skippedDate: alarm.nextLocalDate }, context)
    : record;
}

export function removeAlarm(record, alarmId, context) {
  const alarms = record.alarms.filter(alarm => alarm.id !== alarmId);
  return cancelMornings({ ...record, alarms }, alarmId, context);
}
