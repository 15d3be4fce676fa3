// A notification carries its whole trigger, so an event needs no storage read.
// JSON keeps null values, which an iOS property list cannot hold.
export function encodeTrigger(trigger) {
  return { trigger: JSON.stringify(trigger) };
}

/** Returns null for a notification that the scheduler did not create. */
export function decodeTrigger(notification) {
  const json = notification?.data?.trigger;
  return json ? JSON.parse(json) : null;
}
