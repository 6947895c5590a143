import type { Breakdown } from '@wealth/domain/api/tracking';
import {
  formatDay,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
} from '@wealth/domain/format';
import { dec, sum, type Currency, type DecimalLike } from '@wealth/domain/money';
import { BREAKDOWN_LABELS, changesWorthShowing } from '@wealth/domain/returns/breakdown';
import type { PdfFigure, PdfSection } from './pdf/document';
import type { PdfTable } from './pdf/table';
import type { AccountStatement, PeriodFigures } from './statementFigures';

const UNAVAILABLE = 'Unavailable';
const ACCOUNT_KINDS = {
  portfolio: 'Managed portfolio',
  cash: 'Cash account',
  brokerage: 'Brokerage account',
};

function money(amount: DecimalLike | null | undefined, currency: Currency, signed = false): string {
  return amount == null ? UNAVAILABLE : formatMoney(amount, currency, { signed });
}

function headlineOf(figures: PeriodFigures | null, closingLabel: string): PdfFigure[] {
  if (!figures) return [{ label: closingLabel, value: UNAVAILABLE }];
  const { currency, value, invested, returnAmount, returnPct } = figures;
  const sign = dec(returnAmount ?? 0).cmp(0);
  const tone = sign > 0 ? 'gain' : sign < 0 ? 'loss' : undefined;
  const share = returnPct && formatPercent(returnPct, { signed: true });
  return [
    { label: closingLabel, value: money(value, currency) },
    { label: 'Invested to date', value: money(invested, currency) },
    { label: 'Return this month', value: money(returnAmount, currency, true), tone },
    ...(share ? [{ label: 'As a percentage', value: share, tone } as const] : []),
  ];
}

function breakdownTable(figures: PeriodFigures | null): PdfTable[] {
  if (!figures?.breakdown) return [];
  const { breakdown, currency } = figures;
  const row = (name: keyof Breakdown, signed = false) => [
    BREAKDOWN_LABELS[name],
    money(breakdown[name], currency, signed),
  ];
  return [
    {
      columns: [
        { label: 'Why the value changed', share: 3 },
        { label: 'Amount', align: 'right' },
      ],
      rows: [row('opening'), ...changesWorthShowing(breakdown).map((name) => row(name, true))],
      total: row('closing'),
    },
  ];
}

function holdingsTable({ holdings, cash, currency, figures }: AccountStatement): PdfTable[] {
  if (holdings.length === 0) return [];
  const rows = holdings.map(({ symbol, name, units, price, priceCurrency, value }) => [
    `${symbol} · ${name}`,
    formatNumber(units),
    price ? formatPrice(price, priceCurrency) : 'At cost',
    money(value, currency),
  ]);
  rows.push(['Cash', '', '', money(cash, currency)]);
  const listed = sum([cash, ...holdings.map(({ value }) => value ?? 0)]);
  const sinceClose = dec(figures?.value ?? listed).minus(listed);
  if (!sinceClose.eq(0)) {
    rows.push([
      'Purchases since the last close, carried at cost',
      '',
      '',
      money(sinceClose, currency, true),
    ]);
  }
  const figure = { align: 'right' } as const;
  return [
    {
      title: 'Holdings',
      columns: [
        { label: 'Holding', share: 2.8 },
        ...['Units', 'Price', 'Value'].map((label) => ({ label, ...figure })),
      ],
      rows,
      total: ['Total', '', '', money(figures?.value, currency)],
    },
  ];
}

function movementsTable({ movements }: AccountStatement): PdfTable {
  return {
    title: 'Activity',
    columns: [
      { label: 'Date', share: 0.6 },
      { label: 'What happened', share: 2 },
      { label: 'Reference', share: 1.2 },
      { label: 'Units', align: 'right' },
      { label: 'Cash', align: 'right' },
    ],
    rows: movements.map(({ day, type, reference, holding, cash }) => [
      formatDay(day, 'short'),
      holding ? `${type} ${holding.symbol}` : type,
      reference,
      holding ? formatNumber(holding.units) : '',
      cash ? money(cash.amount, cash.currency, true) : '',
    ]),
    empty: 'Nothing moved this month.',
  };
}

export function accountSection(account: AccountStatement): PdfSection {
  const { name, type, currency, figures, incomeWaiting } = account;
  const waiting = dec(incomeWaiting).gt(0)
    ? `, with ${money(incomeWaiting, currency)} of income waiting to be paid`
    : '';
  return {
    heading: name,
    caption: `${ACCOUNT_KINDS[type]} in ${currency}${waiting}`,
    figures: headlineOf(figures, 'Closing value'),
    tables: [...breakdownTable(figures), ...holdingsTable(account), movementsTable(account)],
  };
}

export function netWorthSection(
  total: PeriodFigures | null,
  accounts: AccountStatement[],
): PdfSection {
  const overview: PdfTable = {
    columns: [
      { label: 'Account', share: 2.4 },
      ...['Opening', 'Return', 'Closing'].map((label) => ({ label, align: 'right' as const })),
    ],
    rows: accounts.map(({ name, currency, figures }) => [
      name,
      money(figures?.breakdown?.opening, currency),
      money(figures?.returnAmount, currency, true),
      money(figures?.value, currency),
    ]),
    empty: 'No account held or moved money this month.',
  };
  return {
    heading: 'All accounts',
    figures: headlineOf(total, 'Net worth'),
    tables: [overview, ...(accounts.length > 1 ? breakdownTable(total) : [])],
  };
}
