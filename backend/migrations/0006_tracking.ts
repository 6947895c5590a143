export default `
-- Derived from the journal and prices, in whole cents. A day on which nothing changed has no row.
create table daily_values (
  account_id uuid not null,
  currency text collate "C" not null,
  day date not null,
  value bigint not null,
  income bigint not null,
  capital bigint not null,
  growth float8 not null,
  currency_gain bigint not null,
  moves json,
  carry json,
  primary key (account_id, currency, day)
);

-- An account's daily values hold for the days, in this region, that ended by valid_until.
create table valuations (
  account_id uuid primary key references accounts,
  region text not null,
  valid_until timestamptz not null
);
create index on valuations (valid_until);

create index journal_lines_flows on journal_lines (account_id) include (entry_id, kind, asset, amount)
  where account_id is not null and kind in ('deposit', 'withdrawal', 'transfer', 'payout');

-- News about the past moves valid_until back. Reads replay from there, and the job stores the days again.
create function rewind_for_lines() returns trigger language plpgsql as $$
begin
  update valuations v set valid_until = late.at
  from (select account_id, min(effective_at) as at from new_rows group by account_id) late
  where v.account_id = late.account_id and late.at < v.valid_until;
  return null;
end $$;

-- The lock waits for a batch of the job, which would otherwise store days that lack this news.
create function rewind_for_closes() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('valuations', 0));
  with late as (
    select symbol, min(struck_at) as at from new_rows where usable group by symbol
    having min(struck_at) < (select max(valid_until) from valuations)
  ), rewound as (
    update valuations v set valid_until = holder.at
    from (select account_id, min(at) as at from late join balances on asset = symbol group by account_id) holder
    where v.account_id = holder.account_id and holder.at < v.valid_until
    returning v.valid_until
  )
  insert into wake_ups (signal, due_at) select 'dailyValues', min(valid_until) from rewound having count(*) > 0;
  return null;
end $$;

-- Only portfolios are stored across currencies; other accounts are converted as they are read.
create function rewind_for_rates() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('valuations', 0));
  with rewound as (
    update valuations v set valid_until = late.at
    from accounts a, (select min(date)::timestamp at time zone 'UTC' as at from new_rows) late
    where a.id = v.account_id and a.type = 'portfolio' and late.at < v.valid_until
    returning v.valid_until
  )
  insert into wake_ups (signal, due_at) select 'dailyValues', min(valid_until) from rewound having count(*) > 0;
  return null;
end $$;

create trigger rewind after insert on journal_lines
  referencing new table as new_rows for each statement execute function rewind_for_lines();
create trigger rewind_when_added after insert on closes
  referencing new table as new_rows for each statement execute function rewind_for_closes();
create trigger rewind_when_corrected after update on closes
  referencing new table as new_rows for each statement execute function rewind_for_closes();
create trigger rewind_when_added after insert on rates
  referencing new table as new_rows for each statement execute function rewind_for_rates();
create trigger rewind_when_corrected after update on rates
  referencing new table as new_rows for each statement execute function rewind_for_rates();
`;
