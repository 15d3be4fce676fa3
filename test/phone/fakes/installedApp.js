import { createFakePhone } from './phone.js';

export const DAILY_ALARM = {
  id: 'a',
  hour: 7,
  minute: 0,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  toneId: 'marimba',
  snoozeMinutes: 9,
  pledgeMinor: 50,
};

const SETTLE_DURATION_MS = 3000;

/** Converts a Berlin wall time in June 2027, where the 7th is a Monday. */
export function parseBerlinTime(time, day = '07') {
  return Date.parse(`2027-06-${day}T${time}+02:00`);
}

/** Runs the real index.js on a fake phone, for a subscriber with `alarms`. */
export async function installApp({ alarms = [DAILY_ALARM], ...settings } = {}) {
  const phone = createFakePhone(settings);
  const { notifications, storage } = phone;
  let store;
  let componentProvider;

  const settleApp = () => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

  /** Starts a new process at `instant` and delivers the triggers that are due. */
  async function launchApp(instant, appState = 'background') {
    const { AppRegistry } = phone.startProcess(appState);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.setSystemTime(instant);
    const createStore = jest.spyOn(
      require('../../../src/store/index.js'),
      'createStore',
    );
    require('../../../index.js');
    store = createStore.mock.results[0].value;
    [, componentProvider] = registerComponent.mock.lastCall;
    notifications.deliverDueTriggers();
    await settleApp();
  }

  /** Keeps the process alive until `instant`, delivering each trigger on time. */
  async function runUntil(instant) {
    while (Date.now() < instant) {
      const nextAt = notifications.listArmed()[0]?.trigger.timestamp ?? instant;
      await jest.advanceTimersByTimeAsync(
        Math.max(0, Math.min(nextAt, instant) - Date.now()),
      );
      notifications.deliverDueTriggers();
    }
    await settleApp();
  }

  async function pressAction(
    actionId,
    notification = notifications.listDisplayed().at(-1),
  ) {
    notifications.pressAction(notification, actionId);
    await settleApp();
  }

  function listArmedInstants(kind = 'ring') {
    return notifications
      .listArmed()
      .filter(
        ({ notification }) =>
          JSON.parse(notification.data.trigger).kind === kind,
      )
      .map(({ trigger }) => trigger.timestamp);
  }

  function listStoredMornings() {
    return [...storage.valuesByKey]
      .filter(([key]) => key.startsWith('mornings'))
      .flatMap(([, value]) => JSON.parse(value).items);
  }

  await launchApp(Date.now(), 'active');
  const {
    changeSettings,
  } = require('../../../src/store/thunks/settingsThunks.js');
  const { saveAlarm } = require('../../../src/store/thunks/alarmThunks.js');
  await store.dispatch(
    changeSettings({ isPro: true, hasCompletedFirstRun: true }),
  );
  for (const alarm of alarms) {
    await store.dispatch(saveAlarm(alarm));
  }

  return {
    ...phone,
    launchApp,
    settleApp,
    runUntil,
    pressAction,
    listArmedInstants,
    listStoredMornings,
    getRootComponent: () => componentProvider(),
    getStore: () => store,
    readStoredRecord: () => JSON.parse(storage.valuesByKey.get('live')),
  };
}
