export default `
create table goals (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null,
  category text not null,
  target_amount numeric(20, 2) not null,
  target_date date not null,
  monthly_contribution numeric(20, 2) not null,
  glide_path boolean not null
);
create index on goals (user_id);

create table portfolios (
  id uuid primary key references accounts,
  seq bigint generated always as identity unique,
  user_id uuid not null references users,
  goal_id uuid not null unique references goals,
  type text not null,
  currency text not null,
  status text not null,
  allocation jsonb not null,
  chosen_allocation jsonb not null,
  themes jsonb not null,
  review_at timestamptz,
  payout_mode text,
  payout_bank_id uuid,
  closing_bank_id uuid,
  payout_due_at timestamptz,
  failed_payout_id uuid,
  deleted_at timestamptz,
  created_at timestamptz not null
);
create index on portfolios (user_id);
create index on portfolios (review_at) where review_at is not null;
create index on portfolios (payout_due_at) where payout_due_at is not null;

create table instructions (
  id bigint generated always as identity primary key,
  portfolio_id uuid not null references portfolios,
  kind text not null,
  amount numeric(20, 2),
  transaction_id uuid,
  reason text,
  given_at timestamptz not null,
  due_at timestamptz not null
);
create index on instructions (portfolio_id);
create unique index on instructions (portfolio_id) where kind = 'rebalance';

create table rebalances (
  id uuid primary key,
  seq bigint generated always as identity unique,
  portfolio_id uuid not null references portfolios,
  reason text not null,
  weights jsonb not null,
  trades jsonb not null,
  created_at timestamptz not null
);
create index on rebalances (portfolio_id, seq);

create table distribution_drafts (
  id uuid primary key default gen_random_uuid(),
  symbol text not null,
  kind text not null,
  ex_date date not null,
  pay_date date not null,
  value numeric not null,
  action_id uuid references corporate_actions
);

create table handled_actions (
  id uuid primary key references corporate_actions,
  handled_at timestamptz not null
);

create table dividends (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  action_id uuid not null,
  account_id uuid not null,
  units numeric not null,
  state text not null default 'owed',
  currency text,
  exchange_rate numeric,
  tax_pct numeric(5, 2),
  gross numeric(20, 2),
  tax numeric(20, 2),
  net numeric(20, 2),
  constraint gross_is_tax_plus_net check (gross = tax + net)
);
create index on dividends (account_id, seq);
create index on dividends (action_id, account_id);
create unique index on dividends (action_id, account_id) where state = 'owed';

create table payouts (
  id uuid primary key references transactions,
  portfolio_id uuid not null references portfolios,
  bank_account_id uuid not null,
  dividend_ids uuid[] not null
);
`;
