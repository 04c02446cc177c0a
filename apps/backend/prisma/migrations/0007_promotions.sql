CREATE TABLE promotions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  message text NOT NULL CHECK (char_length(message) <= 160),
  threshold_pct integer NOT NULL CHECK (threshold_pct BETWEEN 1 AND 99),
  sent_count integer NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX promotions_by_business ON promotions (business_id, sent_at);

CREATE TABLE mutes (
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  PRIMARY KEY (user_id, business_id)
);
