-- What the processor told us of a customer's card. Its number never gets here.
CREATE TABLE cards (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  customer_ref text NOT NULL,
  brand text,
  last4 text,
  exp_month integer,
  exp_year integer,
  warn_on date,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, customer_id),
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON cards (company_id, warn_on) WHERE warn_on IS NOT NULL;

-- A visit to the processor's card page. During enrollment it has no customer.
CREATE TABLE card_setups (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid,
  card jsonb,
  check_at timestamptz,
  used_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON card_setups (company_id, customer_id);
CREATE INDEX ON card_setups (company_id, check_at) WHERE check_at IS NOT NULL;

-- Where a subscription that is charged monthly has got to.
CREATE TABLE billing_cycles (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  subscription_id uuid NOT NULL,
  next_date date,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, subscription_id),
  FOREIGN KEY (company_id, subscription_id)
    REFERENCES subscriptions (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON billing_cycles (company_id, next_date);

-- A row and not a sequence, so that a rollback gives its numbers back.
CREATE TABLE invoice_counters (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  last_number integer NOT NULL
);

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  zone_id uuid,
  job_id uuid,
  kind text NOT NULL
    CHECK (kind IN ('visit', 'skip_fee', 'monthly', 'one_off', 'opening')),
  -- Names what is billed, so that nothing is billed twice.
  source_key text,
  number integer,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'open', 'paid', 'failed', 'refunded', 'void')),
  lines jsonb NOT NULL,
  service_date date,
  service_end_date date,
  issued_at timestamptz NOT NULL,
  due_date date NOT NULL,
  paid_date date,

  tax_percent double precision NOT NULL,
  tax_cents integer NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),

  -- Sums of this invoice's ledger entries. Paid includes gift and credit.
  gift_cents integer NOT NULL DEFAULT 0,
  credit_cents integer NOT NULL DEFAULT 0,
  paid_cents integer NOT NULL DEFAULT 0,
  refunded_cents integer NOT NULL DEFAULT 0,
  payment_ref text,

  -- When the card is next tried, for whatever cause, and whether a job has it.
  charge_at timestamptz,
  queued_at timestamptz,
  pending_attempt_id uuid,
  attempts integer NOT NULL DEFAULT 0,
  outages integer NOT NULL DEFAULT 0,

  -- The retries that follow a decline. None is left once retry_at is null.
  declined_at timestamptz,
  decline_reason text,
  retry_at timestamptz,

  job_reopened boolean NOT NULL DEFAULT false,
  withdrawn boolean NOT NULL DEFAULT false,
  issued_by text,
  voided_at timestamptz,
  voided_by text,
  void_reason text,
  created_at timestamptz NOT NULL,

  CHECK (paid_cents BETWEEN 0 AND amount_cents),
  CHECK (refunded_cents BETWEEN 0 AND paid_cents),
  UNIQUE (company_id, id),
  UNIQUE (company_id, number),
  UNIQUE (company_id, source_key),
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON invoices (company_id, issued_at, id) INCLUDE (customer_id);
CREATE INDEX ON invoices (company_id, status, issued_at, id);
CREATE INDEX ON invoices (company_id, customer_id, issued_at, id)
  INCLUDE (status, amount_cents, paid_cents);
CREATE INDEX ON invoices (company_id, charge_at) WHERE charge_at IS NOT NULL;
CREATE INDEX ON invoices (company_id, job_id) WHERE job_reopened;

-- A charge or refund, saved with its key before the processor hears of it.
CREATE TABLE payment_attempts (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('charge', 'refund')),
  key text NOT NULL CHECK (length(key) <= 20),
  cents integer NOT NULL CHECK (cents > 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'succeeded', 'declined', 'unavailable')),
  -- Counted before each call. A result with none is from before a restore.
  sends integer NOT NULL DEFAULT 0,
  check_at timestamptz,
  customer_ref text,
  payment_ref text,
  -- The ledger entry that a refund gives back.
  payment_id uuid,
  reason text,
  note text,
  actor_name text,
  request_key text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, invoice_id)
    REFERENCES invoices (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON payment_attempts (company_id, invoice_id);
CREATE INDEX ON payment_attempts (company_id, customer_id, kind, status);
CREATE INDEX ON payment_attempts (company_id, check_at)
  WHERE status = 'pending';

-- Each row moves money from one place to another. A balance is what has
-- arrived at its place, less what has left.
CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  invoice_id uuid,
  zone_id uuid,
  kind text NOT NULL
    CHECK (kind IN ('deposit', 'payment', 'refund', 'reversal')),
  source text NOT NULL,
  target text NOT NULL,
  cents integer NOT NULL CHECK (cents > 0),
  -- The invoice's tax that this collects, or gives back where it is negative.
  tax_cents integer NOT NULL,
  -- Granted credit is a discount, and gift money counts once it is spent.
  revenue_cents integer NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN source IN ('card', 'cash', 'check', 'gift') THEN cents
      WHEN source = 'gift_card' THEN 0
      WHEN target IN ('card', 'cash', 'check', 'gift') THEN -cents
      ELSE 0
    END - tax_cents
  ) STORED,
  date date NOT NULL,
  gift_card_id uuid,
  -- The payment that this gives back, or that this is the excess of.
  payment_id uuid,
  reference text,
  note text,
  actor_name text,
  key text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, invoice_id)
    REFERENCES invoices (company_id, id) ON DELETE CASCADE
);

CREATE UNIQUE INDEX ON ledger_entries (company_id, customer_id, key)
  WHERE key IS NOT NULL;
CREATE INDEX ON ledger_entries (company_id, customer_id, created_at, id);
CREATE INDEX ON ledger_entries (company_id, invoice_id);
CREATE INDEX ON ledger_entries (company_id, date, id)
  INCLUDE (revenue_cents, zone_id);
CREATE INDEX ON ledger_entries (company_id, customer_id)
  WHERE source IN ('gift', 'credit') OR target IN ('gift', 'credit');

-- The entries that change a customer's gift money or credit, with their sign.
CREATE VIEW balance_changes AS
  SELECT
    id, company_id, customer_id, gift_card_id, created_at,
    CASE WHEN 'gift' IN (source, target) THEN 'gift' ELSE 'credit' END
      AS balance,
    CASE WHEN target IN ('gift', 'credit') THEN cents ELSE -cents END AS cents
  FROM ledger_entries
  WHERE source IN ('gift', 'credit') OR target IN ('gift', 'credit');

CREATE FUNCTION refuse_ledger_edit() RETURNS trigger LANGUAGE plpgsql AS
  'BEGIN RAISE EXCEPTION ''Ledger entries are never edited''; END';

CREATE TRIGGER append_only BEFORE UPDATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_edit();

-- The ledger's revenue by day and zone, so that a year is thousands of rows
-- and not a million. A payment adds a row rather than updating one, so that
-- payments never wait for each other, and a sweep folds the rows together.
CREATE TABLE daily_revenue (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  date date NOT NULL,
  zone_id uuid,
  cents bigint NOT NULL,
  folded boolean NOT NULL DEFAULT false
);

CREATE INDEX ON daily_revenue (company_id, date);
CREATE INDEX ON daily_revenue (company_id, date) WHERE NOT folded;

-- The argument is 1 or -1. The join leaves out a company that is being deleted.
CREATE FUNCTION add_daily_revenue() RETURNS trigger LANGUAGE plpgsql AS
  'DECLARE sign integer := TG_ARGV[0];
  BEGIN
    INSERT INTO daily_revenue (company_id, date, zone_id, cents)
    SELECT company_id, date, zone_id, sign * sum(revenue_cents)
    FROM changed JOIN companies ON companies.id = company_id
    WHERE revenue_cents <> 0 GROUP BY company_id, date, zone_id;

    RETURN NULL;
  END';

CREATE TRIGGER counts_added AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_daily_revenue('1');
CREATE TRIGGER uncounts_deleted AFTER DELETE ON ledger_entries
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION add_daily_revenue('-1');

-- The invoices' sums, kept in the same way, by status and by the quarter of an
-- hour in which they were issued. Every time zone's days begin on a quarter.
CREATE TABLE invoice_totals (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  issued_at timestamptz NOT NULL,
  status text NOT NULL,
  count integer NOT NULL,
  amount_cents bigint NOT NULL,
  paid_cents bigint NOT NULL,
  folded boolean NOT NULL DEFAULT false
);

CREATE INDEX ON invoice_totals (company_id, status, issued_at);
CREATE INDEX ON invoice_totals (company_id) WHERE NOT folded;

CREATE FUNCTION add_invoice_totals() RETURNS trigger LANGUAGE plpgsql AS
  'DECLARE sign integer := TG_ARGV[0];
  BEGIN
    INSERT INTO invoice_totals
      (company_id, issued_at, status, count, amount_cents, paid_cents)
    SELECT company_id, date_bin(''15 min'', issued_at, ''epoch''), changed.status,
      sign * count(*), sign * sum(amount_cents), sign * sum(paid_cents)
    FROM changed JOIN companies ON companies.id = company_id GROUP BY 1, 2, 3;

    RETURN NULL;
  END';

CREATE TRIGGER counts_added AFTER INSERT ON invoices
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_invoice_totals('1');
CREATE TRIGGER counts_changed AFTER UPDATE ON invoices
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_invoice_totals('1');
CREATE TRIGGER uncounts_changed AFTER UPDATE ON invoices
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION add_invoice_totals('-1');
CREATE TRIGGER uncounts_deleted AFTER DELETE ON invoices
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION add_invoice_totals('-1');
