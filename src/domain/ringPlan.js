import { SECOND_MS } from './durations.js';
import { createMorning, findActiveMorning } from './morning.js';
import { findNextOccurrence } from './occurrences.js';
import { getExpiry, getNextSoundAt, SOUND_DURATION_MS } from './ringTiming.js';
import { isRepeating } from './schedule.js';
import { applyTier } from './tier.js';
import {
  createSoundingTrigger,
  listEssentialTriggers,
  listRingTriggers,
  RING_STYLES,
} from './triggers.js';

// While the app plays the tone, follow-ups stay this far ahead of the clock, so
// they sound only if the process is killed. Replanning keeps moving them.
const FOLLOW_UP_LEAD_MS = 45 * SECOND_MS;
const MAX_REPLAN_DELAY_MS = 30 * SECOND_MS;
const MAX_OCCURRENCES_PER_ALARM = 18;

function compareByInstant(first, second) {
  return first.at - second.at;
}

function listNextOccurrences(record) {
  return applyTier(record)
    .filter(alarm => alarm.nextFireAt !== null)
    .map(alarm => ({
      alarm,
      localDate: alarm.nextLocalDate,
      at: alarm.nextFireAt,
    }))
    .sort(compareByInstant);
}

/** Lists the soonest `count` occurrences that come after `nextOccurrences`. */
function listLaterOccurrences(nextOccurrences, count, zone) {
  const findFollowing = ({ alarm, at }) => ({
    alarm,
    ...findNextOccurrence(alarm, at, zone),
  });
  const candidates = nextOccurrences
    .filter(({ alarm }) => isRepeating(alarm))
    .map(findFollowing);
  const limit = Math.min(
    count,
    candidates.length * (MAX_OCCURRENCES_PER_ALARM - 1),
  );
  const occurrences = [];
  while (occurrences.length < limit) {
    const soonest = candidates.sort(compareByInstant).shift();
    occurrences.push(soonest);
    candidates.push(findFollowing(soonest));
  }
  return occurrences;
}

/**
 * Derives the system triggers from an advanced record.
 *
 * @returns {{sounding: object | null, upcoming: object[]}} `upcoming` is in
 *   order of priority: the start of every next ring, then the retries and
 *   follow-ups of open mornings and the soonest alarm, then later occurrences.
 */
export function planRings(record, { now, zone, ringStyle, isTonePlaying }) {
  const style = RING_STYLES[ringStyle];
  const { budget, essentialCount } = style;
  const followUpsAfter = isTonePlaying ? now + FOLLOW_UP_LEAD_MS : now;
  const options = { record, zone, style, followUpsAfter };

  const createFutureMorning = occurrence =>
    createMorning(null, occurrence.alarm, occurrence, record.settings);
  const listTriggers = morning => listRingTriggers(morning, options);

  const nextOccurrences = listNextOccurrences(record);
  const nextRings = nextOccurrences.map(createFutureMorning).map(listTriggers);
  const openRings = record.openMornings.map(listTriggers);
  const essential = [...openRings, ...nextRings]
    .flatMap(triggers => triggers.slice(0, essentialCount))
    .sort(compareByInstant);
  const retries = [...openRings, ...nextRings.slice(0, 1)]
    .flatMap(triggers => triggers.slice(essentialCount))
    .sort(compareByInstant);
  const spareCount = budget - essential.length - retries.length;
  const later = listLaterOccurrences(
    nextOccurrences,
    Math.floor(spareCount / essentialCount),
    zone,
  )
    .map(createFutureMorning)
    .flatMap(morning => listEssentialTriggers(morning, options));

  const activeMorning = findActiveMorning(record.openMornings);
  return {
    sounding:
      activeMorning?.phase === 'ringing'
        ? createSoundingTrigger(activeMorning, options)
        : null,
    upcoming: [...essential, ...retries, ...later].slice(0, budget),
  };
}

/** Returns how long a running app may wait before it advances the record. */
export function getReplanDelayMs({ alarms, openMornings }, now) {
  const instants = [
    ...alarms.map(alarm => alarm.nextFireAt),
    ...openMornings.map(getNextSoundAt),
    ...openMornings.map(getExpiry),
    ...openMornings
      .filter(morning => morning.phase === 'ringing')
      .map(morning => morning.soundStartedAt + SOUND_DURATION_MS),
  ];
  const delays = instants.filter(at => at !== null).map(at => at - now);
  return Math.min(MAX_REPLAN_DELAY_MS, ...delays);
}
