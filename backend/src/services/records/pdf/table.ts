import { CONTENT_WIDTH, INK, MARGIN, type Sheet, type TextStyle } from './sheet';

export interface PdfTable {
  title?: string;
  /** `share` is the column's width relative to the others, 1 by default. */
  columns: { label: string; align?: 'right'; share?: number }[];
  rows: string[][];
  /** A last row in bold. */
  total?: string[];
  /** Shown when there are no rows. Without it, an empty table is left out. */
  empty?: string;
}

const HEAD: TextStyle = { size: 7.5, weight: 'bold', colour: INK.subtleText };
const CELL: TextStyle = { size: 8.5 };
const LINE_HEIGHT = 12;
const PADDING = 4;
const GUTTER = 8;
const SHORT_TABLE_ROWS = 12;

interface Row {
  height: number;
  draw(): void;
}

function layOutRow(sheet: Sheet, { columns }: PdfTable, texts: string[], base: TextStyle): Row {
  const perShare = CONTENT_WIDTH / columns.reduce((total, { share = 1 }) => total + share, 0);
  let edge = MARGIN;
  const cells = columns.map(({ align, share = 1 }, index) => {
    const width = share * perShare;
    const x = align ? edge + width : edge;
    edge += width;
    const text = texts[index] ?? '';
    const style: TextStyle = { ...base, align: align ?? 'left' };
    if (!align) return { x, style, lines: sheet.wrap(text, width - GUTTER, style) };
    // A figure shrinks to fit, since one broken over two lines would read as two.
    const size = Math.min(style.size, (style.size * (width - 2)) / sheet.widthOf(text, style));
    return { x, style: { ...style, size }, lines: [text] };
  });
  const height = Math.max(...cells.map(({ lines }) => lines.length)) * LINE_HEIGHT + 2 * PADDING;
  return {
    height,
    draw() {
      for (const { x, style, lines } of cells) {
        lines.forEach((line, index) => {
          sheet.write(line, x, sheet.y + PADDING + index * LINE_HEIGHT, style);
        });
      }
      sheet.y += height;
      sheet.rule(sheet.y);
    },
  };
}

/** A short table stays on one page, and a long one starts with a few rows. */
export function heightToStart({ rows }: PdfTable): number {
  return ((rows.length <= SHORT_TABLE_ROWS ? rows.length : 2) + 3) * (LINE_HEIGHT + 2 * PADDING);
}

/** The head repeats on each page. */
export function drawTable(sheet: Sheet, table: PdfTable): void {
  const { title, columns, rows, total, empty } = table;
  if (!rows.length && !empty) return;
  sheet.makeRoom(heightToStart(table));
  if (title) sheet.paragraph(title, { size: 10, weight: 'bold' });

  if (rows.length) {
    const labels = columns.map(({ label }) => label);
    const head = layOutRow(sheet, table, labels, HEAD);
    const body = rows.map((texts) => layOutRow(sheet, table, texts, CELL));
    if (total) body.push(layOutRow(sheet, table, total, { ...CELL, weight: 'bold' }));
    head.draw();
    for (const row of body) {
      if (sheet.makeRoom(row.height)) head.draw();
      row.draw();
    }
  } else if (empty) {
    sheet.paragraph(empty, { ...CELL, colour: INK.subtleText });
  }
  sheet.y += 16;
}
