-- A checkout is one payment, and its donations are the lines of that payment.
-- `collecting` waits for lines. `submitting` has them all, and the partner may
-- or may not have created its page. The other statuses are the partner's. The
-- order is significant: a status only moves forward.
CREATE TYPE checkout_status AS ENUM (
  'collecting', 'submitting', 'open', 'processing',
  'paid', 'cancelled', 'expired', 'failed'
);

CREATE FUNCTION is_final(status checkout_status) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT status IN ('paid', 'cancelled', 'expired', 'failed')
$$;

CREATE TABLE checkouts (
  -- The partner's `reference`. The app's own ids never reach the partner.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id uuid NOT NULL,
  client_checkout_id uuid NOT NULL,
  status checkout_status NOT NULL DEFAULT 'collecting',
  currency text CHECK (currency ~ '^[A-Z]{3}$'),
  line_count integer CHECK (line_count > 0),
  language text,
  -- The base of the return URLs. A partner rejects a repeated request that
  -- differs from the first, so a later change of PUBLIC_URL must not apply.
  public_url text,
  amount_minor integer,
  partner_checkout_id text UNIQUE,
  checkout_url text,
  expires_at timestamptz,
  receipt_ref text,
  receipt_url text,
  paid_at timestamptz,
  -- {code, minimumMinor?, charityId?}, replayed to every repeated request.
  refusal jsonb,
  created_at timestamptz NOT NULL DEFAULT now(),
  next_sweep_at timestamptz NOT NULL DEFAULT now(),

  CONSTRAINT checkout_is_idempotent UNIQUE (install_id, client_checkout_id),
  -- Only a checkout cancelled before its first line has no terms.
  CONSTRAINT checkout_has_terms CHECK (
    status = 'cancelled'
    OR num_nulls(currency, line_count, language, public_url) = 0
  ),
  CONSTRAINT submitted_checkout_has_total CHECK (
    status NOT IN ('submitting', 'open', 'processing', 'paid')
    OR amount_minor IS NOT NULL
  ),
  CONSTRAINT payable_checkout_has_partner_id CHECK (
    status NOT IN ('open', 'processing', 'paid')
    OR partner_checkout_id IS NOT NULL
  ),
  CONSTRAINT receipt_matches_status CHECK (
    (status = 'paid') = (receipt_ref IS NOT NULL)
    AND (status = 'paid') = (paid_at IS NOT NULL)
  ),
  CONSTRAINT refused_checkout_has_no_page CHECK (
    refusal IS NULL OR (status = 'failed' AND partner_checkout_id IS NULL)
  )
);

CREATE INDEX checkouts_to_sweep ON checkouts (next_sweep_at)
WHERE status IN ('submitting', 'open', 'processing');

CREATE TABLE donations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  checkout_id uuid NOT NULL REFERENCES checkouts,
  charity_id text NOT NULL,
  -- Copied from the directory, so that a repeated partner request is identical
  -- to the first even if an import ran in between.
  charity_name text NOT NULL,
  partner_account_id text NOT NULL,
  amount_minor integer NOT NULL CHECK (amount_minor > 0),

  CONSTRAINT donation_is_idempotent UNIQUE (checkout_id, charity_id)
);
