-- A shift holds its latest position and no trail, and none once it has ended.
CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  driver_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  location_off boolean NOT NULL DEFAULT false,
  lat double precision,
  lng double precision,
  heading double precision,
  seen_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (ended_at IS NULL OR lat IS NULL),
  FOREIGN KEY (company_id, driver_id) REFERENCES members (company_id, id)
    ON DELETE CASCADE
);

CREATE UNIQUE INDEX shifts_one_open ON shifts (company_id, driver_id)
  WHERE ended_at IS NULL;
CREATE INDEX ON shifts (company_id, driver_id, ended_at);
