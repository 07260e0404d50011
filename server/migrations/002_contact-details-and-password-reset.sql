ALTER TABLE users
  ADD phone text,
  ADD address text,
  ADD yard_name text,
  ADD yard_address text,
  ADD contacts jsonb NOT NULL DEFAULT '[]';

CREATE TABLE reset_codes (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- The recipient. The code is void if the account's e-mail is corrected afterwards.
  email text NOT NULL,
  code_hash text NOT NULL,
  attempt_count smallint NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- The columns that rate-limiter-flexible expects. The C collation lets a prefix search use the index.
CREATE TABLE rate_limits (
  key varchar(255) COLLATE "C" PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
