CREATE TYPE entry_kind AS ENUM ('award', 'redemption', 'undo', 'correction', 'closing');

-- Written only with the transactions that explain it, while the customer's users row is locked. No index
-- covers a column that an award changes, so updates stay on their page.
CREATE TABLE balances (
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  points bigint NOT NULL CHECK (points >= 0),
  earned bigint NOT NULL,
  spent bigint NOT NULL,
  visits integer NOT NULL CHECK (visits >= 0),
  first_visit_at timestamptz,
  last_visit_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, business_id)
) WITH (fillfactor = 80);
CREATE INDEX balances_by_business ON balances (business_id, user_id);

CREATE TABLE transactions (
  -- Chosen by the client, so that a resend is recognised.
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  business_id uuid NOT NULL,
  -- No foreign keys on these three: their rows are never deleted, and checking them would lock the same few
  -- rows for every award of a busy shop.
  branch_id uuid,
  operator_id uuid,
  bracket_id uuid,
  kind entry_kind NOT NULL,
  points bigint NOT NULL,
  is_visit boolean NOT NULL,
  -- The bracket's label, the reward's title or the owner's reason, as it was then.
  label text,
  base_points integer,
  tier tier,
  boost_percent integer,
  -- The award that an undo takes back, or the redemption that a deduction pays for.
  source_id uuid,
  -- A digest of the request as first sent, and the balance that was answered to it.
  fingerprint text,
  points_after bigint NOT NULL,
  available_after bigint NOT NULL,
  visits_after integer NOT NULL,
  occurred_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, business_id) REFERENCES balances,
  CONSTRAINT transactions_not_for_oneself CHECK (operator_id <> user_id),
  CONSTRAINT transactions_signed_by_kind CHECK (
    CASE kind WHEN 'award' THEN points > 0 WHEN 'correction' THEN points <> 0 ELSE points < 0 END
  ),
  CONSTRAINT transactions_only_awards_visit CHECK (kind = 'award' OR NOT is_visit)
);
CREATE UNIQUE INDEX transactions_one_per_source ON transactions (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX transactions_history ON transactions (user_id, business_id, occurred_at, seq) INCLUDE (points);
CREATE INDEX transactions_by_business ON transactions (business_id, occurred_at);

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only; correct it with a new entry';
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON transactions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
