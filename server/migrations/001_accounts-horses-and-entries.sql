CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL CONSTRAINT email_unique UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  onboarded_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  owner_id uuid NOT NULL CONSTRAINT owner_exists REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON auth_tokens (owner_id);

CREATE TABLE horses (
  owner_id uuid NOT NULL CONSTRAINT owner_exists REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- Sorts "élan" before "Fern" whatever the database's locale is.
  name text COLLATE "und-x-icu" NOT NULL,
  birth_year smallint,
  breed text,
  gender text NOT NULL,
  trainer text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON horses (owner_id, name, id);

CREATE TABLE health_records (
  owner_id uuid NOT NULL,
  id uuid NOT NULL,
  horse_id uuid NOT NULL,
  type text NOT NULL,
  date date NOT NULL,
  rating smallint NOT NULL,
  title text NOT NULL,
  notes text NOT NULL,
  follow_up_date date,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id),
  CONSTRAINT horse_exists FOREIGN KEY (owner_id, horse_id) REFERENCES horses ON DELETE CASCADE
);
CREATE INDEX ON health_records (owner_id, date, created_at, id);
CREATE INDEX ON health_records (owner_id, horse_id, date, created_at, id);

CREATE TABLE training_sessions (
  owner_id uuid NOT NULL,
  id uuid NOT NULL,
  horse_id uuid NOT NULL,
  type text NOT NULL,
  date date NOT NULL,
  duration_min smallint,
  rating smallint NOT NULL,
  notes text NOT NULL,
  -- `notes` after foldText() in domain/search.ts.
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id),
  CONSTRAINT horse_exists FOREIGN KEY (owner_id, horse_id) REFERENCES horses ON DELETE CASCADE
);
CREATE INDEX ON training_sessions (owner_id, date, created_at, id);
CREATE INDEX ON training_sessions (owner_id, horse_id, date, created_at, id);
CREATE INDEX ON training_sessions (owner_id, type, date, created_at, id);
