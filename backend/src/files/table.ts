import { CsvError, parse, type Options } from 'csv-parse/sync';
import { badFile, fileText, quoted, tidy } from './text';

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 200;
const MAX_ROW_LENGTH = 50_000;
const OVERLONG_LINE = new RegExp(`^.{${MAX_ROW_LENGTH}}`, 'm');
const MAX_ROWS = 2_000_000;
/** How far down a header is looked for. */
export const MAX_TITLE_ROWS = 40;

const TOLERANT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  skip_empty_lines: true,
};

/** The separator that cuts the most rows into the same number of cells, and that number. */
function shapeOf(text: string): { delimiter: string; width: number } {
  const declared = /^"?sep=([^"\n])"?\n/i.exec(text)?.[1];
  let best = { delimiter: declared ?? ',', width: 1, cuts: 0 };
  for (const delimiter of declared ? [declared] : SEPARATORS) {
    const options = { ...TOLERANT, delimiter, skip_records_with_error: true, to: SAMPLE_ROWS };
    const cutsByWidth = new Map<number, number>();
    for (const { length: width } of parse(text.slice(0, MAX_ROW_LENGTH), options)) {
      const cuts = (cutsByWidth.get(width) ?? 0) + width - 1;
      cutsByWidth.set(width, cuts);
      if (cuts > best.cuts) best = { delimiter, width, cuts };
    }
  }
  return best;
}

/** Spreadsheets keep leading zeros by writing `="007"`. */
function cellText(cell: string): string {
  return cell && tidy(cell.replace(/^="(.*)"$/, '$1'));
}

/** Every row that holds something, with tidied cells. */
export function readRows(text: string): Row[] {
  if (OVERLONG_LINE.test(text)) {
    throw badFile(
      'This file has a line of over 50,000 characters, so it is not a table. Export it as CSV.',
    );
  }
  const { delimiter, width } = shapeOf(text);
  // The parser is slow on each row whose width differs from the first's, which may be a title.
  const usualRow = `""${delimiter.repeat(width - 1)}\n`;
  const rows: Row[] = [];
  let lastLine = 0;
  try {
    parse(usualRow + text, {
      ...TOLERANT,
      delimiter,
      on_record: (record, { lines, records }) => {
        if (records > MAX_ROWS) throw badFile('This file has over 2,000,000 rows. Split it.');
        const line = lines - record.join('').split('\n').length;
        const cells = record.map(cellText);
        if (cells.some(Boolean)) rows.push({ line, cells });
        lastLine = lines;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? 'a quotation mark is never closed, so the file may be cut off'
        : 'a quotation mark is out of place';
    throw badFile(`${cause}. Export the file again.`, lastLine);
  }
  return rows;
}

/** Column names compare without case, spaces or punctuation. */
export function columnKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Cells past the header's end mean that a separator inside a value has shifted the others. */
export function checkWidth({ line, cells }: Row, width: number): void {
  if (cells.length > width && cells.slice(width).some(Boolean)) {
    throw badFile(
      `there are more values than the ${width} columns. Put quotation marks round any value that holds the separator.`,
      line,
    );
  }
}

export interface Table<Key extends string> {
  header: Row;
  /** The rows under the header. */
  rows: Row[];
  has(key: Key): boolean;
  /** Empty where the file lacks the column. */
  cell(row: Row, key: Key): string;
  column(key: Key): string[];
}

/**
 * Reads a CSV file whose header may sit under title rows. `columns` gives the names that each
 * column may have, best first. Every column is needed unless it is `optional`.
 */
export function readTable<Key extends string>(
  bytes: Uint8Array,
  columns: Record<Key, readonly string[]>,
  { optional = [] }: { optional?: readonly NoInfer<Key>[] } = {},
): Table<Key> {
  const all = readRows(fileText(bytes));
  const keys = Object.keys(columns) as Key[];
  const candidates = all.slice(0, MAX_TITLE_ROWS).map((header, at) => {
    const names = header.cells.map(columnKey);
    const positionOf = (key: Key): number =>
      columns[key].map((name) => names.indexOf(columnKey(name))).find((found) => found >= 0) ?? -1;
    const positions = new Map(keys.map((key) => [key, positionOf(key)]));
    const missing = keys.filter((key) => positions.get(key) === -1 && !optional.includes(key));
    return { header, at, names, positions, missing };
  });

  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (!best) throw badFile('This file has no rows. Export it again.');
  const { header, at, names, positions, missing } = best;
  if (missing.length) {
    const wanted = missing.map((key) => quoted(columns[key][0] ?? key)).join(' or ');
    throw badFile(`No column is named ${wanted}. Name the columns in a header row.`);
  }
  for (const position of positions.values()) {
    if (position >= 0 && names.lastIndexOf(names[position] ?? '') !== position) {
      const name = quoted(header.cells[position] ?? '');
      throw badFile(`two columns are named ${name}. Remove one.`, header.line);
    }
  }

  const rows = all.slice(at + 1).filter((row) => !repeatsHeader(row, header));
  for (const row of rows) checkWidth(row, header.cells.length);
  const cell = (row: Row, key: Key): string => row.cells[positions.get(key) ?? -1] ?? '';
  return {
    header,
    rows,
    cell,
    has: (key) => positions.get(key) !== -1,
    column: (key) => rows.map((row) => cell(row, key)),
  };
}

/** Files pasted together repeat their header. */
export function repeatsHeader(row: Row, header: Row): boolean {
  return header.cells.every((name, position) => name === (row.cells[position] ?? ''));
}
