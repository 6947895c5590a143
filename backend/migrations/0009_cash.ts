export default `
create table cash_accounts (
  id uuid primary key references accounts,
  kind text not null check (kind in ('flexi', 'guaranteed')),
  region text not null,
  status text not null check (status in ('pending', 'active', 'matured')),
  principal numeric,
  rate_bps int,
  term_months int,
  fund_by date,
  start_date date,
  maturity_date date,
  accrues_from date not null,
  due_at timestamptz,
  check ((kind = 'guaranteed') = (num_nonnulls(principal, rate_bps, term_months) = 3))
);
create index on cash_accounts (due_at) where due_at is not null;

-- A Flexi yield has no term.
create table cash_rates (
  currency text not null,
  term_months int,
  valid_from date not null,
  rate_bps int not null check (rate_bps >= 0),
  unique nulls not distinct (currency, term_months, valid_from)
);
`;
