import type { ColumnMapping } from '@wealth/domain/banking/columnMapping';
import { ZERO, type Decimal } from '@wealth/domain/money';
import { numberReader } from '../../../files/numbers';
import { checkWidth, repeatsHeader, type Row } from '../../../files/table';
import { badFile, quoted } from '../../../files/text';
import type { Outline } from './csvLayouts';
import { ASK_AGAIN } from './statement';

const SUMMARY =
  /^(sub ?|grand )?totals?\b|^(opening|closing|ledger|available|previous) balance|^balance\b|(brought|carried) forward/i;
const NO_AMOUNT = /^[-–]?$/;

export function cellAt({ cells }: Row, position: number | undefined): string {
  return cells[position ?? -1] ?? '';
}

/** The amounts that a row holds. Banks fill the unused side with a dash. */
export function amountCells(row: Row, { amount, credit, debit }: ColumnMapping): string[] {
  return [amount, credit, debit]
    .map((at) => cellAt(row, at))
    .filter((cell) => !NO_AMOUNT.test(cell));
}

/** Without a header to count cells by, an unquoted 1,250.00 shows only as "1" beside "250.00". */
function refuseSplitAmount(row: Row, { amount, text }: ColumnMapping): void {
  if (amount === undefined || !text.includes(amount + 1)) return;
  if (
    /^[+-]?\d+,(\d{3}(\.\d\d)?|\d\d)$/.test(`${cellAt(row, amount)},${cellAt(row, amount + 1)}`)
  ) {
    throw badFile('a comma has split this amount in two. Put quotation marks round it.', row.line);
  }
}

/** One row for each entry, with the text that runs on in dateless rows joined to it. */
export function entryRows({ header, rows }: Outline, mapping: ColumnMapping): Row[] {
  const entries: Row[] = [];
  for (const row of rows) {
    if (header && repeatsHeader(row, header)) continue;
    if (header) checkWidth(row, header.cells.length);
    else refuseSplitAmount(row, mapping);
    const date = cellAt(row, mapping.date);
    const hasAmount = amountCells(row, mapping).length > 0;
    const isDated = /\d/.test(date) && (hasAmount || /^\d/.test(date));
    if (!(isDated && hasAmount) && row.cells.some((cell) => SUMMARY.test(cell))) continue;

    const previous = entries.at(-1);
    if (isDated || hasAmount) entries.push(row);
    else if (!date && previous) {
      for (const at of mapping.text.filter((column) => cellAt(row, column))) {
        const start = cellAt(previous, at);
        previous.cells[at] = start ? `${start} ${cellAt(row, at)}` : cellAt(row, at);
      }
    }
  }
  return entries;
}

/** A download that stops early leaves a last row with fewer cells, or half a number. */
export function refuseIfCutOff(
  text: string,
  rows: Row[],
  { header }: Outline,
  mapping: ColumnMapping,
): void {
  const last = rows.at(-1);
  if (!last || text.endsWith('\n')) return;
  const others = rows.slice(0, -1);
  const end = last.cells.length - 1;
  const isShort = others.length
    ? others.every(({ cells }) => cells.length > last.cells.length)
    : last.cells.length < (header?.cells.length ?? 0);
  const hasCents = (cell: string): boolean => /[.,]\d\d\D*$/.test(cell);
  const lostItsCents =
    [mapping.amount, mapping.credit, mapping.debit].includes(end) &&
    /^[^0]/.test(cellAt(last, end)) &&
    !hasCents(cellAt(last, end)) &&
    others.length > 0 &&
    others.every((row) => amountCells(row, mapping).some(hasCents));
  if (isShort || lostItsCents) throw badFile(`the file is cut off here. ${ASK_AGAIN}`, last.line);
}

export function amountReader(
  rows: Row[],
  mapping: ColumnMapping,
): (row: Row) => { value: Decimal; isReversal: boolean } {
  const read = numberReader(rows.flatMap((row) => amountCells(row, mapping)));
  const valueAt = (row: Row, at: number | undefined): Decimal =>
    NO_AMOUNT.test(cellAt(row, at)) ? ZERO : read(cellAt(row, at), row.line);
  // Some banks write every debit with a minus. Among plain ones, a minus undoes a debit.
  const debitsArePlain = rows.some((row) => valueAt(row, mapping.debit).gt(0));

  return (row) => {
    if (!amountCells(row, mapping).length) {
      throw badFile(`this entry has no amount; the file may be cut off. ${ASK_AGAIN}`, row.line);
    }
    if (mapping.amount !== undefined) {
      const value = valueAt(row, mapping.amount);
      if (mapping.direction === undefined) return { value, isReversal: false };
      const side = cellAt(row, mapping.direction);
      if (/^(c|cr|crdt|credit|in|deposit)$/i.test(side)) return { value, isReversal: value.lt(0) };
      if (/^(d|dr|db|dbit|debit|out|withdrawal)$/i.test(side))
        return { value: value.abs().neg(), isReversal: false };
      throw badFile(`${quoted(side)} says neither credit nor debit. Write CR or DR.`, row.line);
    }
    const [credit, debit] = [valueAt(row, mapping.credit), valueAt(row, mapping.debit)];
    if (!credit.eq(0) && !debit.eq(0)) {
      throw badFile('this entry has both money in and money out. Check its columns.', row.line);
    }
    const value = debitsArePlain ? credit.minus(debit) : credit.plus(debit);
    return { value, isReversal: credit.lt(0) || (debitsArePlain && debit.lt(0)) };
  };
}
