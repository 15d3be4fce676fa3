function isCheckFailing({ status }) {
  return status === 'failed' || status === 'unrequested';
}

/**
 * Returns the check that prevents every alarm from ringing, if any. The other
 * checks only make a ring quieter or less certain.
 */
export function findBlockingCheck(checks) {
  return (
    checks.find(check => check.isBlocking && isCheckFailing(check)) ?? null
  );
}

export function getReadinessStatus(checks) {
  if (findBlockingCheck(checks)) {
    return 'blocked';
  }
  return checks.some(isCheckFailing) ? 'uncertain' : 'ready';
}
