-- The money rules that span rows or row versions. As triggers they hold for
-- every server copy, and for statements typed into psql.

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = TG_ARGV[0];
END $$;

CREATE TRIGGER checkout_starts_empty BEFORE INSERT ON checkouts
FOR EACH ROW WHEN (NEW.amount_minor IS NOT NULL)
EXECUTE FUNCTION reject_change('a new checkout cannot have a total');

CREATE TRIGGER checkout_is_final BEFORE UPDATE ON checkouts
FOR EACH ROW WHEN (is_final(OLD.status))
EXECUTE FUNCTION reject_change('a final checkout cannot change');

CREATE TRIGGER checkout_moves_forward BEFORE UPDATE ON checkouts
FOR EACH ROW WHEN (NEW.status < OLD.status)
EXECUTE FUNCTION reject_change('a checkout status cannot move backward');

CREATE TRIGGER checkout_terms_are_fixed BEFORE UPDATE ON checkouts
FOR EACH ROW WHEN (
  (NEW.id, NEW.install_id, NEW.client_checkout_id, NEW.currency, NEW.line_count)
    IS DISTINCT FROM
  (OLD.id, OLD.install_id, OLD.client_checkout_id, OLD.currency, OLD.line_count)
  OR (
    OLD.partner_checkout_id IS NOT NULL
    AND NEW.partner_checkout_id IS DISTINCT FROM OLD.partner_checkout_id
  )
)
EXECUTE FUNCTION reject_change('the terms of a checkout cannot change');

-- Without its row, a repeated request would open a second payment page.
CREATE TRIGGER checkout_is_permanent BEFORE DELETE OR TRUNCATE ON checkouts
EXECUTE FUNCTION reject_change('a checkout cannot be deleted');

CREATE TRIGGER donation_is_immutable
BEFORE UPDATE OR DELETE OR TRUNCATE ON donations
EXECUTE FUNCTION reject_change('a donation cannot be changed or deleted');

CREATE FUNCTION check_checkout_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM donations WHERE checkout_id = NEW.id
  HAVING count(*) = NEW.line_count AND sum(amount_minor) = NEW.amount_minor;
  IF NOT FOUND THEN
    RAISE check_violation
    USING MESSAGE = 'a checkout total must be the sum of all its lines';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER checkout_total_matches_lines BEFORE UPDATE ON checkouts
FOR EACH ROW WHEN (NEW.amount_minor IS DISTINCT FROM OLD.amount_minor)
EXECUTE FUNCTION check_checkout_total();

CREATE FUNCTION check_checkout_capacity() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  checkout checkouts;
BEGIN
  -- The row lock serialises concurrent inserts, so the count is current.
  SELECT * INTO checkout FROM checkouts WHERE id = NEW.checkout_id FOR UPDATE;
  IF checkout.status <> 'collecting' OR checkout.line_count <= (
    SELECT count(*) FROM donations WHERE checkout_id = NEW.checkout_id
  ) THEN
    RAISE check_violation USING MESSAGE = 'the checkout accepts no more lines';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER donation_fits_checkout BEFORE INSERT ON donations
FOR EACH ROW EXECUTE FUNCTION check_checkout_capacity();
