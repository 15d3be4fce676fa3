import { LRUCache } from 'lru-cache';

import {
  SELECT_BY_NAME,
  SELECT_BY_NUMBER,
  SELECT_PAGE,
  SELECT_POSTINGS,
  SELECT_SHORTEST_NAMES,
  SELECT_SUMMARY,
} from './indexStatements.js';
import { decodePostingList } from './postingFormat.js';
import { canContainTerm } from './termFilter.js';

// Folded words contain no colon, so these terms cannot collide with a word.
// The prefix alone is the term that every charity has.
export const COUNTRY_TERM_PREFIX = 'country:';

const CACHE_OPTIONS = { max: 50_000, maxSize: 128 * 1024 * 1024 };

/** Returns the charities at `ranks` as `items`, and the index's `version`. */
export async function readPage(pool, ranks) {
  const { rows } = await pool.query({ ...SELECT_PAGE, values: [ranks] });
  return rows[0];
}

/** What a reader returns is valid only while `version` is the current one. */
export async function createIndexReader(pool) {
  const summary = await pool.query(SELECT_SUMMARY);
  const { version, wellKnownCount, termFilter } = summary.rows[0];
  const cache = new LRUCache(CACHE_OPTIONS);

  /** Returns a Map from each of `terms` that is indexed to its posting list. */
  async function readPostingLists(terms) {
    const possibleTerms = terms.filter(term =>
      canContainTerm(termFilter, term),
    );
    const cachedTerms = possibleTerms.filter(term => cache.has(term));
    const lists = new Map(cachedTerms.map(term => [term, cache.get(term)]));
    const uncachedTerms = possibleTerms.filter(term => !lists.has(term));
    if (uncachedTerms.length > 0) {
      const values = [uncachedTerms];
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
