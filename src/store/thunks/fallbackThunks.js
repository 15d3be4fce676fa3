import { isDue } from '../../domain/durations.js';
import {
  ANSWER_TIMEOUT_MS,
  SOUND_DURATION_MS,
} from '../../domain/ringTiming.js';
import { listFreeSnoozeTriggers } from '../../domain/triggers.js';
import { selectFallbackTrigger, selectLocale } from '../selectors.js';
import { fallbackTriggerChanged } from '../slices/sessionSlice.js';

// While the record is unreadable, a delivered trigger rings from its own data.
// Nothing is pledged or written.

export function startFallbackRing(trigger) {
  return (dispatch, getState, { clock, ringer, display, setReplanTimer }) => {
    // Android replays triggers of any age after a reboot.
    if (isDue(trigger.ring.ringAt + ANSWER_TIMEOUT_MS, clock.getNow())) {
      return;
    }
    dispatch(fallbackTriggerChanged(trigger));
    display.setShowOverLockScreen(true);
    ringer.startRing(trigger.ring.id, trigger.ring);
    setReplanTimer(() => dispatch(silenceTrigger(trigger)), SOUND_DURATION_MS);
  };
}

export function silenceTrigger({ ring }) {
  return (dispatch, getState, { ringer, display }) => {
    ringer.stopRing(ring.id);
    if (selectFallbackTrigger(getState())?.ring.id === ring.id) {
      dispatch(fallbackTriggerChanged(null));
      display.setShowOverLockScreen(false);
    }
  };
}

export function answerFallbackRing(trigger, { isSnooze }) {
  return async (dispatch, getState, runtime) => {
    const { clock, scheduler, triggerSync } = runtime;
    const now = clock.getNow();
    dispatch(silenceTrigger(trigger));
    if (isSnooze) {
      const triggers = listFreeSnoozeTriggers(
        trigger,
        now,
        scheduler.ringStyle,
      );
      for (const snoozeTrigger of triggers) {
        await triggerSync.armTrigger(snoozeTrigger, selectLocale(getState()));
      }
    } else {
      runtime.unrecordedWakeUps.push({ ring: trigger.ring, now });
    }
    await triggerSync.withdrawRing(trigger.ring.id);
  };
}
