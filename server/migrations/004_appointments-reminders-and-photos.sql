CREATE TABLE appointments (
  owner_id uuid NOT NULL,
  id uuid NOT NULL,
  horse_id uuid NOT NULL,
  type text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  provider text,
  location text,
  notes text NOT NULL,
  reminder_on boolean NOT NULL,
  status text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id),
  CONSTRAINT horse_exists FOREIGN KEY (owner_id, horse_id) REFERENCES horses ON DELETE CASCADE
);
CREATE INDEX ON appointments (owner_id, starts_at, id);
CREATE INDEX ON appointments (owner_id, horse_id, starts_at, id);

CREATE TABLE recurring_reminders (
  owner_id uuid NOT NULL,
  id uuid NOT NULL,
  horse_id uuid NOT NULL,
  title text NOT NULL,
  first_at timestamptz(3) NOT NULL,
  first_at_local text,
  repeat text NOT NULL,
  interval_weeks smallint,
  end_date date,
  active boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id),
  CONSTRAINT horse_exists FOREIGN KEY (owner_id, horse_id) REFERENCES horses ON DELETE CASCADE
);

ALTER TABLE horses ADD photo_file_id uuid;

CREATE TABLE horse_photos (
  owner_id uuid NOT NULL,
  horse_id uuid NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (owner_id, horse_id),
  FOREIGN KEY (owner_id, horse_id) REFERENCES horses ON DELETE CASCADE
);
