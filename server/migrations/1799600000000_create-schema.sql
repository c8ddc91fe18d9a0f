-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  apple_subject text NOT NULL UNIQUE,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'trial', 'plus')),
  plan_expires_at timestamptz,
  reminder_hour smallint NOT NULL DEFAULT 9 CHECK (reminder_hour BETWEEN 0 AND 23),
  app_lock boolean NOT NULL DEFAULT false,
  -- max(records.sequence) and sum(files.size_bytes) of this user.
  -- Both change only under this row's lock.
  last_sequence bigint NOT NULL DEFAULT 0,
  file_bytes bigint NOT NULL DEFAULT 0 CHECK (file_bytes >= 0),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, token_hash)
);

CREATE INDEX sessions_last_used_at_index ON sessions (last_used_at);

-- Apple issues one refresh token per client id: the bundle id or the Services ID.
CREATE TABLE apple_refresh_tokens (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  refresh_token text NOT NULL,
  PRIMARY KEY (user_id, client_id)
);

CREATE TABLE account_keys (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  key_id uuid NOT NULL,
  wrapped_key text NOT NULL,
  kdf jsonb NOT NULL
);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  -- Epoch milliseconds, set by the phone.
  updated_at bigint NOT NULL,
  deleted boolean NOT NULL,
  -- Base64, as it travels: push and pull never decode it.
  ciphertext text NOT NULL,
  remote_keys uuid[] NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK (NOT deleted OR remote_keys = '{}')
);

-- Every row satisfies the predicate. It keeps the planner from choosing this index
-- for a lookup by id, which for a user absent from the statistics looks as cheap
-- as the primary key and reads all of that user's records.
CREATE UNIQUE INDEX records_sequence_index ON records (user_id, sequence)
  WHERE sequence > 0;

CREATE TABLE files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  remote_key uuid NOT NULL,
  size_bytes integer NOT NULL,
  -- Set on upload and whenever a record that refers to the file is replaced.
  -- The clean-up deletes the file, or resets this to null if it finds a reference.
  retention_started_at timestamptz DEFAULT now(),
  content bytea NOT NULL,
  PRIMARY KEY (user_id, remote_key)
);

CREATE INDEX files_retention_started_at_index ON files (retention_started_at)
  WHERE retention_started_at IS NOT NULL;

-- Ciphertext does not compress, so skip the attempt.
ALTER TABLE records ALTER COLUMN ciphertext SET STORAGE EXTERNAL;
ALTER TABLE files ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO sync_epoch DEFAULT VALUES;

-- Down Migration

DROP TABLE sync_epoch, files, records, account_keys, apple_refresh_tokens, sessions, users;
