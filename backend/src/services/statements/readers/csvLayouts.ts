import type { ColumnMapping } from '@wealth/domain/banking/columnMapping';
import { looksLikeDay } from '../../../files/dates';
import { looksLikeNumber } from '../../../files/numbers';
import { columnKey, MAX_TITLE_ROWS, type Row } from '../../../files/table';

/** Where a file's table is. */
export interface Outline {
  titles: Row[];
  header: Row | null;
  rows: Row[];
}

export interface Layout {
  name: string;
  mapping: ColumnMapping;
}

type Role = Exclude<keyof ColumnMapping, 'dateOrder' | 'direction'> | 'unused';

/** The column names of the banks that we know, and the plainest others. Best first. */
const NAMES: Record<Role, string[]> = {
  date: ['transactiondate', 'date'],
  text: [
    ...['description', 'transactiondescription', 'narrative', 'details', 'reference'],
    ...['transactionref1', 'transactionref2', 'transactionref3', 'ref1', 'ref2', 'ref3'],
  ],
  amount: ['billingamount', 'amount'],
  credit: ['creditamount', 'deposits', 'deposit', 'credit'],
  debit: ['debitamount', 'withdrawals', 'withdrawal', 'debit'],
  payer: ['payer', 'payername'],
  currency: ['billingcurrency', 'currency'],
  balance: ['balance', 'availablebalance'],
  status: ['status'],
  unused: ['', 'valuedate', 'transactioncode', 'balancecurrency'],
};

/** A header with these columns is that bank's, whatever else it has. */
const BANKS: Record<string, string[]> = {
  'DBS/POSB': ['transactiondate', 'transactionref1', 'debitamount', 'creditamount'],
  OCBC: ['transactiondate', 'description', 'withdrawals', 'deposits'],
  UOB: ['transactiondate', 'transactiondescription', 'withdrawal', 'deposit'],
  'HSBC HK': ['date', 'description', 'billingamount', 'billingcurrency'],
  Westpac: ['date', 'narrative', 'debitamount', 'creditamount'],
};

/** As in "Deposits (SGD)". */
export const CURRENCY_SUFFIX = /\(([a-z]{3})\)$/i;

function namesIn(header: Row): string[] {
  return header.cells.map((name) => columnKey(name.replace(CURRENCY_SUFFIX, '')));
}

function layoutByHeader(header: Row): Layout | null {
  const names = namesIn(header);
  const positions = (role: Role): number[] =>
    NAMES[role].map((name) => names.indexOf(name)).filter((position) => position >= 0);
  const [[date], [amount], [credit], [debit]] = [
    positions('date'),
    positions('amount'),
    positions('credit'),
    positions('debit'),
  ];
  const bank = Object.keys(BANKS).find((key) => BANKS[key]?.every((name) => names.includes(name)));
  // A column that we do not know could be the one that says which way the money went.
  const isPlain = names.every((name) => Object.values(NAMES).flat().includes(name));
  const isClear = names.every((name, at) => !name || names.indexOf(name) === at);
  const text = positions('text');
  if (!(bank ?? isPlain) || !isClear || date === undefined || !text.length) return null;
  if ((credit ?? amount) === undefined) return null;

  const mapping: ColumnMapping = {
    date,
    dateOrder: 'dayFirst',
    text,
    ...(credit === undefined ? { amount } : { credit, debit }),
    payer: positions('payer')[0],
    currency: positions('currency')[0],
    balance: positions('balance')[0],
    status: positions('status')[0],
  };
  return { name: bank ?? 'Plain', mapping };
}

function layoutByShape({ cells: sample }: Row, rows: Row[]): Layout | null {
  const [date = '', second = '', third = '', fourth = ''] = sample;
  if (!looksLikeDay(date)) return null;
  const common = { date: 0, dateOrder: 'dayFirst' } as const;
  const width = sample.length;
  const from = (start: number): number[] =>
    Array.from({ length: width - start }, (_, at) => start + at);

  if (looksLikeNumber(second) && third && !/^[\d.,+-]+$|^[CD]R?$/i.test(third)) {
    const hasBalance = !fourth || looksLikeNumber(fourth);
    const isNarrow = hasBalance && rows.every(({ cells }) => !cells.slice(4).some(Boolean));
    const isSigned = rows.some(({ cells }) => /^[+-]/.test(cells[1] ?? ''));
    if (!isNarrow && !isSigned) return null;
    const columns = hasBalance ? { text: [2, ...from(4)], balance: 3 } : { text: from(2) };
    return { name: 'CBA, ANZ or NAB', mapping: { ...common, amount: 1, ...columns } };
  }
  if (
    /^[A-Z-]{2,5}$/.test(second) &&
    width >= 7 &&
    !third !== !fourth &&
    looksLikeNumber(third || fourth)
  ) {
    return { name: 'DBS/POSB', mapping: { ...common, debit: 2, credit: 3, text: from(4) } };
  }
  return null;
}

export function knownLayout({ header, rows }: Outline): Layout | null {
  if (header) return layoutByHeader(header);
  // Any of the first rows may show the layout, so that a damaged one is refused for its own fault.
  return (
    rows
      .slice(0, 3)
      .map((row) => layoutByShape(row, rows))
      .find(Boolean) ?? null
  );
}

function filled({ cells }: Row): string[] {
  return cells.filter(Boolean);
}

export function outlineOf(all: Row[]): Outline {
  const top = all.slice(0, MAX_TITLE_ROWS);
  const isEntry = (row: Row): boolean =>
    filled(row).length >= 3 && row.cells.some(looksLikeDay) && row.cells.some(looksLikeNumber);
  const isNames = (row: Row): boolean =>
    filled(row).length >= 3 &&
    !row.cells.some((cell) => looksLikeDay(cell) || looksLikeNumber(cell));

  const firstEntry = top.findIndex(isEntry);
  let at = top.findIndex(layoutByHeader);
  if (at < 0) at = top.slice(0, firstEntry < 0 ? undefined : firstEntry).findLastIndex(isNames);
  if (at >= 0)
    return { titles: all.slice(0, at), header: all[at] ?? null, rows: all.slice(at + 1) };

  // Without a header, a first row that is damaged must be refused, not taken for a title.
  const start = top.findIndex((row) => isEntry(row) || /^\d/.test(row.cells[0] ?? ''));
  return {
    titles: all.slice(0, Math.max(start, 0)),
    header: null,
    rows: start < 0 ? [] : all.slice(start),
  };
}

/** What a mapping is remembered by: the column names, or without them the first row's shape. */
export function signatureOf({ header, rows }: Outline): string {
  if (header) return namesIn(header).join(',').replace(/,+$/, '');
  const cells = rows[0]?.cells ?? [];
  return `${cells.length} columns, date in ${cells.findIndex(looksLikeDay)}`;
}
