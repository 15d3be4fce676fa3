import pTimeout from 'p-timeout';
import { cancelMornings, dismissRing } from '../../domain/morningEvents.js';
import { isTriggerSounding } from '../../domain/triggers.js';
import { selectActiveMorning, selectFallbackTrigger } from '../selectors.js';
import { commitRecord } from './commitThunks.js';
import {
  answerFallbackRing,
  silenceTrigger,
  startFallbackRing,
} from './fallbackThunks.js';
import { loadRecord } from './loadThunks.js';
import { getUp, snoozeAlarm } from './morningThunks.js';

// A ring waits this long for storage before it sounds from its trigger alone.
const RING_LOAD_TIMEOUT = { milliseconds: 1500, fallback: () => false };

function handleDelivery(trigger) {
  return async dispatch => {
    const hasRecord = await pTimeout(dispatch(loadRecord()), RING_LOAD_TIMEOUT);
    await dispatch(hasRecord ? commitRecord() : startFallbackRing(trigger));
  };
}

function handleAnswer(trigger, { isSnooze }) {
  return async dispatch => {
    dispatch(silenceTrigger(trigger));
    if (await dispatch(loadRecord())) {
      const { id, pledge } = trigger.ring;
      const hasPledge = pledge !== null;
      await dispatch(isSnooze ? snoozeAlarm(id, { hasPledge }) : getUp(id));
    } else {
      await dispatch(answerFallbackRing(trigger, { isSnooze }));
    }
  };
}

function handleDismissal(trigger) {
  return async dispatch => {
    if (await dispatch(loadRecord())) {
      // Clearing an older notification ends nothing.
      await dispatch(
        commitRecord((record, context) =>
          isTriggerSounding(trigger, context.now)
            ? dismissRing(record, trigger.ring.id, context)
            : record,
        ),
      );
    }
  };
}

const HANDLERS = {
  delivered: handleDelivery,
  pressed: handleDelivery,
  snooze: trigger => handleAnswer(trigger, { isSnooze: true }),
  getUp: trigger => handleAnswer(trigger, { isSnooze: false }),
  dismissed: handleDismissal,
};

/** Handles a notification event, with or without a UI or a loaded record. */
export function handleTriggerEvent({ type, trigger }) {
  return (dispatch, getState, { triggerSync }) => {
    triggerSync.markDelivered(trigger);
    return dispatch(HANDLERS[type](trigger));
  };
}

/** Ends what is ringing or proving, for when its screen cannot be shown. */
export function stopActiveRing() {
  return (dispatch, getState) => {
    const morning = selectActiveMorning(getState());
    const trigger = selectFallbackTrigger(getState());
    return dispatch(
      morning
        ? commitRecord((record, context) =>
            cancelMornings(record, morning.alarmId, context),
          )
        : answerFallbackRing(trigger, { isSnooze: false }),
    );
  };
}
