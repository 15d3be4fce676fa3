import { parseSearchQuery } from '../../../src/domain/searchText.js';
import { findRanks } from './findRanks.js';
import { createIndexReader, readPage } from './indexReader.js';
import { MAX_PAGE, PAGE_SIZE } from './limits.js';

/**
 * Returns `searchCharities({ query, page, country })`. Pages count from 1, and
 * an empty `country` means every country.
 */
export function createCharitySearch(pool) {
  let currentReader;

  async function getReader() {
    currentReader ??= await createIndexReader(pool);
    return currentReader;
  }

  return async function searchCharities({ query, page, country }) {
    const parsedQuery = parseSearchQuery(query);
    if (!parsedQuery) {
      return { items: [], nextPage: null };
    }
    const end = page * PAGE_SIZE;
    // One extra result shows whether another page follows.
    const limit = end + 1;
    const reader = await getReader();
    const ranks = await findRanks(reader, { ...parsedQuery, country, limit });
    const { version, items } = await readPage(
      pool,
      ranks.slice(end - PAGE_SIZE, end),
    );

    // An import reassigns every rank. Checking for one afterwards, and retrying,
    // takes half as many round trips as a transaction.
    if (version !== reader.version) {
      currentReader = undefined;
      return searchCharities({ query, page, country });
    }
    const hasNextPage = ranks.length > end && page < MAX_PAGE;
    return { items, nextPage: hasNextPage ? page + 1 : null };
  };
}
