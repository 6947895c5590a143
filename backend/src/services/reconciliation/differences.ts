import { sql, type RawBuilder } from 'kysely';

/** Each of our accounts' latest known balance. A preview's does not count. */
export const LATEST_BALANCES = sql`(
  select distinct on (region, currency) region, currency, date, amount from bank_balances
  where statement_id is null or statement_id in (select id from statements where status = 'imported')
  order by region, currency, date desc, seq desc
)`;

/** Every real line, with the day of its account's balance. A tag gathers what belongs together. */
export const COUNTED_LINES = sql`(
  select l.*, s.region, coalesce(l.batch_id::text, l.reference, l.id::text) as tag, b.date as balance_date
  from statement_lines l
  join statements s on s.id = l.statement_id and s.status = 'imported'
  left join ${LATEST_BALANCES} b on (b.region, b.currency) = (s.region, l.currency)
  where l.status <> 'duplicate'
)`;

/** Cancels equal and opposite amounts within each group, and keeps the newest of the rest. */
function unpaired(items: RawBuilder<unknown>, group: string): RawBuilder<unknown> {
  const within = sql.raw(group);
  return sql`(
    select id, kind, tag, currency, date, amount, text, statement_id from (
      select *, sum(sign(amount)) over (partition by ${within}, abs(amount)) as surplus,
        row_number() over (partition by ${within}, amount order by date desc, kind desc, id) as rank
      from ${items} items
    ) ranked where rank <= surplus * sign(amount)
  )`;
}

/**
 * Decided statement lines beside the ledger's bank lines. The ledger's bank pocket is negative,
 * so a line and its booking have opposite signs.
 */
const BOTH_SIDES = sql`(
  select id::text, 'not_in_ledger' as kind, tag, currency, date, amount, text, statement_id
  from lines where status <> 'open'
  union all
  select e.id || j.asset, 'not_on_statement',
    coalesce(lines.tag, p.batch_id::text, t.reference, p.reference, e.id::text),
    j.asset, (j.effective_at at time zone 'Asia/Singapore')::date, round(j.amount, 2),
    concat_ws(' ', case j.kind when 'unclaimed' then 'Unclaimed money' when 'verification' then 'Bank verification'
      else initcap(j.kind) end, coalesce(t.reference, p.reference)),
    lines.statement_id
  from journal_lines j
  join journal_entries e on e.id = j.entry_id
  left join transactions t on t.id = e.related_id
  left join lines on lines.id = e.related_id
  left join (
    select distinct on (1) coalesce(transaction_id, id) as related_id, batch_id, reference
    from payments order by 1, seq desc
  ) p on p.related_id = e.related_id
  where j.pocket = 'bank'
)`;

const UNBALANCED_TAGS = sql`(
  select * from (select *, sum(amount) over (partition by currency, tag) as net from ${BOTH_SIDES} sides) summed
  where net <> 0
)`;

/** What makes a bank balance differ from the ledger's. `amount` is the bank's excess. */
export const DIFFERENCES = sql`(
  with lines as ${COUNTED_LINES}
  select id, kind, currency, date, amount, text, statement_id
  from ${unpaired(unpaired(UNBALANCED_TAGS, 'currency, tag'), 'currency')} rest
  union all
  select id::text, 'undecided', currency, date, amount, text, statement_id from lines where status = 'open'
  union all
  select 'after ' || id, 'after_balance', currency, date, -amount, text, statement_id
  from lines where date > balance_date
)`;
