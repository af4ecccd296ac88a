CREATE TABLE plans (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  frequency text NOT NULL,
  billing_mode text NOT NULL DEFAULT 'per_visit'
    CHECK (billing_mode IN ('per_visit', 'monthly')),
  bins_included integer NOT NULL DEFAULT 1,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  extra_bin_cents integer NOT NULL DEFAULT 0 CHECK (extra_bin_cents >= 0),
  sold_online boolean NOT NULL DEFAULT true,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);

CREATE TABLE zones (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  postcodes text[] NOT NULL,
  service_weekday integer NOT NULL CHECK (service_weekday BETWEEN 0 AND 6),
  daily_capacity integer,
  usual_driver_id uuid,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, usual_driver_id) REFERENCES members (company_id, id)
);
