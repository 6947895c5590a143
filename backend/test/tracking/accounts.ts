import { randomUUID } from 'node:crypto';
import { openAccount } from '../../src/services/accounts/accounts';
import { move, pocketOf } from '../../src/services/ledger/entry';
import { post } from '../../src/services/ledger/post';

/** An account that is written straight to the journal, for histories that need exact instants. */
export async function journalAccount(server, owner, { type, currency, name = type }) {
  const { id } = await openAccount(server.ctx, { userId: owner.user.id, type, name, currency });
  const change = (kind, asset, amount, cost = 0) =>
    move({ kind, from: 'market', to: pocketOf(id), asset, amount, cost });
  const postLines = (lines, effectiveAt?) =>
    post(server.ctx, [{ key: randomUUID(), effectiveAt, lines }]);
  return {
    id,
    deposit: (amount, asset = currency, at?) =>
      postLines(move({ kind: 'deposit', from: 'bank', to: pocketOf(id), asset, amount }), at),
    trade: (symbol, units, cash, cost = -cash) =>
      postLines([...change('trade', symbol, units, cost), ...change('trade', 'USD', cash)]),
  };
}
