export default `
create table credentials (
  user_id uuid primary key references users,
  password_hash text not null,
  authenticator_secret bytea not null,
  recovery_hashes text[] not null default '{}',
  spent_steps int[] not null default '{}',
  wrong_codes int not null default 0,
  lock_streak int not null default 0,
  locked_until timestamptz,
  must_reset boolean not null default false,
  is_demo boolean not null default false
);
create index on credentials (user_id) where is_demo;

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null,
  token_hash text not null,
  approval_key_hash text,
  created_at timestamptz not null
);
create index on devices (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_id uuid references devices on delete cascade,
  token_hash text not null unique,
  channel text not null,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (device_id);

create table challenges (
  id_hash text primary key,
  user_id uuid references users,
  details bytea not null,
  is_answered boolean not null default false,
  expires_at timestamptz not null
);
create index on challenges (user_id);

create table rate_limits (
  key text primary key,
  attempts int not null,
  resets_at timestamptz not null
);

create table kyc_records (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  is_current boolean not null default true,
  region text not null,
  status text not null default 'kyc_pending',
  legal_name text not null,
  dob date not null,
  nationality text not null,
  residential_country text not null,
  id_type text not null,
  id_number_hash text not null,
  id_last4 text not null,
  id_photo bytea not null,
  reviewed_by uuid references users,
  reason text,
  submitted_at timestamptz not null,
  reviewed_at timestamptz
);
create unique index on kyc_records (user_id) where is_current;
create index on kyc_records (user_id, seq);
create index on kyc_records (id_number_hash);
create index on kyc_records (seq) where status = 'kyc_pending' and is_current;

create view legal_names as select user_id, legal_name from kyc_records where is_current;

create table risk_answers (
  user_id uuid primary key references users,
  answers int[] not null
);

create table deletions (
  user_id uuid primary key references users,
  purge_on date not null
);

create table support_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  region text not null,
  subject text not null,
  message text not null,
  answer text,
  created_at timestamptz not null,
  answered_at timestamptz
);
create index on support_requests (user_id, seq);
create index on support_requests (seq) where answer is null;

create table queued_mail (
  seq bigint generated always as identity primary key,
  user_id uuid not null references users,
  content bytea not null,
  attempts int not null default 0
);

create table sandbox_mail (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  subject text not null,
  text text not null,
  sent_at timestamptz not null
);
`;
