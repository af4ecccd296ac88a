CREATE TABLE routes (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  date date NOT NULL,
  driver_id uuid NOT NULL,
  truck_name text NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'published', 'in_progress', 'done')),
  distance_m bigint NOT NULL DEFAULT 0,
  duration_s integer NOT NULL DEFAULT 0,
  needs_reoptimize boolean NOT NULL DEFAULT false,
  ordered_by text CHECK (ordered_by IN ('optimizer', 'hand')),
  published_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, driver_id, date),
  FOREIGN KEY (company_id, driver_id) REFERENCES members (company_id, id)
);

CREATE INDEX routes_by_date ON routes (company_id, date, id);

ALTER TABLE jobs
  ADD FOREIGN KEY (company_id, route_id) REFERENCES routes (company_id, id);

-- A day that the office or the evening run has planned. Where the office chose
-- who drives, driver_ids keeps the choice.
CREATE TABLE planned_days (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  date date NOT NULL,
  driver_ids uuid[],
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, date)
);
