CREATE TYPE category AS ENUM (
  'cafe', 'restaurant', 'bakery', 'bar', 'grocery', 'beauty', 'fitness', 'fashion', 'books', 'health',
  'services', 'other'
);
CREATE TYPE plan_id AS ENUM ('starter', 'growth', 'multi');
CREATE TYPE plan_status AS ENUM ('trial', 'active', 'past_due', 'canceled');
CREATE TYPE staff_status AS ENUM ('invited', 'active', 'removed');

-- A deleted business or removed branch keeps its row, because customers' histories name it.
CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  category category NOT NULL,
  description text NOT NULL,
  plan_id plan_id NOT NULL,
  plan_status plan_status NOT NULL,
  -- The end of the trial, or when the plan lapsed. Null while it is paid.
  lapses_at timestamptz,
  stripe_customer_id text UNIQUE,
  stripe_subscription_id text,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CONSTRAINT businesses_lapse_unless_paid CHECK ((lapses_at IS NULL) = (plan_status = 'active'))
);
CREATE INDEX businesses_by_owner ON businesses (owner_id);

-- Lapses that have ended. A scan made during one stays refused when it syncs later.
CREATE TABLE past_lapses (
  business_id uuid NOT NULL REFERENCES businesses,
  lapsed_at timestamptz NOT NULL,
  restored_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, lapsed_at)
);

CREATE TABLE branches (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- Orders branches created together; the first one gives the business its time zone.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL,
  removed_at timestamptz
);
CREATE INDEX branches_by_business ON branches (business_id, seq);

CREATE TABLE staff_members (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  user_id uuid REFERENCES users,
  email_cipher text,
  email_hash text COLLATE "C",
  status staff_status NOT NULL,
  invite_code_hash text COLLATE "C" UNIQUE,
  invite_expires_at timestamptz,
  invited_at timestamptz NOT NULL,
  joined_at timestamptz,
  removed_at timestamptz,
  CONSTRAINT staff_active_have_joined CHECK (status <> 'active' OR num_nulls(user_id, joined_at) = 0)
);
CREATE INDEX staff_by_business ON staff_members (business_id);
CREATE UNIQUE INDEX staff_one_post ON staff_members (user_id, business_id) WHERE status = 'active';
CREATE UNIQUE INDEX staff_one_invitation ON staff_members (business_id, email_hash) WHERE status <> 'removed';

-- Who may work which counter right now, and since when. Every check of a counter role reads this.
CREATE VIEW branch_operators AS
  SELECT branch.id AS branch_id, business.id AS business_id, business.owner_id AS user_id,
    'owner' AS role, business.created_at AS since
  FROM branches branch
  JOIN businesses business ON business.id = branch.business_id
  WHERE branch.removed_at IS NULL AND business.deleted_at IS NULL
  UNION ALL
  SELECT branch.id, business.id, staff.user_id, 'staff', staff.joined_at
  FROM staff_members staff
  JOIN branches branch ON branch.id = staff.branch_id
  JOIN businesses business ON business.id = staff.business_id
  WHERE staff.status = 'active' AND staff.user_id <> business.owner_id
    AND branch.removed_at IS NULL AND business.deleted_at IS NULL;

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users,
  business_id uuid NOT NULL REFERENCES businesses,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, business_id)
);
CREATE INDEX favourites_by_business ON favourites (business_id, user_id);
