CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Has a row once the production entry has run on this database.
CREATE TABLE production_use (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  first_started_at timestamptz NOT NULL DEFAULT now()
);

-- In the shape that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The sealed answer to each Idempotency-Key.
CREATE TABLE answers (
  key text PRIMARY KEY,
  fingerprint text NOT NULL,
  answer text,
  claimed_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON answers (claimed_at);
