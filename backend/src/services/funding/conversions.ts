import { sql } from 'kysely';
import type { Conversion } from '@wealth/domain/api/funding';
import type { TransferRate } from '@wealth/domain/funding/currencies';
import type { LineKind } from '@wealth/domain/ledger';
import { dec, type Currency } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { move, type Line, type Place } from '../ledger/entry';
import { readRates } from '../market/rates';

/** Gives the rate between two currencies now, or null where the feed has given none. */
export type RateBook = (from: Currency, to: Currency) => TransferRate | null;

export async function readRateBook(ctx: Ctx): Promise<RateBook> {
  const rates = await readRates(ctx);
  return (fromCurrency, toCurrency) => {
    const one = rates.convert(1, fromCurrency, toCurrency);
    return one && { fromCurrency, toCurrency, rate: one.amount.toFixed(), rateDate: one.date };
  };
}

export function noRateRefusal(from: Currency, to: Currency): Refusal {
  return new Refusal('no_rate', `There is no ${from} to ${to} rate just now. Try again later.`);
}

export async function currentRate(
  ctx: Ctx,
  from: Currency,
  to: Currency,
  shownRate?: string,
): Promise<TransferRate> {
  const rate = (await readRateBook(ctx))(from, to);
  if (!rate) throw noRateRefusal(from, to);
  if (shownRate !== undefined && !dec(shownRate).eq(rate.rate)) {
    throw new Refusal(
      'rate_changed',
      'The exchange rate has changed. Check it and confirm again.',
      {
        status: 409,
      },
    );
  }
  return rate;
}

/** What leaves one place and what reaches the other. They differ only across currencies. */
export type Passage = Omit<Conversion, 'rate' | 'rateDate'>;

export function unconverted(amount: string, currency: Currency): Passage {
  return { fromAmount: amount, fromCurrency: currency, toAmount: amount, toCurrency: currency };
}

export function passageLines(kind: LineKind, from: Place, to: Place, passage: Passage): Line[] {
  const leaving = { kind, from, asset: passage.fromCurrency, amount: passage.fromAmount };
  if (passage.fromCurrency === passage.toCurrency) return move({ ...leaving, to });
  return [
    ...move({ ...leaving, to: 'fx' }),
    ...move({ kind, from: 'fx', to, asset: passage.toCurrency, amount: passage.toAmount }),
  ];
}

export async function recordConversions(
  ctx: Ctx,
  passages: readonly { transactionId: string; passage: Passage | Conversion }[],
): Promise<void> {
  const rows = passages.flatMap(({ transactionId, passage }) =>
    'rate' in passage ? [{ transactionId, ...passage }] : [],
  );
  if (rows.length === 0) return;
  await sql`
    insert into transfer_conversions
    select transaction_id, from_amount, from_currency, to_amount, to_currency, rate, rate_date
    from ${rowsAs('c', rows, {
      transactionId: 'uuid',
      fromAmount: 'numeric',
      fromCurrency: 'text',
      toAmount: 'numeric',
      toCurrency: 'text',
      rate: 'numeric',
      rateDate: 'date',
    })}
  `.execute(ctx.db);
}
