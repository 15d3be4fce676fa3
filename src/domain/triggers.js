import { isDue, MINUTE_MS, SECOND_MS } from './durations.js';
import { getLocalDate } from './localTime.js';
import { getRingId } from './morning.js';
import { describePledge } from './pledges.js';
import {
  getExpiry,
  getNextSoundAt,
  getRetryAfter,
  RETRY_INTERVAL_MS,
  SOUND_DURATION_MS,
} from './ringTiming.js';

/**
 * A ring sounds in up to three periods. Each period is one trigger followed by
 * follow-ups, which sound even if JavaScript does not run.
 *
 * `budget` is the size of a plan. `capacity` is the platform's limit, which is
 * higher so that new triggers can be armed before old ones are withdrawn.
 */
export const RING_STYLES = {
  // Android: a foreground service plays the tone; the follow-up is a backstop.
  service: {
    budget: 42,
    capacity: 49,
    essentialCount: 1,
    followUpKind: 'backstop',
    followUpCounts: [1, 1, 1],
    followUpIntervalMs: 45 * SECOND_MS,
    maxDurationMs: SOUND_DURATION_MS,
  },
  // iOS: a notification plays its sound once, so a ring is a chain of them.
  chain: {
    budget: 60,
    capacity: 64,
    essentialCount: 2,
    followUpKind: 'ring',
    followUpCounts: [11, 4, 4],
    followUpIntervalMs: 30 * SECOND_MS,
    maxDurationMs: 30 * SECOND_MS,
  },
};

// A trigger carries enough to ring, and to recover its ring, without storage.
function describeRing(morning, { record, zone }) {
  // The month may change between the ring and the tap.
  const localDates = [morning.ringAt, getExpiry(morning)].map(instant =>
    getLocalDate(instant, zone),
  );
  return {
    id: getRingId(morning),
    alarmId: morning.alarmId,
    firstRangAt: morning.firstRangAt,
    ringIndex: morning.ringIndex,
    ringAt: morning.ringAt,
    attemptStartedAt: morning.attempt?.startedAt ?? null,
    isTest: morning.isTest,
    label: morning.label,
    toneId: morning.toneId,
    hasVibration: morning.hasVibration,
    hasRisingVolume: morning.hasRisingVolume,
    snoozeMinutes: morning.snoozeMinutes,
    pledge: describePledge(record, morning, localDates),
  };
}

function createPeriod(morning, ring, startAt) {
  const endAt = Math.min(
    startAt + SOUND_DURATION_MS,
    getRetryAfter(morning.ringAt, startAt),
    getExpiry(morning),
  );
  return { ring, startAt, endAt };
}

function createTrigger({ ring, endAt }, kind, at, style) {
  const durationMs = Math.min(endAt - at, style.maxDurationMs);
  const id = `${ring.id}_${kind}_${at - ring.ringAt}`;
  return { id, kind, at, durationMs, ring };
}

function listFollowUps(period, { after, count }, style) {
  const triggers = [];
  let at = period.startAt + style.followUpIntervalMs;
  while (triggers.length < count && at < period.endAt) {
    if (!isDue(at, after)) {
      triggers.push(createTrigger(period, style.followUpKind, at, style));
    }
    at += style.followUpIntervalMs;
  }
  return triggers;
}

function listPeriodTriggers(period, followUpCount, style) {
  const range = { after: period.startAt, count: followUpCount };
  return [
    createTrigger(period, 'ring', period.startAt, style),
    ...listFollowUps(period, range, style),
  ];
}

/** Lists the first `essentialCount` triggers of a ring that has not sounded. */
export function listEssentialTriggers(morning, options) {
  const { style } = options;
  const ring = describeRing(morning, options);
  const period = createPeriod(morning, ring, morning.ringAt);
  return listPeriodTriggers(period, style.essentialCount - 1, style);
}

/** Returns the trigger of the period in which a ringing morning is. */
export function createSoundingTrigger(morning, options) {
  const ring = describeRing(morning, options);
  const period = createPeriod(morning, ring, morning.soundStartedAt);
  return createTrigger(period, 'ring', period.startAt, options.style);
}

/**
 * Lists every future trigger of the morning's current ring, soonest first.
 * A period under way gets no follow-up before `options.followUpsAfter`.
 */
export function listRingTriggers(morning, options) {
  const { style, followUpsAfter } = options;
  const ring = describeRing(morning, options);
  const [firstCount, ...retryCounts] = style.followUpCounts;
  const isRinging = morning.phase === 'ringing';
  const triggers = [];

  if (isRinging) {
    const period = createPeriod(morning, ring, morning.soundStartedAt);
    const range = { after: followUpsAfter, count: firstCount };
    triggers.push(...listFollowUps(period, range, style));
  }
  const futureCounts = isRinging ? retryCounts : style.followUpCounts;
  futureCounts.forEach((count, index) => {
    const startAt = getNextSoundAt(morning) + index * RETRY_INTERVAL_MS;
    const period = createPeriod(morning, ring, startAt);
    if (startAt < period.endAt) {
      triggers.push(...listPeriodTriggers(period, count, style));
    }
  });
  return triggers;
}

export function isTriggerSounding({ at, durationMs }, now) {
  return isDue(at, now) && !isDue(at + durationMs, now);
}

/** Snoozes a trigger without a record, and therefore without a pledge. */
export function listFreeSnoozeTriggers({ ring }, now, ringStyle) {
  const ringAt = now + ring.snoozeMinutes * MINUTE_MS;
  const fields = {
    ...ring,
    ringAt,
    ringIndex: ring.ringIndex + 1,
    attemptStartedAt: null,
    pledge: null,
  };
  const period = {
    ring: { ...fields, id: getRingId(fields) },
    startAt: ringAt,
    endAt: ringAt + SOUND_DURATION_MS,
  };
  const style = RING_STYLES[ringStyle];
  return listPeriodTriggers(period, style.essentialCount - 1, style);
}
