CREATE TABLE campaigns (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('drip', 'postcard')),
  trigger text NOT NULL
    CHECK (trigger IN ('enrolled', 'cancelled', 'waitlist', 'manual')),
  -- In day order.
  steps jsonb NOT NULL,
  audience_filter jsonb NOT NULL,
  design jsonb,
  status text NOT NULL CHECK (status IN ('draft', 'active', 'stopped')),
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);

CREATE INDEX ON campaigns (company_id, created_at, id);

CREATE TABLE campaign_runs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  campaign_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('running', 'finished', 'stopped')),
  started_at timestamptz NOT NULL,
  -- The steps that are behind this customer. The next two follow from it.
  passed_step_ids uuid[] NOT NULL DEFAULT '{}',
  step_index integer NOT NULL DEFAULT 0,
  next_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, campaign_id, customer_id),
  FOREIGN KEY (company_id, campaign_id)
    REFERENCES campaigns (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON campaign_runs (company_id, customer_id);
CREATE INDEX ON campaign_runs (company_id, campaign_id, next_at)
  WHERE status = 'running';

CREATE TABLE postcard_batches (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  campaign_id uuid NOT NULL,
  number integer NOT NULL,
  audience text NOT NULL,
  metres integer,
  card_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, campaign_id)
    REFERENCES campaigns (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON postcard_batches (company_id, campaign_id, number);

-- Kept as they were, so that labels printed later match the cards.
CREATE TABLE postcard_recipients (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  batch_id uuid NOT NULL,
  position integer NOT NULL,
  -- A neighbor has neither of these two.
  customer_id uuid,
  name text,
  street_line text NOT NULL,
  town_line text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, batch_id, position),
  FOREIGN KEY (company_id, batch_id)
    REFERENCES postcard_batches (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON postcard_recipients (company_id, customer_id);

CREATE INDEX customers_by_postcard_source ON customers (company_id, source)
  WHERE source IS NOT NULL;
