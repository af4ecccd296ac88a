-- The rewards are those on offer when the friend signed up.
CREATE TABLE referrals (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  referrer_id uuid NOT NULL,
  referee_id uuid NOT NULL CHECK (referee_id <> referrer_id),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'qualified', 'rewarded')),
  reward_cents integer NOT NULL CHECK (reward_cents >= 0),
  referee_reward_cents integer NOT NULL CHECK (referee_reward_cents >= 0),
  qualified_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, referee_id),
  FOREIGN KEY (company_id, referrer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, referee_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON referrals (company_id, created_at, id);
CREATE INDEX ON referrals (company_id, referrer_id, created_at, id);
