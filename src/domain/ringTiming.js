import { MINUTE_MS } from './durations.js';

/** An unanswered ring sounds for 10 minutes in every 15, for 40 minutes. */
export const SOUND_DURATION_MS = 10 * MINUTE_MS;
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
export const ANSWER_TIMEOUT_MS = 40 * MINUTE_MS;

export const PROOF_RING_DELAY_MS = MINUTE_MS;
const PROOF_TIMEOUT_MS = 15 * MINUTE_MS;
const TEST_RING_TIMEOUT_MS = MINUTE_MS;

/** Returns the instant at which an open morning becomes `abandoned`. */
export function getExpiry({ isTest, attempt, ringAt }) {
  if (isTest) {
    return ringAt + TEST_RING_TIMEOUT_MS;
  }
  // Progress moves `ringAt`, so the timeout never cuts it off.
  return attempt
    ? Math.max(attempt.startedAt + PROOF_TIMEOUT_MS, ringAt)
    : ringAt + ANSWER_TIMEOUT_MS;
}

export function getRetryAfter(ringAt, instant) {
  const retryIndex = Math.floor((instant - ringAt) / RETRY_INTERVAL_MS) + 1;
  return ringAt + retryIndex * RETRY_INTERVAL_MS;
}

/** Returns the start of the armed ring or, once it has sounded, of its retry. */
export function getNextSoundAt({ ringAt, soundStartedAt }) {
  return soundStartedAt === null
    ? ringAt
    : getRetryAfter(ringAt, soundStartedAt);
}
