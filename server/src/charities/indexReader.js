import { LRUCache } from 'lru-cache';

import {
  SELECT_BY_NAME,
  SELECT_BY_NUMBER,
  SELECT_PAGE,
  SELECT_POSTINGS,
  SELECT_SHORTEST_NAMES,
} from './indexStatements.js';
import { decodePostingList } from './postingFormat.js';

// Folded words contain no colon, so these terms cannot collide with a word.
// The prefix alone is the term that every charity has.
export const COUNTRY_TERM_PREFIX = 'country:';

const CACHE_OPTIONS = { max: 50_000, maxSize: 128 * 1024 * 1024 };

/**
 * Returns the charities at `ranks` as `items`, with the `version` and
 * `wellKnownCount` of the index that they were read from.
 */
export async function readPage(pool, ranks) {
  const { rows } = await pool.query({ ...SELECT_PAGE, values: [ranks] });
  return rows[0];
}

/** What a reader returns is valid only while `version` is the current one. */
export function createIndexReader(pool, { version, wellKnownCount }) {
  const cache = new LRUCache(CACHE_OPTIONS);

  /** Returns a Map from each of `terms` that is indexed to its posting list. */
  async function readPostingLists(terms) {
    const cachedTerms = terms.filter(term => cache.has(term));
    const lists = new Map(cachedTerms.map(term => [term, cache.get(term)]));
    if (cachedTerms.length < terms.length) {
      const values = [terms.filter(term => !lists.has(term)).join(' ')];
      const { rows } = await pool.query({ ...SELECT_POSTINGS, values });
      for (const row of rows) {
        const list = decodePostingList(row);
        lists.set(row.term, list);
        cache.set(row.term, list, { size: row.postings.length });
      }
    }
    return lists;
  }

  async function selectRanks(statement, prefix, { country, limit }) {
    const values = [prefix, country, limit];
    const { rows } = await pool.query({ ...statement, values });
    return rows.map(row => row.rank);
  }

  return {
    version,
    wellKnownCount,
    readPostingLists,
    findByName: (prefix, options) =>
      selectRanks(SELECT_BY_NAME, prefix, options),
    findByNumber: (prefix, options) =>
      selectRanks(SELECT_BY_NUMBER, prefix, options),
    findShortestNames: (prefixes, options) =>
      selectRanks(SELECT_SHORTEST_NAMES, prefixes, options),
  };
}
