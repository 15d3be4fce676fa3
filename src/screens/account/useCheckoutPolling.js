import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { refreshCheckouts } from '../../store/thunks/donationThunks.js';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 30000;
const BACKOFF_FACTOR = 1.5;

/** Polls while Account is showing. Each return to the app resets the backoff. */
export function useCheckoutPolling(checkoutCount) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { lifecycle } = useServices();

  useEffect(() => {
    if (!isFocused || checkoutCount === 0) {
      return undefined;
    }
    let timer;
    function schedulePoll(delayMs) {
      timer = setTimeout(() => {
        dispatch(refreshCheckouts());
        schedulePoll(Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS));
      }, delayMs);
    }
    schedulePoll(FIRST_DELAY_MS);
    const unsubscribe = lifecycle.subscribe(isForeground => {
      clearTimeout(timer);
      if (isForeground) {
        schedulePoll(FIRST_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isFocused, checkoutCount, lifecycle, dispatch]);
}
