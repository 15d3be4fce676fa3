import { setCurrency, updateSettings } from '../../domain/settings.js';
import {
  selectActiveMorning,
  selectLocale,
  selectSettings,
} from '../selectors.js';
import { commitRecord } from './commitThunks.js';

export function changeSettings(changes) {
  return commitRecord(record => updateSettings(record, changes));
}

export function changeCurrency(confirmedAmounts) {
  return commitRecord(record => setCurrency(record, confirmedAmounts));
}

export function changeLanguage(language) {
  return async dispatch => {
    await dispatch(
      changeSettings({ language, hasRestartedForDirection: false }),
    );
    await dispatch(syncDirection());
  };
}

/**
 * Restarts the UI if its direction is not the language's: only after a
 * successful save, never during a ring, and at most once.
 */
export function syncDirection() {
  return async (dispatch, getState, { locale }) => {
    const { isRightToLeft } = selectLocale(getState());
    const needsRestart = locale.isRightToLeft() !== isRightToLeft;
    const isRestartBlocked =
      selectSettings(getState()).hasRestartedForDirection ||
      selectActiveMorning(getState()) !== null;
    if (needsRestart && isRestartBlocked) {
      return;
    }
    const { isSaved } = await dispatch(
      changeSettings({ hasRestartedForDirection: needsRestart }),
    );
    if (isSaved) {
      await locale.applyDirection(isRightToLeft);
    }
  };
}
