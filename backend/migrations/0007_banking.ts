export default `
create table statement_layouts (
  id uuid primary key default gen_random_uuid(),
  signature text not null unique,
  name text not null,
  mapping jsonb not null,
  created_at timestamptz not null
);

create table statements (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  file_name text not null,
  format text not null,
  region text not null,
  status text not null,
  first_day date not null,
  last_day date not null,
  line_count int not null,
  done_count int not null default 0,
  known_count int not null,
  unbooked_count int not null,
  foreign_count int not null,
  totals jsonb not null,
  created_at timestamptz not null
);

-- A file's entries between its preview and its import, which takes one part at a time.
create table statement_parts (
  statement_id uuid not null references statements on delete cascade,
  position int not null,
  entries json not null,
  primary key (statement_id, position)
);

create table statement_lines (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  fingerprint text collate "C" not null unique,
  statement_id uuid not null,
  last_seen_in uuid not null,
  line int not null,
  date date not null,
  amount numeric(20, 2) not null,
  currency text not null,
  text text not null,
  payer text,
  finding text not null,
  status text not null,
  candidates jsonb not null,
  reference text collate "C",
  payment_id uuid,
  batch_id uuid,
  entry_key text,
  note text
);
create index on statement_lines (statement_id, seq);
create index on statement_lines (status, finding, seq) where status in ('open', 'suspense');
create index on statement_lines (reference) where reference is not null;

create table bank_balances (
  seq bigint generated always as identity primary key,
  statement_id uuid references statements on delete cascade,
  region text not null,
  currency text not null,
  date date not null,
  amount numeric(20, 2) not null
);

create table payment_batches (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  name text not null generated always as (
    region || '-' || currency || '-' || lpad(seq::text, greatest(6, length(seq::text)), '0')
  ) stored,
  region text not null,
  currency text not null,
  stage text not null,
  payment_count int not null,
  total numeric(20, 2) not null,
  created_by uuid not null references users,
  approved_by uuid references users check (approved_by <> created_by),
  created_at timestamptz not null,
  downloaded_at timestamptz
);
`;
