import { decodePostingList } from './postingList.js';

// Folded words contain no colon, so these terms cannot collide with a prefix.
export const COUNTRY_TERM_PREFIX = 'country:';
const LAST_CODE_POINT = '\u{10ffff}';

// Ranks change with each import, so all reads of a search share one snapshot.
const OPEN_SNAPSHOT = `
  SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY;
  SELECT version, entry_count AS "entryCount", well_known_count AS "wellKnownCount"
  FROM search_index`;

const SELECT_POSTINGS = {
  name: 'select_postings',
  text: `
    SELECT term, is_bitmap AS "isBitmap", postings
    FROM search_terms
    WHERE term = ANY ($1)`,
};

const SELECT_CHARITIES = {
  name: 'select_charities',
  text: `
    SELECT charities.id, name, charities.country,
           registration_no AS "registrationNo",
           partner_account_id AS "partnerAccountId"
    FROM unnest($1::integer[]) WITH ORDINALITY AS page (rank, position)
    JOIN search_entries USING (rank)
    JOIN charities ON charities.id = charity_id
    ORDER BY position`,
};

function createPrefixStatement(column) {
  return {
    name: `select_by_${column}`,
    text: `
      SELECT rank
      FROM search_entries
      WHERE ${column} >= $1 AND ${column} < $2 AND ($3::text IS NULL OR country = $3)
      ORDER BY ${column}, rank
      LIMIT $4`,
  };
}
const SELECT_BY_NAME = createPrefixStatement('search_name');
const SELECT_BY_NUMBER = createPrefixStatement('search_number');

/**
 * Reads the search index through `client`, whose transaction has just begun.
 * `cache` is an LRUCache of decoded posting lists, shared between searches.
 */
export async function openIndexReader(client, cache) {
  const results = await client.query(OPEN_SNAPSHOT);
  const { version, entryCount, wellKnownCount } = results.at(-1).rows[0];

  /** Returns a Map from each of `terms` that is indexed to its posting list. */
  async function readPostingLists(terms) {
    const lists = new Map();
    for (const term of terms) {
      const cached = cache.get(term);
      if (cached?.version === version) {
        lists.set(term, cached.list);
      }
    }
    const missingTerms = terms.filter(term => !lists.has(term));
    if (missingTerms.length > 0) {
      const { rows } = await client.query({
        ...SELECT_POSTINGS,
        values: [missingTerms],
      });
      for (const row of rows) {
        const list = decodePostingList(row);
        lists.set(row.term, list);
        cache.set(row.term, { version, list }, { size: row.postings.length });
      }
    }
    return lists;
  }

  async function findByPrefix(statement, { prefix, country, limit }) {
    if (!prefix) {
      return [];
    }
    const { rows } = await client.query({
      ...statement,
      values: [prefix, prefix + LAST_CODE_POINT, country, limit],
    });
    return rows.map(row => row.rank);
  }

  async function readCharities(ranks) {
    const { rows } = await client.query({
      ...SELECT_CHARITIES,
      values: [ranks],
    });
    return rows;
  }

  return {
    entryCount,
    wellKnownCount,
    readPostingLists,
    readCharities,
    findByName: options => findByPrefix(SELECT_BY_NAME, options),
    findByNumber: options => findByPrefix(SELECT_BY_NUMBER, options),
  };
}
