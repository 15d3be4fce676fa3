import { createFakePhone } from '../fakes/phone.js';

function setUpClock(settings) {
  const phone = createFakePhone(settings);
  phone.startProcess();
  const clock = require('../../../src/services/clock.js').createClock();
  return { phone, clock };
}

test("the zone is the phone's when its rules match the phone's offset", () => {
  expect(setUpClock().clock.getZone()).toBe('Europe/Berlin');
});

test("the phone's offset overrides outdated bundled rules", () => {
  const { phone, clock } = setUpClock();

  phone.offsetSpy.mockReturnValue(-180);

  expect(clock.getZone()).toBe('UTC+03:00');
});

test("an unknown zone name falls back to the phone's offset", () => {
  expect(setUpClock({ zone: 'Europe/Unknown' }).clock.getZone()).toBe(
    'UTC+02:00',
  );
});

test("after a zone change Date's stale offset is ignored", () => {
  const { phone, clock } = setUpClock();

  phone.settings.zone = 'America/New_York';

  expect(clock.getZone()).toBe('America/New_York');
});

test('a subscriber is called once for a zone change', () => {
  const { phone, clock } = setUpClock();
  const listener = jest.fn();
  clock.subscribe(listener);

  phone.settings.zone = 'America/New_York';
  jest.advanceTimersByTime(120_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
