import { updateSettings } from '../../domain/settings.js';
import { readinessChecked } from '../slices/sessionSlice.js';
import { commitRecord } from './commitThunks.js';

export function refreshReadiness() {
  return async (dispatch, getState, { readiness }) => {
    dispatch(readinessChecked(await readiness.getChecks()));
  };
}

export function markNotificationsRequested() {
  return commitRecord(record =>
    updateSettings(record, { hasRequestedNotifications: true }),
  );
}

export function requestNotifications() {
  return async (dispatch, getState, { readiness, triggerSync }) => {
    const isGranted = await readiness.requestNotifications();
    triggerSync.invalidateTriggers();
    await dispatch(refreshReadiness());
    await dispatch(markNotificationsRequested());
    return isGranted;
  };
}

/** Prompts where the system still allows it, and opens Settings otherwise. */
export function fixCheck(checkId) {
  return async (dispatch, getState, { readiness }) => {
    if (checkId === 'scheduler') {
      await dispatch(commitRecord());
      return;
    }
    const isFixed =
      checkId === 'notifications' && (await dispatch(requestNotifications()));
    if (!isFixed) {
      await readiness.openCheckSettings(checkId);
    }
  };
}
