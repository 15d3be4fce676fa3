import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../domain/durations.js';
import { getLocalDate } from '../domain/localTime.js';
import { selectZone } from '../store/selectors.js';
import { useServices } from './useServices.js';

/** Returns `{now, zone, today}`, with `now` rounded down to `resolutionMs`. */
export function useClock(resolutionMs = MINUTE_MS) {
  const { clock, lifecycle } = useServices();
  const zone = useSelector(selectZone);

  const subscribe = useCallback(
    onChange => {
      let timer;
      function scheduleTick() {
        clearTimeout(timer);
        const delayMs = resolutionMs - (clock.getNow() % resolutionMs);
        timer = setTimeout(handleTick, delayMs);
      }
      function handleTick() {
        onChange();
        scheduleTick();
      }
      scheduleTick();
      const unsubscribeClock = clock.subscribe(handleTick);
      const unsubscribeLifecycle = lifecycle.subscribe(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribeClock();
        unsubscribeLifecycle();
      };
    },
    [clock, lifecycle, resolutionMs],
  );

  const now = useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNow() / resolutionMs) * resolutionMs,
  );
  return { now, zone, today: getLocalDate(now, zone) };
}
