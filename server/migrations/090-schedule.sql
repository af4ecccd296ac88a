CREATE TABLE closures (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('late', 'dropped')),
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  -- Null closes every zone.
  zone_ids uuid[],
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);

-- Whoever is booked for a day after it was moved goes with the rest.
CREATE TABLE day_moves (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  date date NOT NULL,
  to_date date NOT NULL,
  zone_ids uuid[],
  created_at timestamptz NOT NULL
);

CREATE INDEX ON day_moves (company_id, date);

CREATE TABLE price_changes (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  plan_id uuid NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  extra_bin_cents integer NOT NULL CHECK (extra_bin_cents >= 0),
  date date NOT NULL,
  customer_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, plan_id) REFERENCES plans (company_id, id)
    ON DELETE CASCADE
);

CREATE TABLE subscriptions (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  plan_id uuid NOT NULL,
  plan_name text NOT NULL,
  frequency text NOT NULL,
  billing_mode text NOT NULL,
  bins_included integer NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  extra_bin_cents integer NOT NULL CHECK (extra_bin_cents >= 0),
  total_cents bigint NOT NULL,
  has_own_price boolean NOT NULL DEFAULT false,
  -- An announced price: {id, date, priceCents, extraBinCents}.
  coming_price jsonb,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'paused', 'past_due', 'cancelled')),
  -- Kept through a pause, so that resuming gives the right status.
  is_past_due boolean NOT NULL DEFAULT false,
  anchor_date date NOT NULL,
  -- Visits are counted from here. A new frequency starts a new count.
  counted_from date NOT NULL,
  -- After leaving monthly billing, visits before this day are already paid.
  prepaid_until date,
  next_visit date,
  awaits_first_visit boolean NOT NULL DEFAULT false,
  -- The day on which its visits next need planning.
  review_on date,
  go_live_date date,
  terms_wording text,
  paused_at timestamptz,
  paused_until date,
  pause_cause text CHECK (pause_cause IN ('customer', 'office', 'payment')),
  -- When it stood paused before, since churn asks who was active 30 days ago.
  past_pauses tstzmultirange NOT NULL DEFAULT '{}',
  cancelled_at timestamptz,
  cancel_reason text,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (company_id, plan_id) REFERENCES plans (company_id, id)
    ON DELETE CASCADE
);

CREATE UNIQUE INDEX subscriptions_one_live ON subscriptions (customer_id)
  WHERE status <> 'cancelled';
CREATE INDEX ON subscriptions (company_id, customer_id);
CREATE INDEX ON subscriptions (company_id, plan_id);
CREATE INDEX ON subscriptions (company_id, plan_id, customer_id)
  WHERE status <> 'cancelled';
CREATE INDEX ON subscriptions (company_id, customer_id)
  WHERE status IN ('active', 'past_due') AND frequency <> 'one_time';
CREATE INDEX ON subscriptions (company_id, status, id)
  INCLUDE (customer_id, plan_id, frequency);
CREATE INDEX ON subscriptions (company_id, customer_id)
  WHERE frequency = 'one_time';
CREATE INDEX ON subscriptions (company_id, review_on);
CREATE INDEX ON subscriptions (company_id, go_live_date)
  WHERE go_live_date IS NOT NULL;
CREATE INDEX ON subscriptions (company_id, cancelled_at)
  WHERE cancelled_at IS NOT NULL;
CREATE INDEX ON subscriptions (company_id, paused_until)
  WHERE paused_until IS NOT NULL;
CREATE INDEX ON subscriptions (company_id, (coming_price ->> 'date'))
  WHERE coming_price IS NOT NULL;

CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  subscription_id uuid NOT NULL,
  zone_id uuid,
  date date NOT NULL,
  -- A regular visit's place in its subscription's count. It never changes.
  made_for date,
  moved_from date,
  -- A person chose the date, so it no longer follows the zone's weekday.
  dated_by_hand boolean NOT NULL DEFAULT false,
  -- The closure that made it a day late.
  closure_id uuid,
  kind text NOT NULL DEFAULT 'regular'
    CHECK (kind IN ('regular', 'extra', 'reclean')),
  is_first boolean NOT NULL DEFAULT false,
  route_id uuid,
  sequence integer,
  placed_by_hand boolean NOT NULL DEFAULT false,
  driver_id uuid,
  past_driver_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'scheduled' CHECK (
    status IN ('scheduled', 'in_progress', 'done', 'skipped', 'cancelled')
  ),
  cancel_cause text,
  skip_reason text,
  skip_note text,
  skip_fee_cents integer NOT NULL DEFAULT 0,
  photo_paths text[] NOT NULL DEFAULT '{}',
  before_photo_paths text[] NOT NULL DEFAULT '{}',
  started_at timestamptz,
  completed_at timestamptz,
  -- The member who completed or skipped it.
  completed_by uuid,
  edited_at timestamptz,
  reopened_at timestamptz,
  reminded_for date,
  bin_count integer NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents >= 0),
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, subscription_id, made_for),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (company_id, subscription_id)
    REFERENCES subscriptions (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON jobs (company_id, date, id);
-- So that a list of coming visits never walks through the past, or the reverse.
CREATE INDEX ON jobs (company_id, date, id)
  WHERE status IN ('scheduled', 'in_progress', 'cancelled');
CREATE INDEX ON jobs (company_id, date, id)
  WHERE status IN ('done', 'skipped', 'cancelled');
CREATE INDEX ON jobs (company_id, date, zone_id, status);
CREATE INDEX ON jobs (company_id, customer_id, date, id) INCLUDE (status);
CREATE INDEX ON jobs (company_id, status, date, id)
  INCLUDE (zone_id, bin_count, driver_id, completed_by, completed_at, skip_reason);
CREATE INDEX ON jobs (route_id, sequence, id) INCLUDE (company_id, customer_id)
  WHERE route_id IS NOT NULL;
CREATE INDEX ON jobs (driver_id, date, id) WHERE driver_id IS NOT NULL;
