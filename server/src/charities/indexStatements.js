// A statement with a name is prepared once on each connection.

const MAX_CODE_POINT = 0x10ffff;

export const SELECT_SUMMARY = `
  SELECT version, well_known_count AS "wellKnownCount", term_filter AS "termFilter"
  FROM search_index`;

// The subquery keeps the planner from estimating each term, which takes longer
// than looking it up.
export const SELECT_POSTINGS = {
  name: 'select_postings',
  text: `
    SELECT term, format, postings
    FROM search_terms
    WHERE term = ANY ((SELECT $1::text[])::text[])`,
};

/** Selects up to $3 entries of country $2 whose `column` starts with `prefix`. */
function createPrefixScan(column, prefix) {
  return `
    SELECT rank, ${column}
    FROM search_entries
    WHERE ${column} >= ${prefix} AND ${column} < ${prefix} || chr(${MAX_CODE_POINT})
      AND ($2 = '' OR country = $2)
    ORDER BY ${column}, rank
    LIMIT $3`;
}

export const SELECT_BY_NAME = {
  name: 'select_by_name',
  text: createPrefixScan('search_name', '$1'),
};

export const SELECT_BY_NUMBER = {
  name: 'select_by_number',
  text: createPrefixScan('search_number', '$1'),
};

export const SELECT_SHORTEST_NAMES = {
  name: 'select_shortest_names',
  text: `
    SELECT rank
    FROM unnest($1::text[]) AS prefix,
         LATERAL (${createPrefixScan('search_name', 'prefix')}) AS entry
    ORDER BY length(search_name), rank
    LIMIT $3`,
};

export const SELECT_PAGE = {
  name: 'select_page',
  text: `
    SELECT version, to_json(ARRAY(
      SELECT json_build_object(
        'id', id,
        'name', name,
        'country', charities.country,
        'registrationNo', registration_no,
        'partnerAccountId', partner_account_id)
      FROM unnest($1::integer[]) WITH ORDINALITY AS page (rank, position)
      JOIN search_entries USING (rank)
      JOIN charities ON id = charity_id
      ORDER BY position
    )) AS items
    FROM search_index
    LIMIT 1`,
};
