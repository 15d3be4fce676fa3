import { createFakePhone } from '../fakes/phone.js';
import { buildTrigger } from '../fakes/trigger.js';

let phone;
let scheduler;

beforeEach(() => {
  phone = createFakePhone();
  phone.startProcess();
  scheduler = require('../../../src/services/scheduler.js').createScheduler();
});

async function deliverRing(id) {
  await scheduler.armTrigger(buildTrigger({ id }));
  phone.notifications.deliverTrigger(id);
}

async function readSettledServiceId() {
  await jest.advanceTimersByTimeAsync(1000);
  return phone.notifications.state.serviceNotification?.id ?? null;
}

test("the service runs for the ring's whole duration", async () => {
  await deliverRing('first');

  await jest.advanceTimersByTimeAsync(600_000);

  expect(await readSettledServiceId()).toBe('first');
});

test('the service stops by itself if nothing withdraws it', async () => {
  await deliverRing('first');

  await jest.advanceTimersByTimeAsync(615_000);

  expect(await readSettledServiceId()).toBeNull();
});

test('withdrawing its ring stops the service', async () => {
  await deliverRing('first');

  await scheduler.withdrawTrigger('first');

  expect(await readSettledServiceId()).toBeNull();
});

test('withdrawing another ring leaves the service running', async () => {
  await deliverRing('first');
  await deliverRing('second');

  await scheduler.withdrawTrigger('second');

  expect(await readSettledServiceId()).toBe('first');
});

test('withdrawing stops a service whose task has not started', async () => {
  jest
    .spyOn(phone.host, 'runHeadlessTask')
    .mockReturnValue(new Promise(() => {}));
  await deliverRing('first');

  scheduler.withdrawTrigger('first');

  expect(await readSettledServiceId()).toBeNull();
});

test('a shown ring takes over the service', async () => {
  await deliverRing('first');

  await scheduler.showTrigger(buildTrigger({ id: 'second' }));

  expect(await readSettledServiceId()).toBe('second');
});

test('a ring shown while the service is stopping gets the service', async () => {
  await deliverRing('first');

  await scheduler.withdrawTrigger('first');
  await scheduler.showTrigger(buildTrigger({ id: 'second' }));

  expect(await readSettledServiceId()).toBe('second');
});

test('withdrawing the previous ring does not stop its replacement', async () => {
  await deliverRing('first');

  await scheduler.showTrigger(buildTrigger({ id: 'second' }));
  await scheduler.withdrawTrigger('first');

  expect(await readSettledServiceId()).toBe('second');
});

test('a ring withdrawn while it waits for the service is not shown', async () => {
  await deliverRing('first');

  await scheduler.showTrigger(buildTrigger({ id: 'second' }));
  await scheduler.withdrawTrigger('second');

  expect(await readSettledServiceId()).toBeNull();
});

test('a listener that shows each delivered ring does not loop', async () => {
  scheduler.subscribe(({ trigger }) => scheduler.showTrigger(trigger));

  await scheduler.showTrigger(buildTrigger());
  await jest.advanceTimersByTimeAsync(1000);

  expect(
    phone.nativeModules.NotifeeApiModule.displayNotification,
  ).toHaveBeenCalledTimes(1);
});

test('a refused background start is retried as an exact alarm', async () => {
  phone.notifications.state.canStartService = false;

  await scheduler.showTrigger(buildTrigger({ at: Date.now() - 60_000 }));

  expect(phone.notifications.listArmed()).toMatchObject([
    {
      notification: { id: 'ring_1' },
      trigger: { timestamp: Date.now() + 1000 },
    },
  ]);
});

test("the service's ring is listed when notifications are denied", async () => {
  phone.settings.notifications = 'denied';

  await deliverRing('first');

  expect(await scheduler.listTriggers()).toMatchObject([{ id: 'first' }]);
});
