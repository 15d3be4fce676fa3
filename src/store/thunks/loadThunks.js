import { chooseCurrency } from '../../domain/currencies.js';
import { getUpFromRing, recoverRings } from '../../domain/morningEvents.js';
import {
  advanceRecord,
  createRecord,
  openDueMornings,
} from '../../domain/record.js';
import { chooseLanguage } from '../../i18n/languages.js';
import { NewerFormatError } from '../runtime/recordFormat.js';
import { selectHasRecord } from '../selectors.js';
import { recordChanged } from '../slices/recordSlice.js';
import { loadFailed } from '../slices/sessionSlice.js';
import { commitRecord, createContext } from './commitThunks.js';

async function readRecord(runtime) {
  const { repository, triggerSync, locale } = runtime;
  const [storedRecord] = await Promise.all([
    repository.readRecord(),
    triggerSync.loadTriggers(),
  ]);
  const context = createContext(runtime);
  if (storedRecord === null) {
    const deviceLocale = locale.getDeviceLocale();
    return createRecord({
      installId: context.createId(),
      language: chooseLanguage(deviceLocale),
      currency: chooseCurrency(deviceLocale.currencies),
    });
  }
  let record = recoverRings(
    openDueMornings(storedRecord, context),
    triggerSync.listRings(),
  );
  for (const { ring, now } of runtime.unrecordedWakeUps) {
    record = getUpFromRing(recoverRings(record, [ring]), ring.id, { now });
  }
  return advanceRecord(record, context);
}

/** Resolves to whether the record is available. A failed load is retried. */
export function loadRecord() {
  return async (dispatch, getState, runtime) => {
    if (!selectHasRecord(getState())) {
      runtime.pendingLoad ??= readRecord(runtime).then(
        record => dispatch(recordChanged(record)),
        error => {
          runtime.pendingLoad = null;
          const isNewer = error instanceof NewerFormatError;
          dispatch(loadFailed(isNewer ? 'newerFormat' : 'unreadable'));
        },
      );
      await runtime.pendingLoad;
    }
    return selectHasRecord(getState());
  };
}

/** Arms every trigger again. Without a record, it leaves them as they are. */
export function refreshSchedule() {
  return async (dispatch, getState, { triggerSync }) => {
    if (await dispatch(loadRecord())) {
      triggerSync.invalidateTriggers();
      await dispatch(commitRecord());
    }
  };
}
