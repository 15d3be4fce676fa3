import { getDefaultAmounts } from './currencies.js';
import { createHistoryEntry, createMorning } from './morning.js';
import { reduceMorning } from './morningMachine.js';
import { advanceAlarm, setNextOccurrence } from './occurrences.js';
import { removeUnusedSpots } from './spots.js';
import { applyTier } from './tier.js';

/**
 * @typedef {object} Context The injected time, zone and id generator.
 * @property {number} now Epoch milliseconds.
 * @property {string} zone
 * @property {() => string} createId
 */

/** Creates the live record: everything except the archived history. */
export function createRecord({ installId, language, currency }) {
  return {
    installId,
    settings: {
      language,
      currency,
      monthlyLimitMinor: getDefaultAmounts(currency).limitMinor,
      defaultCharityId: null,
      isPro: false,
      proCheckedAt: null,
      hasLapseNotice: false,
      hasCompletedFirstRun: false,
      hasRequestedNotifications: false,
      hasRestartedForDirection: false,
    },
    alarms: [],
    charities: [],
    spots: [],
    openMornings: [],
    billedByCurrency: {},
    balances: [],
    pendingDonations: [],
    // Both wait here until the archive of their month has been written.
    closedMornings: [],
    closedDonations: [],
  };
}

export function findNextAlarm(alarms) {
  const [nextAlarm = null] = alarms
    .filter(alarm => alarm.nextFireAt !== null)
    .sort((first, second) => first.nextFireAt - second.nextFireAt);
  return nextAlarm;
}

export function getNextAlarmAt({ alarms }) {
  return findNextAlarm(alarms)?.nextFireAt ?? null;
}

/** Opens a morning for every occurrence that has come due. */
export function openDueMornings(record, context) {
  const openMornings = [...record.openMornings];
  const alarms = applyTier(record).map((tierAlarm, index) => {
    const storedAlarm = record.alarms[index];
    if (!tierAlarm.enabled || tierAlarm.isPaused) {
      return setNextOccurrence(storedAlarm, null);
    }
    const { alarm, dueOccurrences } = advanceAlarm(storedAlarm, context);
    for (const occurrence of dueOccurrences) {
      const id = context.createId();
      openMornings.push(
        createMorning(id, tierAlarm, occurrence, record.settings),
      );
    }
    return alarm;
  });
  return { ...record, alarms, openMornings };
}

function tickMornings(record, { now, zone }) {
  const mornings = record.openMornings.map(morning =>
    reduceMorning(morning, { type: 'tick', now }),
  );
  const nextAlarmAt = getNextAlarmAt(record);
  const historyEntries = mornings
    .filter(morning => morning.phase === 'closed' && !morning.isTest)
    .map(morning => createHistoryEntry(morning, { zone, nextAlarmAt }));
  return {
    ...record,
    openMornings: mornings.filter(morning => morning.phase !== 'closed'),
    closedMornings: [...record.closedMornings, ...historyEntries],
  };
}

/** Applies everything that follows from the time and the zone alone. */
export function advanceRecord(record, context) {
  return removeUnusedSpots(
    tickMornings(openDueMornings(record, context), context),
  );
}

export function removeArchivedItems(record, archivedIds) {
  const isUnarchived = item => !archivedIds.includes(item.id);
  return {
    ...record,
    closedMornings: record.closedMornings.filter(isUnarchived),
    closedDonations: record.closedDonations.filter(isUnarchived),
  };
}
