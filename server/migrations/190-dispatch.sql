-- A report's card is the message with the same id.
CREATE TABLE stop_reports (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  reason text NOT NULL,
  driver_id uuid NOT NULL,
  -- No foreign key: a route that loses all its stops is deleted.
  route_id uuid,
  job_id uuid,
  customer_id uuid,
  bins jsonb,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'claimed', 'resolved')),
  claimed_by uuid,
  resolved_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, driver_id) REFERENCES members (company_id, id),
  FOREIGN KEY (company_id, claimed_by) REFERENCES members (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON stop_reports (company_id, created_at, id);
CREATE INDEX ON stop_reports (company_id, created_at, id)
  WHERE status <> 'resolved';
CREATE INDEX ON stop_reports (company_id, driver_id);
CREATE INDEX ON stop_reports (company_id, claimed_by);
CREATE INDEX ON stop_reports (company_id, route_id);
CREATE INDEX ON stop_reports (company_id, job_id);
CREATE INDEX ON stop_reports (company_id, customer_id);
