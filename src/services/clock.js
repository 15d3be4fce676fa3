import { getTimeZone } from 'react-native-localize';
import { resolveZone } from '../domain/localTime.js';

/**
 * @typedef {object} Clock
 * @property {() => number} getNow Epoch milliseconds.
 * @property {() => string} getZone An IANA name, or a fixed offset such as 'UTC+03:00'.
 * @property {(listener: () => void) => () => void} subscribe Reports a zone change while the app is open.
 */

// react-native-localize has no change event.
const ZONE_POLL_INTERVAL_MS = 30_000;

/** @returns {Clock} */
export function createClock() {
  const launchZoneName = getTimeZone();
  let isDateOffsetStale = false;

  function getZone() {
    const zoneName = getTimeZone();
    // Hermes caches the zone, so Date's offset is wrong once the zone changes.
    isDateOffsetStale ||= zoneName !== launchZoneName;
    const now = new Date();
    const offsetMinutes = isDateOffsetStale ? null : -now.getTimezoneOffset();
    return resolveZone(zoneName, now.getTime(), offsetMinutes);
  }

  function subscribe(listener) {
    let previousZone = getZone();
    const intervalId = setInterval(() => {
      const zone = getZone();
      if (zone !== previousZone) {
        previousZone = zone;
        listener();
      }
    }, ZONE_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }

  return { getNow: () => Date.now(), getZone, subscribe };
}
