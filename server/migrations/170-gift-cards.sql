CREATE TABLE gift_card_batches (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  count integer NOT NULL CHECK (count > 0),
  initial_cents integer NOT NULL CHECK (initial_cents > 0),
  starts_inactive boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);

CREATE INDEX ON gift_card_batches (company_id, created_at, id);

CREATE TABLE gift_cards (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  batch_id uuid,
  code text COLLATE "C" NOT NULL,
  kind text NOT NULL CHECK (kind IN ('digital', 'physical')),
  status text NOT NULL DEFAULT 'issued'
    CHECK (status IN ('issued', 'active', 'redeemed', 'void')),
  initial_cents integer NOT NULL CHECK (initial_cents > 0),
  -- Once the card is claimed, this follows the ledger.
  balance_cents integer NOT NULL
    CHECK (balance_cents BETWEEN 0 AND initial_cents),

  recipient_email text,
  recipient_name text,
  sender_name text,
  message text,

  issued_by text,
  -- Null while a printed card waits to be sold.
  activated_at timestamptz,
  activated_by text,
  customer_id uuid,
  claimed_at timestamptz,
  claimed_by text,
  voided_at timestamptz,
  voided_by text,
  void_reason text,
  created_at timestamptz NOT NULL,

  CHECK ((customer_id IS NOT NULL) = (status IN ('active', 'redeemed'))),
  UNIQUE (company_id, code),
  FOREIGN KEY (company_id, batch_id)
    REFERENCES gift_card_batches (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON gift_cards (company_id, created_at, id);
CREATE INDEX ON gift_cards (company_id, status, created_at, id);
CREATE INDEX ON gift_cards (company_id, batch_id) WHERE batch_id IS NOT NULL;
CREATE INDEX ON gift_cards (company_id, customer_id)
  WHERE customer_id IS NOT NULL;
