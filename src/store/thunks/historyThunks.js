import { selectArchive } from '../selectors.js';
import { listingFailed, monthsLoaded } from '../slices/historySlice.js';

/**
 * Reads the months of an archive from `sinceMonth` on, and `olderCount` months
 * before it that are not yet in memory. Unreadable months are tried again.
 */
export function loadArchive(
  archiveName,
  { sinceMonth = '', olderCount = 0 } = {},
) {
  return async (dispatch, getState, { repository }) => {
    const storedMonths = await repository
      .listMonths(archiveName)
      .catch(() => null);
    if (storedMonths === null) {
      dispatch(listingFailed(archiveName));
      return;
    }

    const { loadedMonths, unreadableMonths } = selectArchive(
      getState(),
      archiveName,
    );
    const missingMonths = storedMonths.filter(
      month => !loadedMonths.includes(month),
    );
    const deferredMonths = missingMonths
      .filter(month => month < sinceMonth && !unreadableMonths.includes(month))
      .slice(olderCount);
    const months = missingMonths.filter(
      month => !deferredMonths.includes(month),
    );

    const itemLists = await Promise.all(
      months.map(month =>
        repository.readMonth(archiveName, month).catch(() => null),
      ),
    );
    dispatch(
      monthsLoaded({
        archiveName,
        items: itemLists.filter(Boolean).flat(),
        loadedMonths: months.filter((_, index) => itemLists[index]),
        unreadableMonths: months.filter((_, index) => !itemLists[index]),
        hasMoreMonths: deferredMonths.length > 0,
      }),
    );
  };
}
