import { selectAlarms } from '../../../src/store/selectors.js';
import {
  deleteAlarm,
  saveAlarm,
} from '../../../src/store/thunks/alarmThunks.js';
import { purchaseSubscription } from '../../../src/store/thunks/subscriptionThunks.js';
import { setUpSleeper } from '../../support/sleeper.js';

function endSubscription(phone) {
  phone.services.billing.setSubscribed(false);
  return phone.resume();
}

async function setUpLapsed() {
  const phone = await setUpSleeper({ alarm: { proofType: 'steps' } });
  await phone.dispatch(saveAlarm({ id: 'B', hour: 6, minute: 30 }));
  const subscribedAlarms = selectAlarms(phone.getState());
  await endSubscription(phone);
  return { phone, subscribedAlarms };
}

function listArmedAlarmIds({ services }) {
  return [
    ...new Set(
      services.scheduler.listPending().map(({ ring }) => ring.alarmId),
    ),
  ];
}

describe('after a lapse', () => {
  test('only the first-created alarm is armed', async () => {
    const { phone } = await setUpLapsed();
    expect(listArmedAlarmIds(phone)).toEqual(['A']);
  });

  test('a step proof runs as maths', async () => {
    const { phone } = await setUpLapsed();
    await phone.waitUntil('07:00');
    expect(phone.getMorning().proofType).toBe('maths');
  });

  test('resubscribing restores every alarm as it was', async () => {
    const { phone, subscribedAlarms } = await setUpLapsed();
    await phone.dispatch(purchaseSubscription());
    expect(selectAlarms(phone.getState())).toEqual(subscribedAlarms);
  });

  test('deleting the oldest alarm promotes the next', async () => {
    const { phone } = await setUpLapsed();
    await phone.dispatch(deleteAlarm('A'));
    expect(listArmedAlarmIds(phone)).toEqual(['B']);
  });

  test.each([
    ['another alarm', { id: 'C' }],
    ['a newly chosen photo proof', { id: 'A', proofType: 'photo' }],
  ])('saving %s is refused', async (_, fields) => {
    const { phone } = await setUpLapsed();
    const expectedRecord = phone.getRecord();
    await phone.dispatch(saveAlarm(fields));
    expect(phone.getRecord()).toBe(expectedRecord);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['refuse', 'failed'],
  ])(
    'a purchase in store mode "%s" leaves the tier unchanged',
    async (mode, expected) => {
      const { phone } = await setUpLapsed();
      phone.services.billing.setStoreMode(mode);
      expect(await phone.dispatch(purchaseSubscription())).toBe(expected);
      expect(phone.getRecord().settings.isPro).toBe(false);
    },
  );
});

describe('a lapse is not applied', () => {
  test.each(['offline', 'hang'])('in store mode "%s"', async mode => {
    const phone = await setUpSleeper();
    phone.services.billing.setStoreMode(mode);
    await endSubscription(phone);
    await phone.waitUntil('06:01');
    expect(phone.getRecord().settings.isPro).toBe(true);
  });

  test('during an open morning', async () => {
    const phone = await setUpSleeper();
    await phone.snoozeNextRings(1);
    await endSubscription(phone);
    expect(phone.getRecord().settings.isPro).toBe(true);
  });

  test('in the background', async () => {
    const phone = await setUpSleeper();
    phone.services.billing.setSubscribed(false);
    await phone.launch({ isForeground: false });
    expect(phone.getRecord().settings.isPro).toBe(true);
  });
});
