import { LEADING_ENGLISH_ARTICLE } from '../../../src/domain/searchText.js';
import { COUNTRY_TERM_PREFIX } from './indexReader.js';
import { decodePostingList, encodePostingList } from './postingFormat.js';
import { addTerm, createTermFilter } from './termFilter.js';

// Yearly, in the register's own currency.
const MIN_WELL_KNOWN_INCOME = 1_000_000;
// Shorter lists are too many to rewrite, and are quickly sorted when read.
const MAX_UNSORTED_BYTES = 4096;

const RANK_CHARITIES = `
  CREATE TEMPORARY TABLE ranked_charities ON COMMIT DROP AS
  SELECT row_number() OVER (ORDER BY income DESC, search_name, id)::integer - 1 AS rank,
         id, country, income, search_name, search_number
  FROM charities
  WHERE is_listed`;

// DELETE, unlike TRUNCATE, leaves the old index readable until the commit.
const CLEAR_INDEX = 'DELETE FROM search_entries; DELETE FROM search_terms';

const INSERT_ENTRIES = `
  INSERT INTO search_entries (rank, charity_id, country, search_name, search_number)
  SELECT rank, id, country, regexp_replace(search_name, $1, ''), search_number
  FROM ranked_charities`;

const INSERT_PREFIX_TERMS = `
  WITH words AS (
    SELECT word, string_agg(int4send(rank), '') AS postings
    FROM ranked_charities, unnest(string_to_array(search_name, ' ')) AS word
    GROUP BY word
  )
  INSERT INTO search_terms (term, postings)
  SELECT left(word, prefix_length) AS term, string_agg(postings, '')
  FROM words, generate_series(1, length(word)) AS prefix_length
  GROUP BY term`;

const INSERT_COUNTRY_TERMS = `
  INSERT INTO search_terms (term, postings)
  SELECT term, string_agg(int4send(rank), '')
  FROM ranked_charities, unnest(ARRAY[$1, $1 || country]) AS term
  GROUP BY term`;

// Grouping avoids a result row, and so a JavaScript object, for each term.
const SELECT_TERM_GROUPS = `
  SELECT string_agg(term, ' ') AS terms, count(*)::integer
  FROM search_terms
  GROUP BY left(term, 2)`;

const UPDATE_SUMMARY = `
  UPDATE search_index
  SET version = DEFAULT,
      well_known_count = (SELECT count(*) FROM ranked_charities WHERE income >= $1),
      term_filter = $2`;

/** Reads one list at a time, which bounds the memory of an import. */
async function encodeLongLists(client, entryCount) {
  const longLists = await client.query(
    'SELECT term FROM search_terms WHERE length(postings) > $1',
    [MAX_UNSORTED_BYTES],
  );
  for (const { term } of longLists.rows) {
    const { rows } = await client.query(
      'SELECT format, postings FROM search_terms WHERE term = $1',
      [term],
    );
    const list = decodePostingList(rows[0]);
    const { format, postings } = encodePostingList(list, entryCount);
    await client.query(
      'UPDATE search_terms SET format = $2, postings = $3 WHERE term = $1',
      [term, format, postings],
    );
  }
}

async function buildTermFilter(client) {
  const { rows } = await client.query(SELECT_TERM_GROUPS);
  const filter = createTermFilter(
    rows.reduce((sum, row) => sum + row.count, 0),
  );
  for (const { terms } of rows) {
    terms.split(' ').forEach(term => addTerm(filter, term));
  }
  return filter;
}

/** Replaces the search index. `client` must be in a transaction. */
export async function rebuildIndex(client) {
  // Hash aggregation would hold every posting list in memory at once.
  await client.query('SET LOCAL enable_hashagg = off');
  const { rowCount: entryCount } = await client.query(RANK_CHARITIES);
  await client.query(CLEAR_INDEX);
  await client.query(INSERT_ENTRIES, [LEADING_ENGLISH_ARTICLE.source]);
  await client.query(INSERT_PREFIX_TERMS);
  await client.query(INSERT_COUNTRY_TERMS, [COUNTRY_TERM_PREFIX]);
  await client.query('ANALYZE charities, search_entries, search_terms');
  await encodeLongLists(client, entryCount);
  const termFilter = await buildTermFilter(client);
  await client.query(UPDATE_SUMMARY, [MIN_WELL_KNOWN_INCOME, termFilter]);
}
