-- Every charity ever imported. One that leaves its register is delisted, never
-- deleted. The search_ columns hold folded text (src/domain/searchText.js).
CREATE TABLE charities (
  id text COLLATE "C" PRIMARY KEY,
  register text NOT NULL,
  country text NOT NULL,
  registration_no text NOT NULL,
  name text NOT NULL,
  partner_account_id text NOT NULL,
  income bigint NOT NULL DEFAULT 0,
  is_listed boolean NOT NULL DEFAULT true,
  search_name text COLLATE "C" NOT NULL,
  search_number text COLLATE "C" NOT NULL
);
