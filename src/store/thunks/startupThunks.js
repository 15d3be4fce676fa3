import { selectHasRecord } from '../selectors.js';
import {
  connectivityChanged,
  deviceLocaleRead,
  zoneRead,
} from '../slices/sessionSlice.js';
import { refreshCheckouts } from './donationThunks.js';
import { refreshSchedule } from './loadThunks.js';
import { deleteUnusedPhotos } from './photoThunks.js';
import { refreshReadiness } from './readinessThunks.js';
import { syncDirection } from './settingsThunks.js';
import { refreshSubscription } from './subscriptionThunks.js';
import { handleTriggerEvent } from './triggerThunks.js';

/** Subscribes to the services synchronously, then loads the record. */
export function startApp() {
  return (dispatch, getState, runtime) => {
    const { scheduler, clock, lifecycle, connectivity, links } = runtime;
    scheduler.subscribe(event => dispatch(handleTriggerEvent(event)));
    clock.subscribe(() => dispatch(refreshSchedule()));
    lifecycle.subscribe(isForeground => isForeground && dispatch(resumeApp()));
    links.subscribe(() => dispatch(refreshCheckouts()));
    connectivity.subscribe(isOnline => {
      dispatch(connectivityChanged(isOnline));
      return dispatch(refreshCheckouts());
    });
    return dispatch(resumeApp());
  };
}

/** Runs at launch and on each return to the foreground. Rings come first. */
export function resumeApp() {
  return async (dispatch, getState, { clock, locale, lifecycle }) => {
    dispatch(zoneRead(clock.getZone()));
    dispatch(deviceLocaleRead(locale.getDeviceLocale()));
    await dispatch(refreshSchedule());
    if (selectHasRecord(getState()) && lifecycle.isForeground()) {
      // These are independent, and each runs again on the next resume.
      await Promise.allSettled([
        dispatch(startForegroundServices()),
        dispatch(syncDirection()),
        dispatch(refreshReadiness()),
        dispatch(refreshSubscription()),
        dispatch(refreshCheckouts()),
      ]);
    }
  };
}

function startForegroundServices() {
  return async (dispatch, getState, runtime) => {
    if (!runtime.hasEnteredForeground) {
      runtime.hasEnteredForeground = true;
      runtime.billing.subscribe(() => dispatch(refreshSubscription()));
      await dispatch(deleteUnusedPhotos());
    }
  };
}
