CREATE TABLE photos (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  path text NOT NULL UNIQUE,
  uploader_id uuid,
  -- Whether it has ever been put on a record.
  attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, uploader_id) REFERENCES logins (company_id, id)
);

CREATE INDEX ON photos (company_id, created_at) WHERE NOT attached;
