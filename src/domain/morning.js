/**
 * Creates the morning of one occurrence, before its first ring. It copies what
 * it needs from `alarm` (as applyTier returns it), so that editing the alarm
 * changes later mornings only.
 */
export function createMorning(id, alarm, occurrence, settings) {
  return {
    id,
    alarmId: alarm.id,
    localDate: occurrence.localDate,
    firstRangAt: occurrence.at,
    isTest: false,

    label: alarm.label,
    toneId: alarm.toneId,
    hasVibration: alarm.hasVibration,
    hasRisingVolume: alarm.hasRisingVolume,
    snoozeMinutes: alarm.snoozeMinutes,
    pledgeMinor: alarm.pledgeMinor,
    currency: alarm.currency,
    charityId: alarm.charityId ?? settings.defaultCharityId,
    proofType: alarm.effectiveProofType,
    mathsCount: alarm.mathsCount,
    mathsLevel: alarm.mathsLevel,
    stepTarget: alarm.stepTarget,
    spotId: alarm.spotId,

    phase: 'armed',
    ringIndex: 0,
    ringAt: occurrence.at,
    soundStartedAt: null,
    attempt: null,
    snoozes: [],
    wokeAt: null,
    proofResult: null,
  };
}

/** Keeps the fields of a closed morning that the history shows. */
export function createHistoryEntry(morning, { zone, nextAlarmAt }) {
  return {
    id: morning.id,
    alarmId: morning.alarmId,
    localDate: morning.localDate,
    firstRangAt: morning.firstRangAt,
    label: morning.label,
    currency: morning.currency,
    proofType: morning.proofType,
    mathsCount: morning.mathsCount,
    stepTarget: morning.stepTarget,
    snoozes: morning.snoozes,
    wokeAt: morning.wokeAt,
    proofResult: morning.proofResult,
    zone,
    nextAlarmAt,
  };
}

/**
 * Identifies the morning's current ring. It is known before the morning exists
 * and changes with each answer, so a repeated or late event matches nothing.
 */
export function getRingId({ alarmId, ringAt, ringIndex }) {
  return `${alarmId}_${ringAt}_${ringIndex}`;
}

export function isAwaitingAnswer({ phase }) {
  return phase === 'ringing' || phase === 'silent';
}

/** Returns the one morning that owns the screen and, if ringing, the sound. */
export function findActiveMorning(openMornings) {
  const [firstRinging] = openMornings
    .filter(morning => morning.phase === 'ringing')
    .sort((first, second) => first.soundStartedAt - second.soundStartedAt);
  return (
    firstRinging ??
    openMornings.find(morning => morning.phase === 'proving') ??
    openMornings.find(morning => morning.phase === 'silent') ??
    null
  );
}

/** @returns {'passed' | 'none' | 'abandoned' | 'unanswered'} */
export function getOutcome({ proofResult, wokeAt }) {
  return wokeAt === null ? 'unanswered' : proofResult;
}
