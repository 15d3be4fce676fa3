import { summarizeRecentDays } from '../../../src/domain/history.js';
import { summarizeMonth } from '../../../src/domain/totals.js';
import { selectUnpaidTotals } from '../../../src/store/selectors.js';
import { movePledges } from '../../../src/store/thunks/charityThunks.js';
import {
  changeCurrency,
  changeLanguage,
  changeSettings,
} from '../../../src/store/thunks/settingsThunks.js';
import {
  OTHER_CHARITY,
  parseInstant,
  setUpSleeper,
} from '../../support/sleeper.js';

const listBillableFlags = phone =>
  phone.listSnoozes().map(snooze => snooze.billable);

describe('the monthly limit', () => {
  test('a snooze past it is recorded and not billed', async () => {
    const phone = await setUpSleeper({ settings: { monthlyLimitMinor: 100 } });
    await phone.snoozeNextRings(3);
    expect(listBillableFlags(phone)).toEqual([true, true, false]);
    expect(selectUnpaidTotals(phone.getState())).toMatchObject([
      { amountMinor: 100 },
    ]);
  });

  test('raising it affects later snoozes only', async () => {
    const phone = await setUpSleeper({ settings: { monthlyLimitMinor: 50 } });
    await phone.snoozeNextRings(2);
    await phone.dispatch(changeSettings({ monthlyLimitMinor: 100 }));
    await phone.snoozeNextRings(1);
    expect(listBillableFlags(phone)).toEqual([true, false, true]);
  });

  test('a morning across the end of a month bills once in each month', async () => {
    const phone = await setUpSleeper({
      now: parseInstant('01-31 23:00', 'Europe/Istanbul'),
      defaultZone: 'Europe/Istanbul',
      settings: { monthlyLimitMinor: 50 },
      alarm: { hour: 23, minute: 55, weekdays: [0] },
    });
    await phone.snoozeNextRings(2);
    expect(phone.listMornings()).toMatchObject([{ localDate: '2027-01-31' }]);
    expect(summarizeMonth(phone.getRecord(), '2027-02')).toMatchObject([
      { unpaidMinor: 50, earlierUnpaidMinor: 50, billedMinor: 50 },
    ]);
  });
});

describe('a currency change', () => {
  async function snoozeAroundChange(pledgeMinorByAlarmId) {
    const phone = await setUpSleeper();
    await phone.snoozeNextRings(1);
    await phone.getUp();
    await phone.dispatch(
      changeCurrency({
        currency: 'TRY',
        monthlyLimitMinor: 2000,
        pledgeMinorByAlarmId,
      }),
    );
    await phone.snoozeNextRings(1);
    return selectUnpaidTotals(phone.getState());
  }

  test('keeps recorded snoozes, and gives each currency its own limit', async () => {
    expect(await snoozeAroundChange({ A: 2000 })).toMatchObject([
      { currency: 'EUR', amountMinor: 50 },
      { currency: 'TRY', amountMinor: 2000 },
    ]);
  });

  test('leaves an unconfirmed alarm in its old currency', async () => {
    expect(await snoozeAroundChange({})).toMatchObject([
      { currency: 'EUR', amountMinor: 100 },
    ]);
  });
});

test('pledges without a charity become payable once they are moved to one', async () => {
  const phone = await setUpSleeper({ settings: { defaultCharityId: null } });
  await phone.snoozeNextRings(2);
  const [source] = selectUnpaidTotals(phone.getState());
  expect(source.isPayable).toBe(false);
  await phone.dispatch(movePledges(source, OTHER_CHARITY.id));
  expect(selectUnpaidTotals(phone.getState())).toMatchObject([
    { charityId: OTHER_CHARITY.id, amountMinor: 100, isPayable: true },
  ]);
});

test('later snoozes follow pledges that were moved', async () => {
  const phone = await setUpSleeper();
  await phone.snoozeNextRings(1);
  const [source] = selectUnpaidTotals(phone.getState());
  await phone.dispatch(movePledges(source, OTHER_CHARITY.id));
  await phone.snoozeNextRings(1);
  expect(selectUnpaidTotals(phone.getState())).toMatchObject([
    { charityId: OTHER_CHARITY.id, amountMinor: 100 },
  ]);
});

test('a morning in Arabic has an ASCII date that the chart and the month count', async () => {
  const phone = await setUpSleeper({
    now: parseInstant('01:00', 'Asia/Riyadh'),
    defaultZone: 'Asia/Riyadh',
    settings: { language: 'ar' },
    alarm: { hour: 1, minute: 30 },
  });
  await phone.snoozeNextRings(1);
  await phone.getUp();
  await phone.dispatch(changeLanguage('en'));
  const { days } = summarizeRecentDays(phone.listMornings(), '2027-06-07');
  expect(phone.listMornings()).toMatchObject([{ localDate: '2027-06-07' }]);
  expect(days.at(-1).billableCount).toBe(1);
  expect(summarizeMonth(phone.getRecord(), '2027-06')).toMatchObject([
    { unpaidMinor: 50 },
  ]);
});
