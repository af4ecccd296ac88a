-- One for each visit to the sign-up form, finished or not.
CREATE TABLE signups (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  source text,
  -- The furthest page reached, from 0 (address) to 4 (done).
  step integer NOT NULL CHECK (step BETWEEN 0 AND 4),
  is_waitlisted boolean NOT NULL DEFAULT false,
  customer_id uuid,
  -- What was typed, kept until it is finished or has become a lead.
  form jsonb,
  follow_up_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON signups (company_id, created_at)
  INCLUDE (source, step, is_waitlisted);
CREATE INDEX ON signups (company_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON signups (company_id, follow_up_at) WHERE follow_up_at IS NOT NULL;

CREATE INDEX notices_inviting_the_waitlist ON notices (company_id, user_id)
  WHERE kind = 'signup_invitation';
