import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { groupItems } from '../../domain/collections.js';
import { CHART_DAY_COUNT, summarizeRecentDays } from '../../domain/history.js';
import { addDays, getMonth } from '../../domain/localTime.js';
import { useClock } from '../../hooks/useClock.js';
import { selectArchive, selectMornings } from '../../store/selectors.js';
import { loadArchive } from '../../store/thunks/historyThunks.js';

const MONTHS_PER_PAGE = 1;

function createRows(allMornings) {
  return groupItems(allMornings, morning =>
    getMonth(morning.localDate),
  ).flatMap(mornings =>
    mornings.map((morning, index) => ({
      morning,
      isFirstOfMonth: index === 0,
      isLastOfMonth: index === mornings.length - 1,
    })),
  );
}

/** Loads the chart's months at once, and older months as the list asks. */
export function useMorningHistory() {
  const dispatch = useDispatch();
  const { today } = useClock();
  const mornings = useSelector(selectMornings);
  const { status, hasMoreMonths } = useSelector(state =>
    selectArchive(state, 'mornings'),
  );
  const sinceMonth = getMonth(addDays(today, -CHART_DAY_COUNT));

  const loadPage = useCallback(() => {
    dispatch(
      loadArchive('mornings', { sinceMonth, olderCount: MONTHS_PER_PAGE }),
    );
  }, [dispatch, sinceMonth]);
  useEffect(loadPage, [loadPage]);

  return {
    status,
    today,
    rows: useMemo(() => createRows(mornings), [mornings]),
    summary: useMemo(
      () => summarizeRecentDays(mornings, today),
      [mornings, today],
    ),
    loadMore: () => hasMoreMonths && loadPage(),
    reload: loadPage,
  };
}
