import { LRUCache } from 'lru-cache';

import { parseSearchQuery } from '../../../src/domain/searchText.js';
import { runTransaction } from '../database/pool.js';
import { COUNTRY_TERM_PREFIX, openIndexReader } from './indexReader.js';
import { createRangeList, EMPTY_LIST, intersectLists } from './postingList.js';
import { findSpacingMatches, findTypoMatches } from './typos.js';

export const PAGE_SIZE = 20;
export const MAX_PAGE = 500;

// These two caps leave room on the first page for an exactly typed name.
const MAX_LEADING_NUMBER_MATCHES = 5;
const MAX_LEADING_WELL_KNOWN_MATCHES = 10;

const CACHE_OPTIONS = { max: 20_000, maxSize: 64 * 1024 * 1024 };

/** Returns the posting list of each word, followed by the country filter's. */
async function readQueryLists(reader, { words, country }) {
  const terms = country ? [...words, COUNTRY_TERM_PREFIX + country] : words;
  const listsByTerm = await reader.readPostingLists(terms);
  const lists = terms.map(term => listsByTerm.get(term) ?? EMPTY_LIST);
  return country ? lists : [...lists, createRangeList(reader.entryCount)];
}

/**
 * Returns the ranks of the first `limit` results. The order does not depend on
 * `limit`, which is why pages neither repeat nor skip a charity.
 */
async function findRanks(reader, { parsedQuery, country, limit }) {
  const words = [...new Set(parsedQuery.words)];
  const lists = await readQueryLists(reader, { words, country });
  const wordMatches = intersectLists(lists, limit);
  const wellKnownMatches = wordMatches.filter(
    rank => rank < reader.wellKnownCount,
  );
  const numberMatches = await reader.findByNumber({
    prefix: parsedQuery.numberPrefix,
    country,
    limit,
  });
  const nameMatches = await reader.findByName({
    prefix: parsedQuery.words.join(' '),
    country,
    limit,
  });
  const ranks = new Set([
    ...numberMatches.slice(0, MAX_LEADING_NUMBER_MATCHES),
    ...wellKnownMatches.slice(0, MAX_LEADING_WELL_KNOWN_MATCHES),
    ...nameMatches,
    ...wordMatches,
    ...numberMatches,
  ]);

  const options = { words, lists, limit, exactCount: wordMatches.length };
  if (ranks.size < PAGE_SIZE) {
    const typoMatches = await findTypoMatches(reader, options);
    typoMatches.forEach(rank => ranks.add(rank));
  }
  if (ranks.size === 0) {
    return findSpacingMatches(reader, options);
  }
  return [...ranks].slice(0, limit);
}

/** Returns `searchCharities({ query, page, country })`; pages count from 1. */
export function createCharitySearch(pool) {
  const cache = new LRUCache(CACHE_OPTIONS);

  return async function searchCharities({ query, page, country }) {
    const parsedQuery = parseSearchQuery(query);
    if (!parsedQuery) {
      return { items: [], nextPage: null };
    }
    const end = page * PAGE_SIZE;
    return runTransaction(pool, async client => {
      const reader = await openIndexReader(client, cache);
      const limit = end + 1;
      const ranks = await findRanks(reader, { parsedQuery, country, limit });
      return {
        items: await reader.readCharities(ranks.slice(end - PAGE_SIZE, end)),
        nextPage: ranks.length > end && page < MAX_PAGE ? page + 1 : null,
      };
    });
  };
}
