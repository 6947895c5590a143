import { sql } from 'kysely';
import type { ReplyOf } from '@wealth/domain/api';
import type { Finding } from '@wealth/domain/api/statements';
import { CONFIRM_STEP } from '@wealth/domain/banking/limits';
import { isAnyOf, rowsAs } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { creditDeposits, type CreditResult, type IncomingTransfer } from '../funding/credit';
import { transferJudge } from './claimants';
import { importedLines, lockLines, type LineRow } from './lines';

export function transferOf(
  { id, amount, currency, status }: LineRow,
  reference: string,
): IncomingTransfer {
  return {
    key: id,
    reference,
    amount,
    currency,
    from: status === 'suspense' ? 'suspense' : 'bank',
  };
}

export function noteOn(result: CreditResult): string | null {
  if (result.outcome === 'refused') return result.refusal.message;
  return result.outcome === 'already_credited'
    ? 'Matched by hand before, so not credited again.'
    : null;
}

/** Each line is judged again first, since its deposit may have changed since the import. */
export function confirmExactLines(
  ctx: Ctx,
  { statementId, ids }: { statementId?: string; ids?: string[] },
): Promise<ReplyOf<'confirmExactLines'>> {
  return inTransaction(ctx, async (ctx) => {
    await lockLines(ctx);
    const lines = await importedLines(ctx, statementId)
      .selectAll()
      .where(sql<boolean>`status = 'open' and finding = 'exact'`)
      .$if(ids !== undefined, (query) => query.where(isAnyOf('id', ids ?? [])))
      .orderBy('seq')
      .limit(CONFIRM_STEP)
      .$narrowType<{ reference: string }>()
      .execute();

    const judge = await transferJudge(
      ctx,
      lines.map((line) => line.reference),
    );
    const judged = lines.map((line) => ({ ...line, finding: judge(line, line.reference) }));
    const exact = judged.filter((line) => line.finding === 'exact');
    const results = await creditDeposits(
      ctx,
      exact.map((line) => transferOf(line, line.reference)),
    );
    const resultOf = new Map(exact.map((line, at) => [line.id, results[at]]));

    const changes = judged.map(({ id, finding }) => {
      const result = resultOf.get(id);
      const isRefused = result?.outcome === 'refused';
      return {
        id,
        status: result && !isRefused ? 'credited' : 'open',
        finding: (isRefused ? 'not_creditable' : finding) satisfies Finding,
        note: result && noteOn(result),
      };
    });
    await sql`
      update statement_lines l set status = c.status, finding = c.finding, note = c.note
      from ${rowsAs('c', changes, { id: 'uuid', status: 'text', finding: 'text', note: 'text' })}
      where l.id = c.id
    `.execute(ctx.db);
    const credited = changes.filter(({ status }) => status === 'credited').length;
    return { credited, setAside: changes.length - credited };
  });
}
