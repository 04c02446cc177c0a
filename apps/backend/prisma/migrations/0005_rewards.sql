CREATE TYPE redemption_status AS ENUM ('pending', 'confirmed', 'expired', 'canceled');

CREATE TABLE rewards (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  terms text NOT NULL DEFAULT '',
  icon text NOT NULL DEFAULT 'gift',
  cost_points integer NOT NULL CHECK (cost_points BETWEEN 1 AND 10000000),
  min_tier tier NOT NULL DEFAULT 'bronze',
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);
CREATE INDEX rewards_by_business ON rewards (business_id, cost_points);

-- The one namespace of a business's redemption and claim codes. A code is never issued twice, so an old
-- one always gets its own explanation at the counter.
CREATE TABLE counter_codes (
  business_id uuid NOT NULL REFERENCES businesses,
  code text COLLATE "C" NOT NULL,
  PRIMARY KEY (business_id, code)
);

-- A pending row sets its cost aside until expires_at, whether or not anything has marked it expired.
CREATE TABLE redemptions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- Not a foreign key: title and cost are frozen here, and outlive the reward.
  reward_id uuid NOT NULL,
  code text COLLATE "C" NOT NULL,
  title text NOT NULL,
  cost_points integer NOT NULL CHECK (cost_points > 0),
  status redemption_status NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  settled_at timestamptz,
  confirmed_branch_id uuid REFERENCES branches,
  confirmation_id uuid,
  UNIQUE (business_id, code),
  FOREIGN KEY (business_id, code) REFERENCES counter_codes
);
CREATE INDEX redemptions_open ON redemptions (user_id, business_id, expires_at) WHERE status = 'pending';
CREATE INDEX redemptions_by_user ON redemptions (user_id, created_at, id);
CREATE INDEX redemptions_by_reward ON redemptions (reward_id) WHERE status = 'confirmed';
