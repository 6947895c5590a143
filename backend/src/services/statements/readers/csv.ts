import type { ColumnMapping } from '@wealth/domain/banking/columnMapping';
import { cash, dec, type Decimal } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { dayReader } from '../../../files/dates';
import { looksLikeNumber, numberReader } from '../../../files/numbers';
import { readRows, type Row } from '../../../files/table';
import { badFile, quoted } from '../../../files/text';
import {
  CURRENCY_SUFFIX,
  knownLayout,
  outlineOf,
  signatureOf,
  type Layout,
  type Outline,
} from './csvLayouts';
import { amountCells, amountReader, cellAt, entryRows, refuseIfCutOff } from './csvRows';
import { joinText, type ClosingBalance, type Statement, type StatementEntry } from './statement';

export interface CsvOptions {
  /** For a file that names none. */
  currency?: string | undefined;
  /** The layout that staff have mapped for a signature. */
  mappedLayout?: (signature: string) => Layout | undefined;
}

/** The file is a table, and staff can say what its columns are. */
export class UnknownLayout extends Refusal {
  constructor(readonly outline: Outline) {
    const { line } = outline.header ?? outline.rows[0] ?? { line: 1 };
    const message = `Line ${line}: these columns are not a layout that we know. Upload the file in the console and say which holds the date, the amount and the description.`;
    super('unknown_layout', message, { field: 'file' });
  }
}

const UNBOOKED = /pending|unsettled|processing|failed|rejected|cancel/i;
const CURRENCY_CODE = /\b(?:SGD|HKD|AUD|USD|EUR|GBP|CNY|CNH|JPY|NZD|CAD|CHF|MYR)(?![A-Z])/g;
const CURRENCY_MARKS: Record<string, string> = {
  US: 'USD',
  S: 'SGD',
  SG: 'SGD',
  HK: 'HKD',
  A: 'AUD',
  AU: 'AUD',
};

/** The currency of the whole file, from its header or else its title rows. */
function namedCurrency({ header, titles }: Outline, mapping: ColumnMapping): string | undefined {
  const suffix =
    header && CURRENCY_SUFFIX.exec(cellAt(header, mapping.credit ?? mapping.amount))?.[1];
  const codes = new Set(titles.flatMap(({ cells }) => cells.join(' ').match(CURRENCY_CODE) ?? []));
  return suffix?.toUpperCase() ?? (codes.size === 1 ? [...codes][0] : undefined);
}

function currencyOfRow(row: Row, mapping: ColumnMapping): string | undefined {
  const written = cellAt(row, mapping.currency).normalize('NFKC').toUpperCase();
  if (/^[A-Z]{3}$/.test(written)) return written;
  if (written) throw badFile(`${quoted(written)} is not a currency. Write it like SGD.`, row.line);
  const amounts = amountCells(row, mapping).join(' ').toUpperCase();
  return amounts.match(CURRENCY_CODE)?.[0] ?? CURRENCY_MARKS[/([A-Z]+)\$/.exec(amounts)?.[1] ?? ''];
}

/** Each currency's balance after its newest entry, whichever way the file is sorted. */
function closingBalances(
  entries: StatementEntry[],
  balanceCells: Map<number, string>,
): ClosingBalance[] {
  const read = numberReader(balanceCells.values());
  const balanceAfter = ({ line }: StatementEntry): Decimal | null => {
    const cell = balanceCells.get(line) ?? '';
    return looksLikeNumber(cell) ? read(cell, line) : null;
  };
  return [...new Set(entries.map(({ currency }) => currency))].flatMap((currency) => {
    const own = entries.filter((entry) => entry.currency === currency);
    const [top, second, bottom] = [own[0], own[1], own.at(-1)];
    if (!top || !bottom) return [];
    const followsSecond =
      second &&
      balanceAfter(second)
        ?.plus(top.amount)
        .eq(balanceAfter(top) ?? 0);
    const newest =
      top.date > bottom.date || (top.date === bottom.date && followsSecond) ? top : bottom;
    const balance = balanceAfter(newest);
    return balance ? [{ account: '', currency, date: newest.date, amount: cash(balance) }] : [];
  });
}

export function readCsv(text: string, { currency, mappedLayout }: CsvOptions): Statement {
  const outline = outlineOf(readRows(text));
  if (!outline.header && !outline.rows.length) {
    throw badFile(
      "No entries were found in this file. Upload a camt.053, an MT940 or the bank's CSV.",
    );
  }
  const layout = mappedLayout?.(signatureOf(outline)) ?? knownLayout(outline);
  if (!layout) throw new UnknownLayout(outline);

  const { mapping } = layout;
  const listed = entryRows(outline, mapping);
  refuseIfCutOff(text, listed, outline, mapping);
  const rows = listed.filter((row) => !UNBOOKED.test(cellAt(row, mapping.status)));
  const dayOf = dayReader(
    rows.map((row) => cellAt(row, mapping.date)),
    mapping.dateOrder,
  );
  const amountOf = amountReader(rows, mapping);
  const fileCurrency = namedCurrency(outline, mapping) ?? currency ?? null;

  const entries = rows
    .map((row): StatementEntry => {
      const date = dayOf(cellAt(row, mapping.date), row.line);
      const { value, isReversal } = amountOf(row);
      return {
        line: row.line,
        date,
        amount: cash(value),
        currency: currencyOfRow(row, mapping) ?? fileCurrency,
        text: joinText(mapping.text.map((at) => cellAt(row, at))),
        payer: cellAt(row, mapping.payer) || null,
        bankId: null,
        isReversal,
      };
    })
    .filter(({ amount }) => !dec(amount).eq(0));

  const balanceCells = new Map(rows.map((row) => [row.line, cellAt(row, mapping.balance)]));
  return {
    format: `${layout.name} CSV`,
    entries,
    balances: closingBalances(entries, balanceCells),
    unbookedCount: listed.length - rows.length,
  };
}
