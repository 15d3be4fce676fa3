import { isDue, MINUTE_MS } from './durations.js';
import { isAwaitingAnswer } from './morning.js';
import { getProofTarget } from './proofs.js';
import {
  getExpiry,
  getNextSoundAt,
  PROOF_RING_DELAY_MS,
  SOUND_DURATION_MS,
} from './ringTiming.js';

/*
 *            ring due             10 min
 *   armed ─────────────▶ ringing ◀───────▶ silent
 *     ▲                   │ │ ▲    5 min
 *     └────── snooze ─────┘ │ │ 60 s without progress
 *                     getUp ▼ │
 *                         proving ── progress reaches the target ──▶ closed
 *
 * `silent` accepts snooze and getUp, and `armed` accepts getUp. Without a proof
 * getUp closes the morning, and so do dismiss, cancel and the expiry.
 */

const MAX_ON_TIME_DELAY_MS = MINUTE_MS;

function closeMorning(morning, proofResult, wokeAt) {
  return { ...morning, phase: 'closed', proofResult, wokeAt };
}

function armNextRing(morning, phase, ringAt) {
  const ringIndex = morning.ringIndex + 1;
  return { ...morning, phase, ringAt, ringIndex, soundStartedAt: null };
}

function armProofRing(morning, now) {
  return armNextRing(morning, 'proving', now + PROOF_RING_DELAY_MS);
}

// A ring that is found late starts its period now, even between two retries.
function startSound(morning, dueAt, now) {
  const soundStartedAt = now - dueAt < MAX_ON_TIME_DELAY_MS ? dueAt : now;
  return { ...morning, phase: 'ringing', soundStartedAt };
}

function applyTick(morning, { now }) {
  const { phase, ringAt, soundStartedAt, attempt } = morning;
  if (isDue(getExpiry(morning), now)) {
    return closeMorning(morning, 'abandoned', attempt?.startedAt ?? null);
  }
  // A clock set back must not silence a ring or suspend a proof's re-ring.
  if (isAwaitingAnswer(morning) && !isDue(soundStartedAt, now)) {
    return startSound(armNextRing(morning, 'armed', now), now, now);
  }
  if (phase === 'proving' && !isDue(ringAt - PROOF_RING_DELAY_MS, now)) {
    return armProofRing(morning, now);
  }

  const nextSoundAt = getNextSoundAt(morning);
  if (isDue(nextSoundAt, now)) {
    return startSound(morning, nextSoundAt, now);
  }
  if (phase === 'ringing' && isDue(soundStartedAt + SOUND_DURATION_MS, now)) {
    return { ...morning, phase: 'silent' };
  }
  return morning;
}

function applySnooze(morning, { now, snooze = null }) {
  if (!isAwaitingAnswer(morning) || morning.isTest) {
    return morning;
  }
  return {
    ...armNextRing(morning, 'armed', now + morning.snoozeMinutes * MINUTE_MS),
    attempt: null,
    snoozes: snooze ? [...morning.snoozes, snooze] : morning.snoozes,
  };
}

function applyGetUp(morning, { now }) {
  if (morning.phase === 'proving') {
    return morning;
  }
  if (morning.proofType === 'none') {
    return closeMorning(morning, 'none', now);
  }
  const attempt = morning.attempt ?? { startedAt: now, progress: 0 };
  return { ...armProofRing(morning, now), attempt };
}

function applyProgress(morning, { now, proofType, progress }) {
  const { attempt } = morning;
  if (
    !attempt ||
    proofType !== morning.proofType ||
    progress <= attempt.progress
  ) {
    return morning;
  }
  return progress >= getProofTarget(morning)
    ? closeMorning(morning, 'passed', attempt.startedAt)
    : { ...armProofRing(morning, now), attempt: { ...attempt, progress } };
}

function applyPostpone(morning, { now }) {
  return morning.phase === 'proving' ? armProofRing(morning, now) : morning;
}

function applyFallback(morning, { maths }) {
  if (!morning.attempt || morning.proofType === 'maths') {
    return morning;
  }
  const attempt = { ...morning.attempt, progress: 0 };
  return { ...morning, ...maths, proofType: 'maths', attempt };
}

function applyDismiss(morning, { now }) {
  return morning.phase === 'ringing' && !morning.attempt
    ? closeMorning(morning, 'none', now)
    : morning;
}

function applyCancel(morning, { now }) {
  return closeMorning(morning, 'none', now);
}

// The process ended after it armed `ring` and before it saved the answer.
function applyRecover(morning, { ring }) {
  if (
    ring.alarmId !== morning.alarmId ||
    ring.firstRangAt !== morning.firstRangAt ||
    ring.ringIndex <= morning.ringIndex
  ) {
    return morning;
  }
  const isSameAttempt = ring.attemptStartedAt === morning.attempt?.startedAt;
  return {
    ...armNextRing(morning, isSameAttempt ? 'proving' : 'armed', ring.ringAt),
    ringIndex: ring.ringIndex,
    attempt: isSameAttempt ? morning.attempt : null,
  };
}

const TRANSITIONS = {
  tick: applyTick,
  snooze: applySnooze,
  getUp: applyGetUp,
  progress: applyProgress,
  postpone: applyPostpone,
  fallback: applyFallback,
  dismiss: applyDismiss,
  cancel: applyCancel,
  recover: applyRecover,
};

/** Returns `morning` itself when `event` does not apply to it. */
export function reduceMorning(morning, event) {
  return morning.phase === 'closed'
    ? morning
    : TRANSITIONS[event.type](morning, event);
}
