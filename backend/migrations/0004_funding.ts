export default `
create table bank_accounts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  region text not null,
  holder_name text not null,
  bank_code text not null,
  account_last4 text not null,
  sealed_number bytea,
  verified boolean not null,
  tries_left int not null,
  removed_at timestamptz,
  created_at timestamptz not null
);
create index on bank_accounts (user_id);

create table house_accounts (
  region text not null,
  currency text not null,
  details jsonb not null,
  primary key (region, currency)
);

create table payments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  kind text not null,
  user_id uuid not null,
  bank_account_id uuid not null references bank_accounts,
  transaction_id uuid,
  region text not null,
  amount numeric(20, 2) not null check (amount > 0),
  currency text not null,
  reference text not null,
  status text not null default 'ready',
  reason text,
  batch_id uuid,
  created_at timestamptz not null,
  settled_at timestamptz
);
create index on payments (status, seq) where status in ('ready', 'sent');
create index on payments (bank_account_id);
create index on payments (transaction_id);
create index on payments (batch_id) where batch_id is not null;

-- A one-off deposit's reference has a deposit_id; a standing one has none.
create table deposit_references (
  reference text collate "C" primary key,
  account_id uuid not null references accounts,
  deposit_id uuid,
  amount numeric(20, 2) not null,
  currency text not null
);

create table credited_transfers (
  key text collate "C" primary key,
  reference text not null,
  amount numeric(20, 2) not null,
  currency text not null,
  deposit_id uuid not null,
  awaits_statement boolean not null
);
create index on credited_transfers (reference) where awaits_statement;

-- Shares its id with a transaction, and goes to a bank account or to another of the user's accounts.
create table withdrawals (
  id uuid primary key,
  account_id uuid not null references accounts,
  bank_account_id uuid references bank_accounts,
  to_account_id uuid references accounts,
  from_currency text not null,
  to_currency text not null,
  raised_amount numeric(20, 2),
  raised_at timestamptz,
  check ((bank_account_id is null) <> (to_account_id is null))
);
create index on withdrawals (bank_account_id) where bank_account_id is not null;

create table transfer_conversions (
  transaction_id uuid primary key,
  from_amount numeric(20, 2) not null,
  from_currency text not null,
  to_amount numeric(20, 2) not null,
  to_currency text not null,
  rate numeric not null,
  rate_date date not null
);

create table recurring_deposits (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  target_id uuid not null references accounts,
  source_id uuid references accounts,
  reference text references deposit_references,
  amount numeric(20, 2) not null,
  currency text not null,
  frequency text not null,
  day_of_run int not null,
  status text not null,
  next_run_date date not null,
  run_at timestamptz not null,
  skipped_on date,
  skip_reason text,
  check ((source_id is null) <> (reference is null))
);
create index on recurring_deposits (target_id);
create index on recurring_deposits (run_at) where status = 'active';
`;
