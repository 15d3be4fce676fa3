import {
  removeAlarm,
  setAlarmEnabled,
  skipNextOccurrence,
  upsertAlarm,
} from '../../domain/alarms.js';
import { addSpot } from '../../domain/spots.js';
import { commitRecord } from './commitThunks.js';
import { deleteUnusedPhotos } from './photoThunks.js';

/** Creates or updates the alarm `fields.id`, with its `spot` if it has one. */
export function saveAlarm(fields, spot = null) {
  return commitRecord((record, context) =>
    upsertAlarm(spot ? addSpot(record, spot) : record, fields, context),
  );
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
