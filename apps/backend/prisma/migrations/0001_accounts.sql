-- No table has a default of now(): time comes from the server's one clock, which tests can move.

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE tier AS ENUM ('bronze', 'silver', 'gold', 'diamond');

-- Facts about the installation itself, such as which keys it was created with.
CREATE TABLE installation (
  name text PRIMARY KEY,
  value text NOT NULL
);

-- A column named *_cipher is encrypted, and is found through its keyed *_hash.
-- The tier is not stored: it follows from total_visits, which never falls.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  name_cipher text,
  email_cipher text,
  email_hash text COLLATE "C" UNIQUE,
  phone_cipher text,
  phone_hash text COLLATE "C" UNIQUE,
  push_token_cipher text,
  password_hash text,
  language text NOT NULL DEFAULT 'en',
  card_spending boolean NOT NULL DEFAULT false,
  total_visits integer NOT NULL DEFAULT 0 CHECK (total_visits >= 0),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CONSTRAINT users_named_until_deleted CHECK ((name_cipher IS NULL) = (deleted_at IS NOT NULL)),
  CONSTRAINT users_deleted_have_no_identity CHECK (
    deleted_at IS NULL
    OR num_nonnulls(email_cipher, email_hash, phone_cipher, phone_hash, push_token_cipher, password_hash) = 0
  )
) WITH (fillfactor = 80);

-- A replaced card stays, so that a scan made before it was replaced is still credited.
CREATE TABLE cards (
  qr_token_hash text COLLATE "C" PRIMARY KEY,
  short_code_hash text COLLATE "C" NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  qr_token_cipher text NOT NULL,
  short_code_cipher text NOT NULL,
  issued_at timestamptz NOT NULL,
  retired_at timestamptz
);
CREATE UNIQUE INDEX cards_one_in_use ON cards (user_id) WHERE retired_at IS NULL;
CREATE INDEX cards_by_user ON cards (user_id);

-- One sign-in on one device. Deleting the row ends its tokens.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE UNLOGGED TABLE rate_limits (
  key text COLLATE "C" PRIMARY KEY,
  attempts integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Where the socket.io adapter puts messages too large for NOTIFY. It relies on this layout and default.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
