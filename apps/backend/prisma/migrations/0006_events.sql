CREATE TYPE claim_status AS ENUM ('claimed', 'fulfilled', 'expired');

-- Status is not stored: it follows from the clock and the slots on every read.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  title text NOT NULL,
  reward_id uuid REFERENCES rewards ON DELETE SET NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at),
  slot_cap integer CHECK (slot_cap > 0),
  slots_claimed integer NOT NULL DEFAULT 0,
  announced_at timestamptz,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CONSTRAINT events_slots_within_cap CHECK (slots_claimed >= 0 AND slots_claimed <= slot_cap)
);
CREATE INDEX events_by_business ON events (business_id, ends_at);
CREATE INDEX events_to_announce ON events (starts_at) WHERE announced_at IS NULL AND deleted_at IS NULL;

CREATE TABLE event_claims (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  business_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  code text COLLATE "C" NOT NULL,
  status claim_status NOT NULL,
  created_at timestamptz NOT NULL,
  fulfilled_at timestamptz,
  fulfilled_branch_id uuid REFERENCES branches,
  confirmation_id uuid,
  UNIQUE (event_id, user_id),
  UNIQUE (business_id, code),
  FOREIGN KEY (business_id, code) REFERENCES counter_codes
);
CREATE INDEX event_claims_by_user ON event_claims (user_id, created_at);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- No foreign keys: those rows are never deleted, and checking them for a crowd would lock out its awards.
  user_id uuid NOT NULL,
  business_id uuid NOT NULL,
  type text NOT NULL,
  -- The event, promotion or redemption that it tells of.
  source_id uuid NOT NULL,
  -- That source's own words: a title or a message.
  subject text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (source_id, type, user_id)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
