import { groupItems } from '../../domain/collections.js';
import { getMonth } from '../../domain/localTime.js';
import { getRingId } from '../../domain/morning.js';
import { advanceRecord, removeArchivedItems } from '../../domain/record.js';
import { getReplanDelayMs, planRings } from '../../domain/ringPlan.js';
import { isFulfilled } from '../runtime/promises.js';
import { selectActiveMorning, selectLocale } from '../selectors.js';
import { itemsArchived } from '../slices/historySlice.js';
import { recordChanged } from '../slices/recordSlice.js';
import {
  flushFinished,
  receiptRequested,
  zoneRead,
} from '../slices/sessionSlice.js';

export function createContext({ clock, createId }) {
  return { now: clock.getNow(), zone: clock.getZone(), createId };
}

/**
 * The one way to change the live record. `update(record, context)` is a pure
 * rule. State and sound change before this thunk returns, so changes are
 * serial. It never rejects, and resolves to `{isArmed, isSaved}`.
 */
export function commitRecord(update = record => record) {
  return (dispatch, getState, runtime) => {
    const context = createContext(runtime);
    const previous = getState().record;
    const advanced = advanceRecord(previous, context);
    const updated = update(advanced, context);
    const record =
      updated === advanced ? advanced : advanceRecord(updated, context);

    dispatch(zoneRead(context.zone));
    if (JSON.stringify(record) !== JSON.stringify(previous)) {
      dispatch(recordChanged(record));
    }
    const answeredMorning = record.closedMornings.find(
      morning => !advanced.closedMornings.includes(morning),
    );
    if (answeredMorning) {
      dispatch(receiptRequested(answeredMorning.id));
    }

    dispatch(syncSound());
    runtime.setReplanTimer(
      () => dispatch(commitRecord()),
      getReplanDelayMs(record, context.now),
    );
    return dispatch(flushRecord(record, context));
  };
}

function syncSound() {
  return async (dispatch, getState, { ringer, display }) => {
    const morning = selectActiveMorning(getState());
    display.setShowOverLockScreen(morning !== null);
    if (morning?.phase !== 'ringing') {
      ringer.stopAnyRing();
    } else if (await ringer.startRing(getRingId(morning), morning)) {
      // The tone is audible, so the next plan withdraws its backstop.
      await dispatch(commitRecord());
    }
  };
}

// Arm, save, then withdraw: a crash may lose a pledge, never a wake-up.
function flushRecord(record, { now, zone }) {
  return async (dispatch, getState, runtime) => {
    const { scheduler, ringer, triggerSync, repository } = runtime;
    const { ringStyle } = scheduler;
    const isTonePlaying = ringer.isTonePlaying();
    const plan = {
      ...planRings(record, { now, zone, ringStyle, isTonePlaying }),
      isTonePlaying,
      locale: selectLocale(getState()),
    };
    const isArmed = await triggerSync.armPlan(plan);
    const isSaved = await isFulfilled(repository.saveRecord(record));
    await triggerSync.withdrawUnplanned(plan);

    dispatch(flushFinished({ isArmed, isSaved }));
    if (isSaved) {
      await dispatch(archiveClosedItems(record));
    }
    return { isArmed, isSaved };
  };
}

// Items leave the live record only after their month holds them.
function archiveClosedItems({ closedMornings, closedDonations }) {
  return async (dispatch, getState, { repository }) => {
    const closedItems = {
      mornings: closedMornings,
      donations: closedDonations,
    };
    const archivedIds = [];
    for (const [archiveName, allItems] of Object.entries(closedItems)) {
      for (const items of groupItems(allItems, getItemMonth)) {
        const month = getItemMonth(items[0]);
        const write = repository.appendToMonth(archiveName, month, items);
        if (await isFulfilled(write)) {
          dispatch(itemsArchived({ archiveName, items }));
          archivedIds.push(...items.map(item => item.id));
        }
      }
    }
    if (archivedIds.length > 0) {
      await dispatch(
        commitRecord(record => removeArchivedItems(record, archivedIds)),
      );
    }
  };
}

function getItemMonth(item) {
  return getMonth(item.localDate);
}
