CREATE TABLE tickets (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  -- Support wrote last.
  is_answered boolean NOT NULL DEFAULT false,
  active_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON tickets (company_id, user_id, active_at, id);

CREATE TABLE ticket_replies (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  ticket_id uuid NOT NULL,
  from_support boolean NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, ticket_id) REFERENCES tickets (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON ticket_replies (company_id, ticket_id, created_at);

-- Each email to support has a link of its own, which opens that one ticket.
CREATE TABLE ticket_links (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  ticket_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, ticket_id) REFERENCES tickets (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON ticket_links (company_id, ticket_id);
