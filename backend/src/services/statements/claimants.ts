import type { Claimant, Finding, StatementLine } from '@wealth/domain/api/statements';
import { compareTransfer } from '@wealth/domain/banking/matching';
import { squeeze } from '@wealth/domain/funding/reference';
import { notFound } from '@wealth/domain/refusal';
import { isAnyOf } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { listReferences, type KnownReference } from '../funding/references';

type NamedReference = KnownReference & Claimant;

export async function readClaimants(
  ctx: Ctx,
  references: string[],
): Promise<Map<string, NamedReference>> {
  const issued = await listReferences(ctx, references);
  return new Map(
    issued.map((each) => [
      each.reference,
      { ...each, investorName: each.legalName ?? 'A former investor' },
    ]),
  );
}

export async function getClaimant(ctx: Ctx, typed: string): Promise<Claimant> {
  const claimant = (await readClaimants(ctx, [squeeze(typed)])).get(squeeze(typed));
  if (!claimant) throw notFound('This reference');
  return claimant;
}

type Transfer = Pick<StatementLine, 'amount' | 'currency' | 'text' | 'payer'>;

/**
 * Judges transfers in turn against the deposits as they are now. A one-off reference fits once,
 * and not at all if it is among the `taken`.
 */
export async function transferJudge(
  ctx: Ctx,
  references: string[],
  taken = new Set<string | null>(),
): Promise<(transfer: Transfer, reference: string) => Finding> {
  const claimants = await readClaimants(ctx, references);
  const byHand = await ctx.db
    .selectFrom('creditedTransfers')
    .select(['reference', 'amount', 'currency'])
    .where('awaitsStatement', '=', true)
    .where(isAnyOf('reference', references))
    .execute();
  const matchedByHand = new Map(byHand.map((row) => [row.reference, row]));

  return (transfer, reference) => {
    const claimant = claimants.get(reference);
    if (!claimant) return 'no_reference';
    // Confirming the line of a deposit that was matched by hand only ties the two together.
    const twin = matchedByHand.get(reference);
    const isTwin = twin?.amount === transfer.amount && twin.currency === transfer.currency;
    const isAwaited =
      isTwin || claimant.depositStatus === 'pending' || claimant.depositStatus === 'cancelled';
    const isSpent = claimant.depositId !== null && (!isAwaited || taken.has(reference));
    const finding = compareTransfer(transfer, { ...claimant, ...(isTwin && twin), isSpent });
    if (finding === 'exact') taken.add(reference);
    return finding;
  };
}
