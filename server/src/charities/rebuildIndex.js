import { LEADING_ENGLISH_ARTICLE } from '../../../src/domain/searchText.js';
import { COUNTRY_TERM_PREFIX } from './indexReader.js';
import { convertToBitmap } from './postingList.js';

// Yearly, in the register's own currency.
const MIN_WELL_KNOWN_INCOME = 1_000_000;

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
  SELECT $1 || country, string_agg(int4send(rank), '')
  FROM ranked_charities
  GROUP BY country`;

const UPDATE_SUMMARY = `
  UPDATE search_index
  SET version = DEFAULT,
      entry_count = $1,
      well_known_count = (SELECT count(*) FROM ranked_charities WHERE income >= $2)`;

/** Converts each posting list that is smaller as a bitmap, one at a time. */
async function convertLongLists(client, entryCount) {
  const bitmapBytes = Math.ceil(entryCount / 8);
  const longLists = await client.query(
    'SELECT term FROM search_terms WHERE length(postings) > $1',
    [bitmapBytes],
  );
  for (const { term } of longLists.rows) {
    const { rows } = await client.query(
      'SELECT postings FROM search_terms WHERE term = $1',
      [term],
    );
    await client.query(
      'UPDATE search_terms SET is_bitmap = true, postings = $2 WHERE term = $1',
      [term, convertToBitmap(rows[0].postings, bitmapBytes)],
    );
  }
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
  await convertLongLists(client, entryCount);
  await client.query(UPDATE_SUMMARY, [entryCount, MIN_WELL_KNOWN_INCOME]);
}
