CREATE TABLE customers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  name text NOT NULL,
  -- What a search reads comes early, since a row is unpacked from its start.
  status text NOT NULL
    CHECK (status IN ('lead', 'waitlist', 'active', 'paused', 'cancelled')),
  status_changed_at timestamptz NOT NULL,
  erased_at timestamptz,
  -- These two are in lower case, without accents.
  sort_name text COLLATE "C" NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  email text,
  phone text,
  address text NOT NULL,
  street_line text NOT NULL,
  unit text,
  city text,
  state text,
  postcode text NOT NULL,
  -- The same for every spelling of one home.
  address_key text COLLATE "C" NOT NULL,
  lat double precision,
  lng double precision,
  pin_source text,
  zone_id uuid,
  bins jsonb NOT NULL,
  tags text[] NOT NULL,
  notes text NOT NULL,
  referral_code text COLLATE "C" NOT NULL,
  referred_by uuid,
  placement text CHECK (placement IN ('curb', 'driveway', 'side', 'alley')),
  placement_note text,
  placement_photo_path text,
  gate_code text,
  has_dog boolean NOT NULL,
  tax_exempt boolean NOT NULL,
  origin text NOT NULL CHECK (origin IN ('online', 'phone', 'office', 'import')),
  source text,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, user_id),
  UNIQUE (company_id, referral_code),
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id),
  FOREIGN KEY (company_id, zone_id) REFERENCES zones (company_id, id),
  FOREIGN KEY (company_id, referred_by) REFERENCES customers (company_id, id)
);

-- It holds what the list filters by, so a walk in name order skips the table.
CREATE INDEX ON customers (company_id, sort_name, id) INCLUDE (
  status, status_changed_at, origin, zone_id, pin_source, referred_by, erased_at,
  created_at
);
CREATE INDEX ON customers (company_id, created_at, id);
CREATE INDEX ON customers (company_id, status, zone_id)
  INCLUDE (id, postcode) WHERE erased_at IS NULL;
CREATE INDEX ON customers (company_id, id) INCLUDE (status, erased_at)
  WHERE status <> 'active';
CREATE INDEX ON customers (company_id, zone_id);
CREATE INDEX ON customers (company_id, postcode);
CREATE INDEX ON customers (company_id, address_key);
CREATE INDEX ON customers (company_id, email);
CREATE INDEX ON customers (company_id, phone);
CREATE INDEX ON customers (company_id, referred_by) WHERE referred_by IS NOT NULL;
CREATE INDEX ON customers (company_id, name, id) INCLUDE (status, erased_at)
  WHERE pin_source IS NULL
  OR pin_source NOT IN ('manual', 'address_point', 'driver_gps', 'customer_gps');
CREATE INDEX ON customers (company_id, sort_name, id)
  WHERE origin = 'import' AND status IN ('active', 'paused');
CREATE INDEX ON customers (company_id, postcode)
  INCLUDE (city, state, zone_id, user_id)
  WHERE status = 'waitlist' AND erased_at IS NULL;
CREATE INDEX ON customers USING gin (tags);
CREATE INDEX ON customers
  USING gin (search_text gin_trgm_ops, email gin_trgm_ops, phone gin_trgm_ops);

-- How many customers each status and zone has, in all (the tag '') and by tag.
-- A change adds rows rather than updating one, so that changes never wait for
-- each other, and a sweep folds the rows together.
CREATE TABLE customer_counts (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  tag text NOT NULL,
  status text NOT NULL,
  zone_id uuid,
  count integer NOT NULL,
  folded boolean NOT NULL DEFAULT false
);

CREATE INDEX ON customer_counts (company_id, tag);
CREATE INDEX ON customer_counts (company_id) WHERE NOT folded;

-- The argument is 1 or -1. The join leaves out a company that is being deleted.
CREATE FUNCTION add_customer_counts() RETURNS trigger LANGUAGE plpgsql AS
  'DECLARE sign integer := TG_ARGV[0];
  BEGIN
    INSERT INTO customer_counts (company_id, tag, status, zone_id, count)
    SELECT company_id, tag, status, zone_id, sign * count(*)
    FROM changed JOIN companies ON companies.id = company_id,
      LATERAL (SELECT unnest(tags) UNION SELECT '''') AS counted (tag)
    WHERE erased_at IS NULL GROUP BY 1, 2, 3, 4;

    RETURN NULL;
  END';

CREATE TRIGGER counts_added AFTER INSERT ON customers
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_customer_counts('1');
CREATE TRIGGER counts_changed AFTER UPDATE ON customers
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_customer_counts('1');
CREATE TRIGGER uncounts_changed AFTER UPDATE ON customers
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION add_customer_counts('-1');
CREATE TRIGGER uncounts_deleted AFTER DELETE ON customers
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION add_customer_counts('-1');

-- The timeline. `text` is the English template, translated when it is read.
CREATE TABLE customer_activity (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  job_id uuid,
  text text NOT NULL,
  details jsonb NOT NULL,
  actor_name text,
  actor_role text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, customer_id)
    REFERENCES customers (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON customer_activity (company_id, customer_id, created_at, id);
