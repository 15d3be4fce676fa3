import moment from 'moment-timezone';
import { SAMPLE_CHARITIES } from '../../dev/charities/sampleCharities.js';
import { mergeById } from '../../src/domain/collections.js';
import { getRingId } from '../../src/domain/morning.js';
import { selectActiveMorning } from '../../src/store/selectors.js';
import { saveAlarm } from '../../src/store/thunks/alarmThunks.js';
import { saveCharity } from '../../src/store/thunks/charityThunks.js';
import { getUp, snoozeAlarm } from '../../src/store/thunks/morningThunks.js';
import { changeSettings } from '../../src/store/thunks/settingsThunks.js';
import { createTestPhone } from './testPhone.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const [CHARITY, OTHER_CHARITY] = SAMPLE_CHARITIES;

/** Reads "HH:mm[:ss]" on Monday 2027-06-07, or "MM-DD HH:mm" in that year. */
export function parseInstant(text, zone = 'Europe/Berlin') {
  const dateAndTime = text.includes(' ') ? text : `06-07 ${text}`;
  return moment.tz(`2027-${dateAndTime}`, zone).valueOf();
}

/** Reads an archive and the live record's share of it straight from storage. */
export function readStoredItems({ host }, archiveName) {
  const { live, ...archives } = host.database.values;
  const record = JSON.parse(live);
  const liveItems = {
    mornings: [...record.closedMornings, ...record.openMornings],
    donations: [...record.closedDonations, ...record.pendingDonations],
  };
  const archivedItems = Object.keys(archives)
    .filter(key => key.startsWith(archiveName))
    .flatMap(key => JSON.parse(archives[key]).items);
  return mergeById(archivedItems, liveItems[archiveName]);
}

function createSleeperActions(phone) {
  const getRecord = () => phone.getState().record;
  const getMorning = () =>
    selectActiveMorning(phone.getState()) ?? getRecord().openMornings[0];
  const listMornings = () => readStoredItems(phone, 'mornings');
  const snooze = () => phone.dispatch(snoozeAlarm(getRingId(getMorning())));
  const listArmedInstants = () =>
    phone.services.scheduler
      .listPending()
      .filter(({ at, ring }) => at === ring.ringAt)
      .map(({ at }) => at);

  return {
    getRecord,
    getMorning,
    listMornings,
    listArmedInstants,
    listSnoozes: () => listMornings().flatMap(morning => morning.snoozes),
    isSounding: () => phone.services.sound.getPlayingToneId() !== null,
    getNotification: () => phone.services.scheduler.listDisplayed().at(-1),

    waitUntil: (text, zone) => phone.advanceTo(parseInstant(text, zone)),
    snooze,
    getUp: () => phone.dispatch(getUp(getRingId(getMorning()))),
    async snoozeNextRings(ringCount) {
      for (let index = 0; index < ringCount; index += 1) {
        await phone.advanceTo(listArmedInstants()[0]);
        await snooze();
      }
    },
  };
}

/**
 * A subscriber's phone at 06:00 on Monday 2027-06-07 in Berlin, with a limit of
 * €10.00. Alarm "A" is daily at 07:00, snoozes for 9 minutes and pledges €0.50.
 */
export async function setUpSleeper({ alarm, settings, ...phoneOptions } = {}) {
  const phone = createTestPhone({
    now: parseInstant('06:00'),
    ...phoneOptions,
  });
  phone.services.billing.setSubscribed(true);
  await phone.launch();
  await phone.dispatch(saveCharity(CHARITY));
  await phone.dispatch(saveCharity(OTHER_CHARITY));
  await phone.dispatch(
    changeSettings({
      hasCompletedFirstRun: true,
      monthlyLimitMinor: 1000,
      defaultCharityId: CHARITY.id,
      ...settings,
    }),
  );
  await phone.dispatch(saveAlarm({ id: 'A', weekdays: EVERY_DAY, ...alarm }));
  return Object.assign(phone, createSleeperActions(phone));
}
