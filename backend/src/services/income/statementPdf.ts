import type { IncomeStatement } from '@wealth/domain/api/income';
import type { User } from '@wealth/domain/api/user';
import { formatDay, formatMoney } from '@wealth/domain/format';
import type { Download } from '../../middleware/route';
import type { Ctx } from '../../runtime/context';
import { letterheadFor } from '../records/letterhead';
import type { PdfSection } from '../records/pdf/document';
import type { PdfTable } from '../records/pdf/table';
import { getIncomeStatement } from './statement';

const AMOUNT_COLUMNS = ['Gross', 'Withholding tax', 'Net'].map((label) => ({
  label,
  align: 'right' as const,
}));

function amounts(income: Record<'gross' | 'tax' | 'net', string>, currency: string): string[] {
  return [income.gross, income.tax, income.net].map((amount) => formatMoney(amount, currency));
}

function sectionsOf({ totals, accounts }: IncomeStatement): PdfSection[] {
  const summary: PdfTable = {
    columns: [{ label: 'Currency', share: 3 }, ...AMOUNT_COLUMNS],
    rows: totals.map((total) => [total.currency, ...amounts(total, total.currency)]),
    empty: 'No dividends were paid in this tax year.',
  };
  const byAccount = accounts.map(({ name, currency, funds, ...total }) => ({
    heading: name,
    tables: [
      {
        columns: [{ label: 'Paid by', share: 3 }, ...AMOUNT_COLUMNS],
        rows: funds.map((fund) => [
          `${fund.name} (${fund.fundSymbol})`,
          ...amounts(fund, currency),
        ]),
        total: ['Total', ...amounts(total, currency)],
      },
    ],
  }));
  return [{ heading: 'All accounts', tables: [summary] }, ...byAccount];
}

export async function downloadIncomeStatement(
  ctx: Ctx,
  user: User,
  year?: number,
): Promise<Download> {
  const statement = await getIncomeStatement(ctx, user, year);
  const { renderPdf } = await import('../records/pdf/document');
  return {
    contentType: 'application/pdf',
    fileName: `income-and-tax-${statement.label.replace('–', '-')}.pdf`,
    body: await renderPdf({
      title: 'Income and withholding tax',
      subtitle: `Tax year ${statement.label}: ${formatDay(statement.from)} to ${formatDay(statement.to)}`,
      letterhead: await letterheadFor(ctx, user),
      sections: sectionsOf(statement),
      notes: [
        'Dividends count in the year of their pay date, whether they were paid out or reinvested. Each was converted at the rate of the day that it was credited.',
        'Tax was withheld at source on US-listed payers. Interest on cash accounts is not included. This is not tax advice.',
      ],
    }),
  };
}
