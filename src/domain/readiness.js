// Without these the system shows nothing or arms nothing. The other checks
// only make a ring quieter or less certain.
const REQUIRED_CHECK_IDS = ['notifications', 'exactAlarms', 'alarmVolume'];

export function isCheckFailing({ status }) {
  return status === 'failed' || status === 'unrequested';
}

/** Returns the check that prevents every alarm from ringing, if any. */
export function findBlockingCheck(checks) {
  return (
    checks.find(
      check => REQUIRED_CHECK_IDS.includes(check.id) && isCheckFailing(check),
    ) ?? null
  );
}
