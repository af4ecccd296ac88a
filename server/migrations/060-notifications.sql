-- What the bell lists: automatic messages, which have a customer, and alerts.
CREATE TABLE notices (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  customer_id uuid,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text,
  photo_paths text[] NOT NULL DEFAULT '{}',
  key text,
  topic text,
  -- The customers whom an alert names, so that it is erased with them.
  about uuid[],
  read_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON notices (company_id, user_id, created_at, id);
CREATE INDEX ON notices (company_id, user_id, topic) WHERE read_at IS NULL;
CREATE INDEX ON notices (company_id, created_at) WHERE customer_id IS NULL;
CREATE UNIQUE INDEX ON notices (user_id, kind, key) WHERE key IS NOT NULL;

-- One email or text. It stays queued until a channel accepts or refuses it.
CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid,
  customer_id uuid,
  notice_id uuid,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  lane text NOT NULL,
  recipient text,
  subject text,
  body text,
  extras jsonb,
  sealed text,
  marketing boolean NOT NULL DEFAULT false,
  keeps_hours boolean NOT NULL DEFAULT false,
  key text,
  ref text,
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'sent', 'failed', 'skipped')),
  reason text,
  attempts integer NOT NULL DEFAULT 0,
  next_try_at timestamptz,
  expires_at timestamptz,
  -- Handed to its channel, with no answer recorded.
  in_flight boolean NOT NULL DEFAULT false,
  settled_at timestamptz,
  dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (company_id, notice_id) REFERENCES notices (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON deliveries (company_id, lane, marketing, next_try_at, id)
  WHERE status = 'queued';
CREATE INDEX ON deliveries (company_id, created_at, id)
  WHERE status = 'failed' AND NOT dismissed;
CREATE INDEX ON deliveries (company_id, user_id);
CREATE INDEX ON deliveries (company_id, notice_id) WHERE notice_id IS NOT NULL;
CREATE INDEX ON deliveries (company_id, ref, status) WHERE ref IS NOT NULL;
CREATE UNIQUE INDEX ON deliveries (user_id, channel, key) WHERE key IS NOT NULL;

-- Appended, never edited. A record with no user holds for everyone who has,
-- or will have, that phone number or email address.
CREATE TABLE consents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  address text NOT NULL,
  granted boolean NOT NULL,
  source text NOT NULL,
  wording text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON consents (company_id, address, seq);
CREATE INDEX ON consents (company_id, user_id);
