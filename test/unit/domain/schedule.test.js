import fc from 'fast-check';
import moment from 'moment-timezone';
import { joinHour, splitHour } from '../../../src/domain/clockFace.js';
import {
  getLocalTime,
  resolveWallTime,
  resolveZone,
} from '../../../src/domain/localTime.js';
import { nextRing } from '../../../src/domain/schedule.js';
import ringCases from '../../fixtures/nextRing.json';

test.each(ringCases)(
  '$kind in $zone at $now',
  ({ now, zone, expected, ...schedule }) => {
    expect(nextRing(schedule, Date.parse(now), zone)).toBe(
      Date.parse(expected),
    );
  },
);

test('resolveWallTime agrees with moment-timezone in every zone', () => {
  const property = fc.property(
    fc.constantFrom(...moment.tz.names()),
    fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2040, 0) }),
    (zone, instant) => {
      const wallTime = moment.utc(instant);
      const time = { hour: wallTime.hour(), minute: wallTime.minute() };
      const expected = moment.tz(wallTime.format('YYYY-MM-DD HH:mm'), zone);
      expect(resolveWallTime(wallTime.format('YYYY-MM-DD'), time, zone)).toBe(
        expected.valueOf(),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

describe('resolveZone', () => {
  const noon = Date.UTC(2027, 5, 7, 12);

  test.each([
    ['Europe/Berlin', 120, 'Europe/Berlin'],
    ['Europe/Berlin', null, 'Europe/Berlin'],
    ['Europe/Berlin', 60, 'UTC+01:00'],
    ['Unknown/Zone', -210, 'UTC-03:30'],
  ])(
    '%s with a phone offset of %p is %s',
    (zoneName, offsetMinutes, expected) => {
      expect(resolveZone(zoneName, noon, offsetMinutes)).toBe(expected);
    },
  );

  test('a fixed offset gives the time that the phone shows', () => {
    expect(getLocalTime(noon, 'UTC-03:30')).toEqual({ hour: 8, minute: 30 });
  });
});

test.each([
  [0, 12, 'am'],
  [11, 11, 'am'],
  [12, 12, 'pm'],
  [23, 11, 'pm'],
])(
  'hour %i is %i %s on a 12-hour clock, in both directions',
  (hour, faceHour, period) => {
    expect(splitHour(hour, false)).toEqual({ faceHour, period });
    expect(joinHour(faceHour, period)).toBe(hour);
  },
);
