import { createSelector } from '@reduxjs/toolkit';
import { findCharity } from '../domain/charities.js';
import { mergeById } from '../domain/collections.js';
import { listCheckouts } from '../domain/donations.js';
import { findActiveMorning } from '../domain/morning.js';
import { findBlockingCheck } from '../domain/readiness.js';
import { getNextAlarmAt } from '../domain/record.js';
import { applyTier } from '../domain/tier.js';
import { listUnpaidTotals } from '../domain/totals.js';
import { chooseLanguage } from '../i18n/languages.js';
import { createLocale } from '../i18n/locale.js';

export const selectRecord = state => state.record;
export const selectHasRecord = state => state.record !== null;
export const selectSettings = state => state.record.settings;
export const selectCharity = (state, id) => findCharity(state.record, id);

export const selectZone = state => state.session.zone;
export const selectIsOnline = state => state.session.isOnline;
export const selectIsSaved = state => state.session.isSaved;
export const selectLoadError = state => state.session.loadError;
export const selectFallbackTrigger = state => state.session.fallbackTrigger;
export const selectReceiptMorningId = state => state.session.receiptMorningId;

export const selectCheckoutNotice = state => state.checkout.notice;
export const selectBusyCheckoutId = state => state.checkout.busyCheckoutId;
export const selectArchive = (state, name) => state.history[name];

const selectDeviceLocale = state => state.session.deviceLocale;
const selectLanguage = state =>
  state.record?.settings.language ?? chooseLanguage(selectDeviceLocale(state));

export const selectLocale = createSelector(
  [selectLanguage, selectDeviceLocale],
  createLocale,
);

export const selectNextAlarmAt = state => getNextAlarmAt(state.record);

export const selectHasOpenMorning = (state, alarmId) =>
  state.record.openMornings.some(morning => morning.alarmId === alarmId);

/** The alarms as the tier runs them, by time of day. */
export const selectAlarms = createSelector([selectRecord], record =>
  applyTier(record).sort(
    (first, second) => first.hour - second.hour || first.minute - second.minute,
  ),
);

export const selectActiveMorning = state =>
  findActiveMorning(state.record?.openMornings ?? []);

export const selectIsMorningShowing = state =>
  Boolean(selectActiveMorning(state) ?? selectFallbackTrigger(state));

export const selectSnoozedMornings = createSelector([selectRecord], record =>
  record.openMornings.filter(
    ({ phase, isTest }) => phase === 'armed' && !isTest,
  ),
);

/** The phone's checks, and a failed one if the scheduler refused a trigger. */
export const selectReadinessChecks = createSelector(
  [state => state.session.readinessChecks, state => state.session.isArmed],
  (checks, isArmed) =>
    isArmed
      ? checks
      : [...checks, { id: 'scheduler', status: 'failed', isBlocking: true }],
);

export const selectBlockingCheck = state =>
  findBlockingCheck(selectReadinessChecks(state));

export const selectUnpaidTotals = createSelector(
  [selectRecord],
  listUnpaidTotals,
);

export const selectCheckouts = createSelector([selectRecord], listCheckouts);

/** The closed mornings that are in memory, newest first. */
export const selectMornings = createSelector(
  [state => state.history.mornings.items, state => state.record.closedMornings],
  (archived, closed) =>
    mergeById(archived, closed).sort(
      (first, second) => second.firstRangAt - first.firstRangAt,
    ),
);

export const selectPaidDonations = createSelector(
  [
    state => state.history.donations.items,
    state => state.record.closedDonations,
  ],
  (archived, closed) =>
    mergeById(archived, closed)
      .filter(donation => donation.state === 'paid')
      .sort((first, second) => second.paidAt - first.paidAt),
);
