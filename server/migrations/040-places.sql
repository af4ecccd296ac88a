CREATE TABLE address_files (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  points_by_postcode jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id)
);

-- One row for each building. Keys compare as bytes, which loads far faster.
CREATE TABLE address_points (
  company_id uuid NOT NULL,
  file_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  lot real NOT NULL DEFAULT random(),
  street_stem text COLLATE "C" NOT NULL,
  street_key text COLLATE "C" NOT NULL,
  postcode text COLLATE "C" NOT NULL,
  number text COLLATE "C" NOT NULL,
  street text NOT NULL,
  PRIMARY KEY (company_id, street_stem, street_key, postcode, number),
  FOREIGN KEY (company_id, file_id)
    REFERENCES address_files (company_id, id) ON DELETE CASCADE
);

CREATE INDEX ON address_points (company_id, number);

-- The lowest lots are an even sample of any area, for drawing on a map.
CREATE INDEX ON address_points (company_id, lot, lat, lng);
