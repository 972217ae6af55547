-- Up Migration

create table accounts (
  id uuid primary key,
  email text not null unique,
  -- The account's own key, sealed by the master key that master_key_id names.
  data_key bytea not null,
  master_key_id text not null,
  -- The sync counter: the synced_at of this account's latest write. Every write locks this row first.
  clock timestamptz(3) not null default 'epoch'
);

create table identities (
  provider text not null,
  subject text not null,
  user_id uuid not null references accounts on delete cascade,
  primary key (provider, subject)
);
create index on identities (user_id);

create table sign_in_codes (
  id uuid primary key,
  email text not null,
  code_hash bytea not null,
  guesses integer not null default 0,
  sent_at timestamptz not null default now(),
  expires_at timestamptz not null
);
create index on sign_in_codes (email);

create table nonces (
  hash bytea primary key,
  expires_at timestamptz not null
);

create table used_id_tokens (
  hash bytea primary key,
  expires_at timestamptz not null
);

-- Counts for the limits. Keys are keyed hashes, so no address is kept here.
create table counters (
  key bytea primary key,
  count integer not null,
  expires_at timestamptz not null
);

-- One row for each signed-in device. generation counts its refreshes.
create table sessions (
  id uuid primary key,
  user_id uuid not null references accounts on delete cascade,
  generation integer not null default 0,
  signed_in_at timestamptz not null default now(),
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null,
  expires_at timestamptz not null
);
create index on refresh_tokens (session_id);

create table access_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);

-- Names this history of the data. A restore changes it, and devices then send their rows again.
create table epoch (
  only_row boolean primary key default true check (only_row),
  id uuid not null default gen_random_uuid()
);
insert into epoch default values;
