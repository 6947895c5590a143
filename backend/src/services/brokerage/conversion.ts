import type { ConversionRequest } from '@wealth/domain/api/brokerage';
import type { Conversion } from '@wealth/domain/api/funding';
import { checkConversion, otherCurrency } from '@wealth/domain/brokerage/conversion';
import { formatMoney } from '@wealth/domain/format';
import { convertFrom } from '@wealth/domain/funding/currencies';
import { inTransaction, type Ctx } from '../../runtime/context';
import { currentRate, passageLines, recordConversions } from '../funding/conversions';
import { amountIn, balancesOf } from '../ledger/balances';
import { pocketOf } from '../ledger/entry';
import { post } from '../ledger/post';
import { recordTransaction } from '../transactions/transactions';
import { lockBrokerage } from './account';

export function convertCash(
  ctx: Ctx,
  userId: string,
  { from, amount, shownRate }: ConversionRequest,
): Promise<Conversion> {
  return inTransaction(ctx, async (ctx) => {
    const account = await lockBrokerage(ctx, userId);
    checkConversion(from, amount, amountIn(await balancesOf(ctx, account.id), from, 'available'));
    const to = otherCurrency(from);
    const conversion = convertFrom(amount, await currentRate(ctx, from, to, shownRate));
    const { id } = await recordTransaction(ctx, {
      userId,
      targetType: 'brokerage',
      targetId: account.id,
      kind: 'conversion',
      status: 'posted',
      amount,
      currency: from,
      description: `Converted to ${formatMoney(conversion.toAmount, to)}`,
    });
    const lines = passageLines(
      'conversion',
      pocketOf(account.id),
      pocketOf(account.id),
      conversion,
    );
    await post(ctx, [{ key: `conversion:${id}`, relatedId: id, lines }]);
    await recordConversions(ctx, [{ transactionId: id, passage: conversion }]);
    return conversion;
  });
}
