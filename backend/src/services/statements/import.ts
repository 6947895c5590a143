import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { BankStatement, Finding } from '@wealth/domain/api/statements';
import { referenceFinder } from '@wealth/domain/funding/reference';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { StagedEntry } from '../../db/tables/banking';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake, type Job } from '../../runtime/jobs';
import { transferJudge } from './claimants';
import { lockLines } from './lines';
import { outgoingFinder } from './outgoing';
import { isMoneyIn } from './readers/statement';
import { findStatement } from './statements';
import { knownFingerprints } from './upload';

const IMPORT_JOB = 'statementImport';
const MAX_CANDIDATES = 10;
const MANY_LINES = 5000;

export function startImport(ctx: Ctx, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await findStatement(ctx, id);
    await ctx.db
      .updateTable('statements')
      .set({ status: 'importing' })
      .where((is) => is.and({ id, status: 'preview' }))
      .execute();
    await wake(ctx, IMPORT_JOB);
  });
}

async function findersFor(ctx: Ctx, { id, firstDay }: BankStatement) {
  const issued = await ctx.db.selectFrom('depositReferences').select('reference').execute();
  return {
    statementId: id,
    deposits: referenceFinder(issued.map((row) => row.reference)),
    outgoing: await outgoingFinder(ctx, firstDay),
  };
}
type Finders = Awaited<ReturnType<typeof findersFor>>;

interface Proposal {
  finding: Finding;
  candidates?: string[];
  reference?: string;
}

async function propose(ctx: Ctx, entries: StagedEntry[], finders: Finders) {
  const searched = entries.map((entry) => ({
    entry,
    ...finders.deposits(isMoneyIn(entry) && !entry.isReversal ? entry.text : ''),
  }));
  const references = [...new Set(searched.flatMap(({ exact }) => exact))];
  const waiting = await ctx.db
    .selectFrom('statementLines')
    .select('reference')
    .distinct()
    .where(isAnyOf('reference', references))
    .where((is) => is.and({ status: 'open', finding: 'exact' }))
    .execute();
  const judge = await transferJudge(ctx, references, new Set(waiting.map((row) => row.reference)));

  function proposalFor({ entry, exact, near }: (typeof searched)[number]): Proposal {
    const [reference, another] = exact;
    if (another) return { finding: 'several_references', candidates: exact };
    if (reference) return { finding: judge(entry, reference), candidates: exact, reference };
    if (!isMoneyIn(entry) && entry.isReversal) return { finding: 'credit_taken_back' };
    const outgoing = finders.outgoing(entry);
    if (!isMoneyIn(entry)) return { finding: 'money_out', ...outgoing };
    if (outgoing || entry.isReversal) return { finding: 'returned_payment', ...outgoing };
    return { finding: near.length ? 'near_miss' : 'no_reference', candidates: near };
  }

  return searched.map((found) => {
    const { candidates = [], ...proposal } = proposalFor(found);
    return {
      paymentId: null,
      batchId: null,
      ...found.entry,
      ...proposal,
      candidates: JSON.stringify(candidates.slice(0, MAX_CANDIDATES)),
      status: proposal.finding === 'money_out' ? 'noted' : 'open',
    };
  });
}

async function importEntries(ctx: Ctx, entries: StagedEntry[], finders: Finders): Promise<void> {
  const { statementId } = finders;
  const known = await knownFingerprints(ctx, entries);
  const fresh = entries.filter((entry) => !known.has(entry.fingerprint));
  const lines = rowsAs('l', await propose(ctx, fresh, finders), {
    fingerprint: 'text',
    line: 'int',
    date: 'date',
    amount: 'numeric',
    currency: 'text',
    text: 'text',
    payer: 'text',
    finding: 'text',
    status: 'text',
    candidates: 'text',
    reference: 'text',
    paymentId: 'uuid',
    batchId: 'uuid',
  });
  await sql`
    with seen_again as (
      update statement_lines set last_seen_in = ${statementId} where ${isAnyOf('fingerprint', [...known])}
    ), progress as (
      update statements set done_count = done_count + ${entries.length} where id = ${statementId}
    )
    insert into statement_lines (statement_id, last_seen_in, fingerprint, line, date, amount, currency,
      text, payer, finding, status, candidates, reference, payment_id, batch_id)
    select ${statementId}, ${statementId}, fingerprint, line, date, amount, currency,
      text, payer, finding, status, candidates::jsonb, reference, payment_id, batch_id
    from ${lines} order by position
  `.execute(ctx.db);
}

/** One day exported in two formats has other words for the same transfers, so staff must look. */
async function finishImport(
  ctx: Ctx,
  { id, firstDay, lastDay, lineCount }: BankStatement,
): Promise<void> {
  // The queues are read at once, before any background work would count the new rows.
  if (lineCount > MANY_LINES) await sql`analyze statement_lines`.execute(ctx.db);
  // Grouping, unlike a join, takes linear time whatever the planner believes of the new rows.
  await sql`
    update statement_lines set finding = 'possible_duplicate' where id = any (array(
      select unnest(array_agg(id) filter (where statement_id = ${id})) from statement_lines
      where amount > 0 and date between ${firstDay} and ${lastDay} and status <> 'duplicate'
      group by date, currency, amount, reference having bool_or(last_seen_in <> ${id})
    ))
  `.execute(ctx.db);
  await sql`
    update statements set status = 'imported',
      known_count = line_count - (select count(*) from statement_lines where statement_id = ${id})
    where id = ${id}
  `.execute(ctx.db);
}

/** Each run imports one part and asks for the next, so other work goes on and a restart resumes. */
export function statementImportJob(): Job {
  let finders: Finders | undefined;

  async function step(ctx: Ctx): Promise<void> {
    await lockLines(ctx);
    // One that has begun goes first, so that two statements never interleave.
    const statement = await ctx.db
      .selectFrom('statements')
      .selectAll()
      .where('status', '=', 'importing')
      .orderBy('doneCount', 'desc')
      .orderBy('seq')
      .limit(1)
      .executeTakeFirst();
    if (!statement) return;

    const parts = ctx.db.selectFrom('statementParts').where('statementId', '=', statement.id);
    const part = await ctx.db
      .deleteFrom('statementParts')
      .where('statementId', '=', statement.id)
      .where('position', '=', parts.select('position').orderBy('position').limit(1))
      .returning('entries')
      .executeTakeFirst();
    if (part) {
      if (finders?.statementId !== statement.id) finders = await findersFor(ctx, statement);
      await importEntries(ctx, part.entries, finders);
    } else {
      finders = undefined;
      await finishImport(ctx, statement);
    }
    await wake(ctx, IMPORT_JOB);
  }

  return {
    name: IMPORT_JOB,
    async run(ctx) {
      // The embedded database never waits on I/O, so requests would not get a turn.
      await setImmediate();
      await inTransaction(ctx, step);
    },
  };
}
