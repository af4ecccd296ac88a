-- The checklist is worked out from other records. This holds the rest: every
-- new customer has a row, and any other gets one when it is first needed.
CREATE TABLE onboardings (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  -- Null for imported customers, who stay out of the queue.
  started_on date,
  missed_on date,
  completed_at timestamptz,
  -- The latest welcome or, for an imported customer, notice of the move.
  welcome_id uuid,
  waivers jsonb NOT NULL DEFAULT '{}',
  note jsonb,
  snoozed_until date,
  -- The last day looked at for a reminder. Null once reminders are over.
  checked_on date,
  reminded_on date,
  rating integer CHECK (rating BETWEEN 1 AND 5),
  rating_comment text,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, customer_id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id)
    ON DELETE CASCADE
);

CREATE INDEX ON onboardings (company_id, completed_at, id)
  WHERE started_on IS NOT NULL;
CREATE INDEX ON onboardings (company_id, started_on);
CREATE INDEX ON onboardings (company_id, checked_on)
  WHERE checked_on IS NOT NULL;
