import {
  removeAlarm,
  requiresSubscription,
  setAlarmEnabled,
  skipNextOccurrence,
  upsertAlarm,
} from '../../domain/alarms.js';
import { addSpot } from '../../domain/spots.js';
import { commitRecord } from './commitThunks.js';
import { deleteUnusedPhotos } from './photoThunks.js';

/**
 * Creates or updates the alarm `fields.id`, with its `spot` record if it has
 * one. Resolves to 'saved', 'unsaved' (storage failed; the alarm is kept in
 * memory and the write is retried) or 'locked' (it needs the subscription).
 */
export function saveAlarm(fields, spot = null) {
  return async (dispatch, getState) => {
    if (requiresSubscription(getState().record, fields)) {
      return 'locked';
    }
    const { isSaved } = await dispatch(
      commitRecord((record, context) =>
        upsertAlarm(spot ? addSpot(record, spot) : record, fields, context),
      ),
    );
    return isSaved ? 'saved' : 'unsaved';
  };
}

export function switchAlarm(alarmId, enabled) {
  return commitRecord((record, context) =>
    setAlarmEnabled(record, alarmId, enabled, context),
  );
}

export function skipNextRing(alarmId) {
  return commitRecord((record, context) =>
    skipNextOccurrence(record, alarmId, context),
  );
}

export function deleteAlarm(alarmId) {
  return async dispatch => {
    await dispatch(
      commitRecord((record, context) => removeAlarm(record, alarmId, context)),
    );
    await dispatch(deleteUnusedPhotos());
  };
}

export function startTonePreview(toneId) {
  return (dispatch, getState, { ringer }) => ringer.startPreview(toneId);
}

export function stopTonePreview() {
  return (dispatch, getState, { ringer }) => ringer.stopPreview();
}
