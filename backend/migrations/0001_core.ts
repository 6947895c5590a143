export default `
create table platform_state (key text primary key, value jsonb not null);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  region text not null,
  role text not null default 'investor',
  kyc_status text not null default 'none',
  risk_score int,
  risk_band text,
  display_currency text not null,
  deletion_requested_at timestamptz,
  created_at timestamptz not null
);

create table accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type text not null,
  name text not null,
  currency text not null,
  closed_at timestamptz,
  created_at timestamptz not null
);
create index on accounts (user_id);

create table journal_entries (
  id bigint generated always as identity primary key,
  key text collate "C" not null unique,
  related_id uuid,
  posted_at timestamptz not null
);

create table journal_lines (
  entry_id bigint not null,
  account_id uuid,
  pocket text not null,
  kind text not null,
  asset text not null,
  amount numeric not null,
  cost numeric not null,
  effective_at timestamptz not null,
  constraint whole_cents_and_millionths check (
    amount <> 'NaN' and cost <> 'NaN'
    and amount = round(amount, case when asset in ('SGD', 'HKD', 'AUD', 'USD') then 2 else 6 end)
  ),
  constraint pocket_fits_side check (
    (account_id is not null) = (pocket in ('available', 'held', 'income', 'income_held'))
  )
);
create index on journal_lines (entry_id);
create index on journal_lines (account_id, effective_at) where account_id is not null;
create index on journal_lines (pocket, asset, effective_at) where pocket in ('bank', 'suspense');

-- Customers only. The platform's pockets are summed from the journal, so that no row is shared by all postings.
create table balances (
  account_id uuid not null references accounts,
  pocket text not null,
  asset text not null,
  amount numeric not null constraint never_negative check (amount >= 0),
  cost numeric not null,
  primary key (account_id, pocket, asset)
) with (fillfactor = 80);
create index on balances (asset);

create function apply_journal_lines() returns trigger language plpgsql as $$
begin
  if exists (select from new_lines group by entry_id, asset having sum(amount) <> 0) then
    raise exception 'A journal entry must sum to zero for each asset' using errcode = 'check_violation';
  end if;

  perform from accounts where id = any (array(select distinct account_id from new_lines))
    order by id for no key update;

  -- The proposed row carries the new total, since checks apply to it before the conflict is found.
  insert into balances (account_id, pocket, asset, amount, cost)
  select change.account_id, change.pocket, change.asset,
    change.amount + coalesce(prior.amount, 0), change.cost + coalesce(prior.cost, 0)
  from (
    select account_id, pocket, asset, sum(amount) as amount, sum(cost) as cost
    from new_lines where account_id is not null group by account_id, pocket, asset
  ) change
  left join lateral (
    select amount, cost from balances
    where (account_id, pocket, asset) = (change.account_id, change.pocket, change.asset) limit 1
  ) prior on true
  on conflict (account_id, pocket, asset) do update set amount = excluded.amount, cost = excluded.cost;
  return null;
end $$;

create trigger apply_lines after insert on journal_lines
  referencing new table as new_lines for each statement execute function apply_journal_lines();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% cannot be changed this way', tg_table_name using errcode = 'restrict_violation';
end $$;

create trigger append_only before update or delete or truncate on journal_entries
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on journal_lines
  for each statement execute function refuse_change();
create trigger only_from_journal before insert or update or delete or truncate on balances
  for each statement when (pg_trigger_depth() = 0) execute function refuse_change();

create table transactions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null,
  target_type text not null,
  target_id uuid not null references accounts,
  kind text not null,
  amount numeric(20, 2) not null check (amount >= 0),
  currency text not null,
  reference text not null,
  status text not null,
  description text,
  reason text,
  related_id uuid,
  expected_on date,
  timeline jsonb not null,
  created_at timestamptz not null
);
create index on transactions (user_id, seq);
create index on transactions (target_id, seq);
create index on transactions (kind, status, seq) where status in ('pending', 'matched', 'requested', 'processing');

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  status int,
  reply json,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table wake_ups (
  id bigint generated always as identity primary key,
  signal text not null,
  due_at timestamptz not null,
  repeats boolean not null default false
);
create index on wake_ups (due_at);
create unique index on wake_ups (signal) where repeats;

create table audit_log (
  seq bigint generated always as identity primary key,
  staff_id uuid not null references users,
  action text not null,
  subject text,
  at timestamptz not null
);
create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_change();
`;
