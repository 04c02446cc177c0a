-- An award is priced as things stood when it was scanned, which may be weeks before it syncs. So triggers
-- keep every version of a bracket or campaign, each valid from one updated_at to the next. The first
-- version reaches back without limit, so that a slow clock at the counter cannot cost an award.

CREATE TABLE brackets (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  label text NOT NULL,
  min_amount_minor bigint NOT NULL CHECK (min_amount_minor >= 0),
  max_amount_minor bigint CHECK (max_amount_minor > min_amount_minor),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  base_points integer NOT NULL CHECK (base_points BETWEEN 1 AND 100000),
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX brackets_by_business ON brackets (business_id);

CREATE TABLE bracket_versions (
  seq bigint GENERATED ALWAYS AS IDENTITY,
  bracket_id uuid NOT NULL REFERENCES brackets,
  business_id uuid NOT NULL,
  label text NOT NULL,
  base_points integer NOT NULL,
  valid_from timestamptz,
  valid_until timestamptz,
  PRIMARY KEY (bracket_id, seq)
);

CREATE FUNCTION keep_bracket_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bracket_versions SET valid_until = NEW.updated_at WHERE bracket_id = NEW.id AND valid_until IS NULL;
  INSERT INTO bracket_versions (bracket_id, business_id, label, base_points, valid_from)
  SELECT NEW.id, NEW.business_id, NEW.label, NEW.base_points, CASE WHEN TG_OP = 'UPDATE' THEN NEW.updated_at END
  WHERE NEW.deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER keep_version AFTER INSERT OR UPDATE ON brackets
  FOR EACH ROW EXECUTE FUNCTION keep_bracket_version();

CREATE TABLE campaigns (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  boost_percent integer NOT NULL CHECK (boost_percent BETWEEN 110 AND 500),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  branch_ids uuid[] NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX campaigns_by_business ON campaigns (business_id, ends_at);

CREATE TABLE campaign_versions (
  seq bigint GENERATED ALWAYS AS IDENTITY,
  campaign_id uuid NOT NULL REFERENCES campaigns,
  business_id uuid NOT NULL,
  boost_percent integer NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  branch_ids uuid[] NOT NULL,
  valid_from timestamptz,
  valid_until timestamptz,
  PRIMARY KEY (campaign_id, seq)
);
CREATE INDEX campaign_versions_by_business ON campaign_versions (business_id, ends_at);

CREATE FUNCTION keep_campaign_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE campaign_versions SET valid_until = NEW.updated_at WHERE campaign_id = NEW.id AND valid_until IS NULL;
  INSERT INTO campaign_versions (campaign_id, business_id, boost_percent, starts_at, ends_at, branch_ids, valid_from)
  SELECT NEW.id, NEW.business_id, NEW.boost_percent, NEW.starts_at, NEW.ends_at, NEW.branch_ids,
    CASE WHEN TG_OP = 'UPDATE' THEN NEW.updated_at END
  WHERE NEW.deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER keep_version AFTER INSERT OR UPDATE ON campaigns
  FOR EACH ROW EXECUTE FUNCTION keep_campaign_version();
