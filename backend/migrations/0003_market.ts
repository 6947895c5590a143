export default `
create table instruments (
  symbol text primary key check (symbol not in ('SGD', 'HKD', 'AUD', 'USD')),
  code text not null,
  market text not null,
  name text not null,
  kind text not null,
  sector text,
  lot_size int not null,
  fixed_tick numeric,
  halt_reason text,
  unique (market, code)
);

create table market_closures (
  market text not null,
  date date not null,
  reason text not null,
  primary key (market, date)
);

-- Prices have no foreign key: the feed checks symbols in memory, and loads far faster for it.
create table closes (
  symbol text not null,
  date date not null,
  close numeric not null check (close > 0),
  struck_at timestamptz not null,
  status text not null,
  usable boolean not null generated always as (status in ('accepted', 'released')) stored,
  primary key (symbol, date)
);
create index on closes (date, symbol) where status = 'held';

create table rates (
  currency text not null,
  date date not null,
  per_usd numeric not null check (per_usd > 0),
  primary key (currency, date)
);

create table corporate_actions (
  id uuid primary key default gen_random_uuid(),
  symbol text not null references instruments,
  kind text not null,
  ex_date date not null,
  pay_date date not null,
  value numeric not null check (value > 0),
  ex_at timestamptz not null,
  pay_at timestamptz not null,
  unique (symbol, kind, ex_date)
);
create index on corporate_actions (ex_at);

create table quotes (
  symbol text primary key,
  price numeric not null check (price > 0),
  size numeric,
  as_of timestamptz not null,
  in_session boolean not null,
  revision bigint not null default 1
) with (fillfactor = 30);

create table day_prices (
  symbol text not null,
  slot timestamptz not null,
  as_of timestamptz not null,
  price numeric not null,
  primary key (symbol, slot)
) with (fillfactor = 70);

create table watchlist (
  user_id uuid not null references users,
  symbol text not null references instruments,
  seq bigint generated always as identity,
  primary key (user_id, symbol)
);

create aggregate product(numeric) (sfunc = numeric_mul, stype = numeric, initcond = '1');

-- Each function returns a table, so that the planner folds it into the query that joins it.
create function split_factor(wanted text, since timestamptz, upto timestamptz)
returns table (factor numeric) language sql stable as $$
  select product(value) from corporate_actions
  where symbol = wanted and kind = 'split' and ex_at > since and ex_at <= upto
$$;

create function struck_close(wanted text, upto timestamptz)
returns table (date date, close numeric, struck_at timestamptz) language sql stable as $$
  select date, close, struck_at from closes
  where symbol = wanted and date <= upto::date + 1 and struck_at <= upto and usable
  order by date desc limit 1
$$;

create function close_as_of(wanted text, upto timestamptz)
returns table (date date, close numeric, struck_at timestamptz) language sql stable as $$
  select c.date, trim_scale(round(c.close / factor, 10)), c.struck_at
  from struck_close(wanted, upto) c, split_factor(wanted, c.struck_at, upto)
$$;

-- A quote that only confirms the last close is that close: it shows that day's change,
-- and a split since then applies to it.
create function quote_as_of(wanted text, upto timestamptz)
returns table (price numeric, previous_close numeric, as_of timestamptz, size numeric, revision bigint)
language sql stable as $$
  select trim_scale(round(q.price / own.factor, 10)), trim_scale(round(prior.close / priors.factor, 10)),
    q.as_of, q.size, q.revision
  from quotes q
  left join struck_close(wanted, least(q.as_of, upto)) confirmed on not q.in_session and confirmed.close = q.price
  left join struck_close(wanted, least(confirmed.struck_at - interval '1 second', q.as_of, upto)) prior on true
  cross join split_factor(wanted, coalesce(confirmed.struck_at, q.as_of), upto) own
  cross join split_factor(wanted, prior.struck_at, upto) priors
  where q.symbol = wanted
$$;

create function price_as_of(wanted text, upto timestamptz)
returns table (price numeric, as_of timestamptz) language sql stable as $$
  select close, struck_at from close_as_of(wanted, upto)
  union all
  select price, as_of from quote_as_of(wanted, upto) where as_of <= upto + interval '1 minute'
  order by 2 desc limit 1
$$;
`;
