-- An inverted index of the listed charities. Each import rebuilds these tables
-- (src/charities/rebuildIndex.js). Collation C lets a btree serve prefix scans.

-- A charity's rank is its position, from 0, in order of descending income.
CREATE TABLE search_entries (
  rank integer PRIMARY KEY,
  charity_id text COLLATE "C" NOT NULL,
  country text COLLATE "C" NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  search_number text COLLATE "C" NOT NULL
);
CREATE INDEX ON search_entries (search_name, rank, country);
CREATE INDEX ON search_entries (search_number, rank, country);

-- A term is a prefix of a word, or a country. Its posting list holds the ranks
-- of the charities that have it (src/charities/postingFormat.js).
CREATE TABLE search_terms (
  term text COLLATE "C" PRIMARY KEY,
  format text NOT NULL DEFAULT 'unsorted',
  postings bytea NOT NULL
);
-- Decompressing a posting list takes longer than reading it uncompressed.
ALTER TABLE search_terms ALTER postings SET STORAGE EXTERNAL;

-- One row. Ranks below well_known_count belong to well-known charities.
CREATE TABLE search_index (
  version uuid NOT NULL DEFAULT gen_random_uuid(),
  well_known_count integer NOT NULL DEFAULT 0,
  -- See src/charities/termFilter.js.
  term_filter bytea NOT NULL DEFAULT '\x00'
);
INSERT INTO search_index DEFAULT VALUES;
