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
  PRIMARY KEY (company_id, street_stem, street_key, postcode, number)
);

-- This stands in for a foreign key, whose checks would be a third of a load.
CREATE FUNCTION delete_points_of_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM address_points
  WHERE company_id = OLD.company_id AND file_id = OLD.id;

  RETURN NULL;
END
$$;

CREATE TRIGGER delete_points AFTER DELETE ON address_files
  FOR EACH ROW EXECUTE FUNCTION delete_points_of_file();

CREATE INDEX ON address_points (company_id, number);

-- The lowest lots are an even sample of any area, for drawing on a map.
CREATE INDEX ON address_points (company_id, lot, lat, lng);
