const FREE_ALARM_COUNT = 1;
const FREE_PROOF_TYPES = ['none', 'maths'];

export function isProofIncluded(proofType, { isPro }) {
  return isPro || FREE_PROOF_TYPES.includes(proofType);
}

/**
 * Returns the alarms as the current tier runs them. `isPaused` and
 * `effectiveProofType` are derived and never stored, so a lapse loses nothing.
 * `alarms` is in order of creation.
 */
export function applyTier({ alarms, settings }) {
  return alarms.map((alarm, index) => ({
    ...alarm,
    isPaused: !settings.isPro && index >= FREE_ALARM_COUNT,
    effectiveProofType: isProofIncluded(alarm.proofType, settings)
      ? alarm.proofType
      : 'maths',
  }));
}

export function canAddAlarm({ alarms, settings }) {
  return settings.isPro || alarms.length < FREE_ALARM_COUNT;
}

/** Only a new choice is locked, so a lapsed alarm saves unchanged. */
export function isProofLocked(proofType, settings, savedAlarm) {
  return (
    !isProofIncluded(proofType, settings) && proofType !== savedAlarm?.proofType
  );
}

/** Applies the store's definite answer. A lapse waits for open mornings. */
export function setSubscription(record, isPro, { now }) {
  const { settings } = record;
  const isLapse = settings.isPro && !isPro;
  if (isLapse && record.openMornings.length > 0) {
    return record;
  }
  const hasLapseNotice = !isPro && (isLapse || settings.hasLapseNotice);
  return {
    ...record,
    settings: { ...settings, isPro, proCheckedAt: now, hasLapseNotice },
  };
}
