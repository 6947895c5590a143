import type { User } from '@wealth/domain/api/user';
import { orderTotal } from '@wealth/domain/brokerage/fills';
import { formatInstant, formatMoney, formatNumber, formatPrice } from '@wealth/domain/format';
import { MARKETS } from '@wealth/domain/market/markets';
import { Refusal } from '@wealth/domain/refusal';
import { REGIONS } from '@wealth/domain/regions';
import type { Download } from '../../middleware/route';
import type { Ctx } from '../../runtime/context';
import { letterheadFor } from '../records/letterhead';
import { renderPdf } from '../records/pdf/document';
import { getOrder } from './orders';

export async function tradeConfirmation(ctx: Ctx, user: User, id: string): Promise<Download> {
  const order = await getOrder(ctx, user.id, id);
  const { side, symbol, currency, avgFillPrice, filledQty, filledAmount, feeCharged } = order;
  if (!avgFillPrice)
    throw new Refusal('not_traded', 'This order has not traded, so it has no confirmation.');
  const money = (amount: string) => formatMoney(amount, currency);
  const { timeZone } = REGIONS[user.region];

  const body = await renderPdf({
    title: 'Trade confirmation',
    subtitle: `Order ${id}`,
    letterhead: await letterheadFor(ctx, user),
    sections: [
      {
        heading: `${side === 'buy' ? 'Bought' : 'Sold'} ${formatNumber(filledQty)} ${symbol}`,
        caption: `${order.name}, ${MARKETS[order.market].name}`,
        figures: [
          { label: 'Average price', value: formatPrice(avgFillPrice, currency) },
          { label: 'Traded', value: money(filledAmount) },
          { label: 'Fee', value: money(feeCharged) },
          {
            label: side === 'buy' ? 'Total paid' : 'Total received',
            value: money(orderTotal(side, filledAmount, feeCharged)),
          },
        ],
        tables: [
          {
            columns: [
              { label: `Time (${timeZone})` },
              { label: 'Shares', align: 'right' },
              { label: 'Price', align: 'right' },
              { label: 'Amount', align: 'right' },
            ],
            rows: order.fills.map((fill) => [
              formatInstant(fill.at, timeZone),
              formatNumber(fill.qty),
              formatPrice(fill.price, currency),
              money(fill.amount),
            ]),
          },
        ],
      },
    ],
    notes: order.endedAt ? [] : ['This order is still working, so more may be traded.'],
  });
  return {
    body,
    contentType: 'application/pdf',
    fileName: `trade-${symbol}-${id.slice(0, 8)}.pdf`,
  };
}
