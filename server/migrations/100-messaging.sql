-- A thread's members are everyone in one of its roles, and its named users.
CREATE TABLE threads (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('customer', 'team')),
  type text NOT NULL CHECK (type IN
    ('everyone', 'office', 'drivers', 'route', 'group', 'direct', 'customer')),
  -- Names a team thread of which there may be only one.
  key text,
  name text,
  customer_id uuid,
  roles text[] NOT NULL DEFAULT '{}',
  user_ids uuid[] NOT NULL DEFAULT '{}',
  creator_id uuid,
  -- Both are raised under this row's lock, so they commit in order. The first
  -- counts messages, and the second also counts every change to one.
  last_seq integer NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 0,
  -- What the list shows and sorts by. Automatic and bulk messages to customers
  -- leave them alone, or they would bury the inbox.
  preview_seq integer,
  active_at timestamptz NOT NULL,
  -- While a job to ring bells is waiting, it also serves later messages.
  alerts_queued boolean NOT NULL DEFAULT false,
  -- The office reads and answers a customer as one.
  inbound_seq integer NOT NULL DEFAULT 0,
  office_read_seq integer NOT NULL DEFAULT 0,
  needs_reply boolean NOT NULL DEFAULT false,
  -- When to email the customer what they have not read, and how far that got.
  email_at timestamptz,
  emailed_seq integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, customer_id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
    ON DELETE CASCADE,
  CHECK ((kind = 'customer') = (customer_id IS NOT NULL))
) WITH (fillfactor = 80);

CREATE UNIQUE INDEX ON threads (company_id, key) WHERE key IS NOT NULL;
CREATE INDEX ON threads (company_id, kind, active_at, id);
CREATE INDEX ON threads (company_id, kind, active_at, id)
  WHERE preview_seq IS NOT NULL;
CREATE INDEX ON threads (company_id, kind, active_at, id) WHERE needs_reply;
CREATE INDEX ON threads (company_id, kind, active_at, id)
  WHERE inbound_seq > office_read_seq;
CREATE INDEX ON threads (company_id, email_at) WHERE email_at IS NOT NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  thread_id uuid NOT NULL,
  seq integer NOT NULL,
  revision integer NOT NULL,
  kind text NOT NULL CHECK (kind IN
    ('text', 'announcement', 'note', 'notice', 'report', 'event')),
  sender_id uuid,
  text text NOT NULL DEFAULT '',
  -- In lower case without accents. Null for what no person wrote.
  search_text text,
  photo_path text,
  channel text NOT NULL DEFAULT 'app' CHECK (channel IN ('app', 'sms')),
  delivery_ids uuid[] NOT NULL DEFAULT '{}',
  reply_to_id uuid,
  mention_ids uuid[] NOT NULL DEFAULT '{}',
  reactions jsonb NOT NULL DEFAULT '{}',
  awaiting_ids uuid[] NOT NULL DEFAULT '{}',
  acknowledged_ids uuid[] NOT NULL DEFAULT '{}',
  details jsonb,
  pinned_at timestamptz,
  edited_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, thread_id, seq),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads (company_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (company_id, sender_id) REFERENCES logins (company_id, id)
);

CREATE INDEX ON messages (thread_id, revision);
CREATE INDEX ON messages (company_id, sender_id) WHERE sender_id IS NOT NULL;
CREATE INDEX ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;
CREATE INDEX ON messages (thread_id, seq) WHERE mention_ids <> '{}';
CREATE INDEX ON messages (thread_id, seq) WHERE pinned_at IS NOT NULL;
CREATE INDEX ON messages (company_id, created_at) WHERE awaiting_ids <> '{}';
CREATE INDEX ON messages (company_id, created_at, id)
  WHERE search_text IS NOT NULL;
CREATE INDEX ON messages USING gin (search_text gin_trgm_ops)
  WHERE search_text IS NOT NULL;

CREATE TABLE thread_readers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  thread_id uuid NOT NULL,
  user_id uuid NOT NULL,
  read_seq integer NOT NULL DEFAULT 0,
  muted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, thread_id, user_id),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads (company_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON thread_readers (company_id, user_id);

CREATE TABLE saved_replies (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  title text NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON saved_replies (company_id, title, id);
