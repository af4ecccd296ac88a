CREATE TABLE customer_imports (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  file_name text NOT NULL,
  go_live_date date NOT NULL,
  created integer NOT NULL,
  updated integer NOT NULL,
  unchanged integer NOT NULL,
  left_out integer NOT NULL,
  undone_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);

CREATE INDEX ON customer_imports (company_id, created_at, id);

-- What one import did to one customer.
CREATE TABLE imported_customers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  import_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  is_new boolean NOT NULL,
  -- It also gave them a plan, a balance, a card or consent.
  opened_account boolean NOT NULL,
  -- What the file said, so that the next one changes only what it says anew.
  said jsonb NOT NULL,
  -- The details that it replaced, for undoing it.
  replaced jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, import_id, customer_id),
  FOREIGN KEY (company_id, import_id)
    REFERENCES customer_imports (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON imported_customers (company_id, customer_id, created_at);
