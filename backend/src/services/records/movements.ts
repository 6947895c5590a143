import { sql } from 'kysely';
import type { User } from '@wealth/domain/api/user';
import { addDays, type Day } from '@wealth/domain/days';
import type { LineKind } from '@wealth/domain/ledger';
import { cash, isCurrency, units, type Currency } from '@wealth/domain/money';
import { regionDay } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { startOfDay } from '../tracking/calendar';

/** A change in an account's cash, its units of one instrument, or both. */
export interface Movement {
  day: Day;
  accountId: string;
  accountName: string;
  type: string;
  reference: string;
  holding?: { symbol: string; units: string };
  cash?: { currency: Currency; amount: string };
}

interface NetLine {
  entryId: number;
  effectiveAt: string;
  accountId: string;
  accountName: string;
  kind: LineKind;
  asset: string;
  amount: string;
  reference: string | null;
}

/** What each kind is called when it adds to the account, and when it takes from it. */
const TYPES: Partial<Record<LineKind, [adding: string, taking: string]>> = {
  deposit: ['Deposit', 'Deposit reversed'],
  withdrawal: ['Withdrawal returned', 'Withdrawal'],
  transfer: ['Transfer in', 'Transfer out'],
  payout: ['Payout returned', 'Income payout'],
  conversion: ['Currency exchange', 'Currency exchange'],
  fee: ['Fee refunded', 'Fee'],
  dividend: ['Dividend', 'Dividend reversed'],
  tax: ['Tax refunded', 'Tax withheld'],
  split: ['Split', 'Reverse split'],
  interest: ['Interest', 'Interest reversed'],
};

function movementOf(line: NetLine, { region }: User): Movement {
  const { accountId, accountName, kind, asset, amount } = line;
  const trade = isCurrency(asset) ? ['Proceeds of sales', 'Cost of purchases'] : ['Buy', 'Sell'];
  const names = kind === 'trade' ? trade : TYPES[kind];
  return {
    day: regionDay(line.effectiveAt, region),
    accountId,
    accountName,
    type: names?.[amount.startsWith('-') ? 1 : 0] ?? 'Adjustment',
    reference: line.reference ?? '',
    ...(isCurrency(asset)
      ? { cash: { currency: asset, amount: cash(amount) } }
      : { holding: { symbol: asset, units: units(amount) } }),
  };
}

/** Read from the journal, oldest first. Holds and other moves within an account cancel out. */
export async function readMovements(
  ctx: Ctx,
  user: User,
  { targetId, from, to }: { targetId?: string; from?: Day; to?: Day },
): Promise<Movement[]> {
  const start = from ? new Date(startOfDay(user.region, from)) : '-infinity';
  const end = to ? new Date(startOfDay(user.region, addDays(to, 1))) : 'infinity';
  const { rows } = await sql<NetLine>`
    select net.*, t.reference
    from (
      select entry_id, effective_at, a.id as account_id, a.name as account_name, kind, asset, sum(amount) as amount
      from accounts a join journal_lines l on l.account_id = a.id
      where a.user_id = ${user.id} and a.id = coalesce(${targetId ?? null}, a.id)
        and effective_at >= ${start} and effective_at < ${end}
      group by entry_id, effective_at, a.id, kind, asset having sum(amount) <> 0
    ) net
    join journal_entries e on e.id = net.entry_id
    left join transactions t on t.id = e.related_id
    order by effective_at, entry_id, account_id, net.kind = 'fee', net.kind, asset
  `.execute(ctx.db);

  const events = new Map<string, Movement[]>();
  for (const line of rows) {
    const key = `${line.entryId} ${line.accountId} ${line.kind}`;
    events.set(key, [...(events.get(key) ?? []), movementOf(line, user)]);
  }
  // One instrument traded for one sum of cash reads as a single movement.
  return [...events.values()].flatMap((parts) => {
    const [dealt, paid] = [parts.filter((part) => part.holding), parts.filter((part) => part.cash)];
    const isPair = dealt.length === 1 && paid.length === 1;
    return isPair ? dealt.map((part) => ({ ...part, cash: paid[0]?.cash })) : [...dealt, ...paid];
  });
}
