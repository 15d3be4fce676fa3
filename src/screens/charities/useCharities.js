import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { mergeById } from '../../domain/collections.js';
import { matchesCharity } from '../../domain/searchText.js';
import { selectIsOnline, selectRecord } from '../../store/selectors.js';
import { searchCharities } from '../../store/thunks/charityThunks.js';

function getStatus(isOnline, { isFetching, isError }) {
  if (!isOnline) {
    return 'offline';
  }
  if (isFetching) {
    return 'loading';
  }
  return isError ? 'failed' : 'ready';
}

/** Pages through the directory, or filters the saved charities without it. */
export function useCharities(query, country) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const savedCharities = useSelector(state => selectRecord(state).charities);

  // Each search has its own cache entry, so a stale reply is never shown.
  const search = useInfiniteQuery({
    queryKey: ['charities', query, country],
    queryFn: ({ pageParam, signal }) =>
      dispatch(searchCharities({ query, country, page: pageParam }, signal)),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    placeholderData: keepPreviousData,
    enabled: isOnline,
  });
  const { data, hasNextPage, fetchNextPage, refetch } = search;
  const status = getStatus(isOnline, search);
  const isSavedList = status === 'offline' || (status === 'failed' && !data);

  const charities = useMemo(() => {
    if (isSavedList) {
      return savedCharities.filter(
        charity =>
          matchesCharity(charity, query) &&
          (!country || charity.country === country),
      );
    }
    // An import between two pages can repeat an item.
    return mergeById([], data?.pages.flatMap(page => page.items) ?? []);
  }, [isSavedList, savedCharities, query, country, data]);

  return {
    charities,
    status,
    isSavedList,
    loadMore: () => status === 'ready' && hasNextPage && fetchNextPage(),
    retry: () => (search.isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}
