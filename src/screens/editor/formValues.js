import { FIELD_RANGES } from '../../domain/alarmFields.js';
import { parseAmount, PLEDGE_RANGE } from '../../domain/amount.js';
import { getHourRange, joinHour, splitHour } from '../../domain/clockFace.js';
import { parseInteger } from '../../domain/numbers.js';
import { findSpot } from '../../domain/spots.js';

// The form holds each typed number as text, so that nothing typed is altered.

export function createFormValues(alarm, record, locale) {
  const { formatAmount, formatNumber, uses24HourClock } = locale;
  const { faceHour, period } = splitHour(alarm.hour, uses24HourClock);
  return {
    hour: formatNumber(faceHour, 2),
    minute: formatNumber(alarm.minute, 2),
    period,
    weekdays: alarm.weekdays,
    pledge: formatAmount(alarm.pledgeMinor),
    currency: alarm.currency,
    charityId: alarm.charityId ?? record.settings.defaultCharityId,
    toneId: alarm.toneId,
    snoozeMinutes: alarm.snoozeMinutes,
    label: alarm.label,
    hasVibration: alarm.hasVibration,
    hasRisingVolume: alarm.hasRisingVolume,
    proofType: alarm.proofType,
    mathsLevel: alarm.mathsLevel,
    mathsCount: formatNumber(alarm.mathsCount),
    stepTarget: formatNumber(alarm.stepTarget),
    spot: findSpot(record, alarm.spotId),
  };
}

/** Returns `{hour, minute}`, or null while either text is invalid. */
export function parseTime(values) {
  const faceHour = parseInteger(values.hour, getHourRange(values.period));
  const minute = parseInteger(values.minute, FIELD_RANGES.minute);
  return faceHour === null || minute === null
    ? null
    : { hour: joinHour(faceHour, values.period), minute };
}

/** A hidden proof field is not validated, so it falls back to `alarm`'s value. */
export function parseProof(values, alarm) {
  const parseField = name =>
    parseInteger(values[name], FIELD_RANGES[name]) ?? alarm[name];
  return {
    proofType: values.proofType,
    mathsLevel: values.mathsLevel,
    mathsCount: parseField('mathsCount'),
    stepTarget: parseField('stepTarget'),
  };
}

export function parseFormValues(values, alarm) {
  const { period, pledge, spot, ...fields } = values;
  return {
    ...fields,
    ...parseTime(values),
    ...parseProof(values, alarm),
    id: alarm.id,
    label: fields.label.trim(),
    pledgeMinor: parseAmount(pledge, PLEDGE_RANGE).minor,
    spotId: spot?.id ?? null,
  };
}
