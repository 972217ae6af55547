-- Up Migration

-- The synced records. Keys and foreign keys include user_id, so nobody can overwrite or point at another person's row.
-- A deleted row may be blank, so each table's check requires its columns of living rows alone.

create table users (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  email text not null,
  created_at text not null,
  display_name text,
  units text not null,
  doc_lock boolean not null,
  primary key (user_id, id),
  check (id = user_id and deleted_at is null)
);
create index on users (user_id, synced_at);

create table trips (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  name text,
  start_date date,
  end_date date,
  cover_photo_id uuid,
  also_delete uuid[],
  primary key (user_id, id),
  check (deleted_at is not null or (name, start_date, end_date) is not null)
);
create index on trips (user_id, synced_at);

create table flights (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  date date,
  date_precision text,
  from_airport_id integer,
  to_airport_id integer,
  airline_id integer,
  airline_name text,
  flight_number text,
  dep_local text,
  arr_local text,
  seat text,
  seat_position text,
  cabin text,
  reason text,
  aircraft text,
  registration text,
  notes text,
  trip_id uuid,
  distance_km double precision,
  duration_min integer,
  primary key (user_id, id),
  foreign key (user_id, trip_id) references trips deferrable initially deferred,
  check (deleted_at is not null or (date, from_airport_id, to_airport_id, distance_km) is not null)
);
create index on flights (user_id, synced_at);
create index on flights (user_id, trip_id) where trip_id is not null;

create table stops (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  trip_id uuid,
  "order" double precision,
  city text,
  country text,
  lat double precision,
  lon double precision,
  arrive date,
  depart date,
  primary key (user_id, id),
  foreign key (user_id, trip_id) references trips deferrable initially deferred,
  check (deleted_at is not null or (trip_id, "order", city, lat, lon) is not null)
);
create index on stops (user_id, synced_at);
create index on stops (user_id, trip_id) where trip_id is not null;

create table attractions (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  stop_id uuid,
  "order" double precision,
  name text,
  place_id text,
  lat double precision,
  lon double precision,
  day date,
  note text,
  done boolean,
  primary key (user_id, id),
  foreign key (user_id, stop_id) references stops deferrable initially deferred,
  check (deleted_at is not null or (stop_id, "order", name, done) is not null)
);
create index on attractions (user_id, synced_at);
create index on attractions (user_id, stop_id) where stop_id is not null;

create table photos (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  trip_id uuid,
  file_id uuid,
  lat double precision,
  lon double precision,
  taken_at text,
  caption text,
  storage_path text,
  thumb_path text,
  upload_state text,
  primary key (user_id, id),
  foreign key (user_id, trip_id) references trips deferrable initially deferred,
  check (deleted_at is not null or (lat, lon) is not null)
);
create index on photos (user_id, synced_at);
create index on photos (user_id, trip_id) where trip_id is not null;

-- reference, notes and file_name hold sealed text, in base64.
create table documents (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  trip_id uuid,
  type text,
  title text,
  reference text,
  provider text,
  valid_from date,
  valid_to date,
  notes text,
  file_id uuid,
  file_name text,
  file_version integer,
  file_path text,
  file_mime text,
  primary key (user_id, id),
  foreign key (user_id, trip_id) references trips deferrable initially deferred,
  check (deleted_at is not null or (type, title) is not null)
);
create index on documents (user_id, synced_at);
create index on documents (user_id, trip_id) where trip_id is not null;

create table templates (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  name text,
  items jsonb,
  primary key (user_id, id),
  check (deleted_at is not null or (name, items) is not null)
);
create index on templates (user_id, synced_at);

create table checklists (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  trip_id uuid,
  name text,
  share_token text unique,
  share_enabled boolean,
  primary key (user_id, id),
  foreign key (user_id, trip_id) references trips deferrable initially deferred,
  check (deleted_at is not null or (name, share_enabled) is not null)
);
create index on checklists (user_id, synced_at);
create index on checklists (user_id, trip_id) where trip_id is not null;

create table items (
  user_id uuid not null references accounts on delete cascade,
  id uuid not null,
  updated_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  synced_at timestamptz(3) not null,
  checklist_id uuid,
  "order" double precision,
  text text,
  category text,
  checked boolean,
  updated_by text,
  primary key (user_id, id),
  foreign key (user_id, checklist_id) references checklists deferrable initially deferred,
  check (deleted_at is not null or (checklist_id, "order", text, checked) is not null)
);
create index on items (user_id, synced_at);
create index on items (user_id, checklist_id) where checklist_id is not null;

-- The files that photos and documents name. Anything else in the media folder is swept away.
create table files (
  path text primary key,
  user_id uuid not null references accounts on delete cascade,
  entity text not null,
  record_id uuid not null,
  mime text not null,
  bytes integer not null
);
create index on files (user_id, record_id) include (bytes);

-- Deleted accounts whose files have yet to be removed. No other folder is ever swept away whole.
create table folders_to_remove (user_id uuid primary key);
