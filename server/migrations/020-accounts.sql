CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  slug text NOT NULL UNIQUE,
  time_zone text NOT NULL,
  currency text NOT NULL DEFAULT 'USD',
  owner_id uuid,
  email text,
  phone text,
  postal_address text,
  logo_path text,
  depot jsonb,
  created_at timestamptz NOT NULL
);

CREATE TABLE company_settings (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  area text NOT NULL,
  choices jsonb NOT NULL,
  PRIMARY KEY (company_id, area)
);

CREATE TABLE logins (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'staff', 'driver', 'customer')),
  name text NOT NULL,
  email text,
  password_hash text,
  language text NOT NULL DEFAULT 'en',
  customer_id uuid UNIQUE,
  -- Tells apart the logins of one person with several homes.
  label text,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  CHECK ((role = 'customer') = (customer_id IS NOT NULL))
);

CREATE INDEX ON logins (email);
CREATE UNIQUE INDEX ON logins (company_id, email)
  WHERE active AND role <> 'customer';

CREATE TABLE members (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('owner', 'staff', 'driver')),
  name text NOT NULL,
  email text NOT NULL,
  phone text,
  truck_name text,
  shift_started_at timestamptz,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
);

-- A signed-in browser or phone, with its rotating refresh token.
CREATE TABLE devices (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  user_agent text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  previous_hash text UNIQUE,
  generation integer NOT NULL DEFAULT 0,
  used_generation integer NOT NULL DEFAULT 0,
  last_seen_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
);

CREATE INDEX ON devices (company_id, user_id);

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('staff', 'driver')),
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, email)
);

-- A code proves an email address, which may have logins at several companies.
CREATE TABLE emailed_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON emailed_codes (email);

CREATE TABLE sign_in_links (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  next text NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES logins (company_id, id)
);

CREATE INDEX ON sign_in_links (company_id, user_id);
CREATE INDEX ON sign_in_links (company_id, expires_at);
