export default `
create unique index one_brokerage_account on accounts (user_id) where type = 'brokerage';

create table orders (
  id uuid primary key,
  seq bigint generated always as identity unique,
  account_id uuid not null references accounts,
  symbol text not null,
  market text not null,
  side text not null,
  type text not null,
  qty numeric,
  notional numeric,
  limit_price numeric,
  status text not null,
  reject_reason text,
  fee numeric not null,
  fee_minimum numeric not null,
  fee_pct numeric not null,
  fee_charged numeric not null,
  free_trade_month text,
  held numeric not null check (held >= 0),
  filled_qty numeric not null check (filled_qty <= qty),
  filled_value numeric not null,
  plan_id uuid,
  queued_until timestamptz,
  expires_at timestamptz not null,
  cancel_requested_at timestamptz,
  ended_at timestamptz,
  created_at timestamptz not null,
  constraint ended_orders_hold_nothing check (ended_at is null or held = 0)
);
create index on orders (account_id, seq);
create index on orders (account_id, free_trade_month) where free_trade_month is not null;
create index on orders (symbol, side, limit_price) where ended_at is null;
create index on orders (expires_at) where ended_at is null;

create table fills (
  seq bigint generated always as identity,
  order_id uuid not null references orders,
  execution_id text not null,
  qty numeric not null check (qty > 0),
  price numeric not null check (price > 0),
  amount numeric not null,
  at timestamptz not null,
  primary key (order_id, execution_id)
);
create index on fills (execution_id);

-- Quantities are in the ledger. This adds what it cannot know: each trade at its own day's exchange rates.
create table trade_totals (
  account_id uuid not null references accounts,
  symbol text not null,
  totals jsonb not null,
  primary key (account_id, symbol)
);

create table auto_invest_plans (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  symbol text not null,
  market text not null,
  amount numeric(20, 2) not null,
  frequency text not null,
  day_of_run int not null,
  status text not null,
  due_on date not null,
  run_at timestamptz not null,
  awaits_quote boolean not null default false,
  last_run jsonb,
  created_at timestamptz not null
);
create index on auto_invest_plans (account_id);
create index on auto_invest_plans (run_at) where status = 'active';

-- A volatile function reads afresh, so one statement can lock an account and then see what the
-- lock's last holder committed. A plain subquery would see the account as it was before the wait.
create function buying_power(
  account uuid, cash_asset text, share_asset text, month text,
  out available_cash numeric, out available_qty numeric, out free_trades_taken int
) volatile language plpgsql as $$
begin
  select
    coalesce(sum(amount) filter (where asset = cash_asset), 0),
    coalesce(sum(amount) filter (where asset = share_asset), 0),
    (select count(*) from orders where account_id = account and free_trade_month = month)
  into available_cash, available_qty, free_trades_taken
  from balances where account_id = account and pocket = 'available';
end $$;
`;
