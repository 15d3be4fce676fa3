import { useSelector } from 'react-redux';
import { getMonth } from '../domain/localTime.js';
import { summarizeMonth } from '../domain/totals.js';
import { selectRecord } from '../store/selectors.js';
import { useClock } from './useClock.js';

/** Returns this local month's totals, one per currency in use. */
export function useMonthSummaries() {
  const { today } = useClock();
  return summarizeMonth(useSelector(selectRecord), getMonth(today));
}
