import { BRAND } from '@wealth/domain/brand';
import { CONTENT_WIDTH, FOOTER_TOP, INK, MARGIN, Sheet, type TextStyle } from './sheet';
import { drawTable, heightToStart, type PdfTable } from './table';

export interface PdfFigure {
  label: string;
  value: string;
  tone?: 'gain' | 'loss';
}

export interface PdfSection {
  heading: string;
  caption?: string;
  /** Up to four, in a band under the heading. */
  figures?: PdfFigure[];
  tables: PdfTable[];
}

/** Who a document is for and from. */
export interface Letterhead {
  holderName: string;
  holderEmail: string;
  entityName: string;
  issuedOn: string;
  issuedAt: Date;
  isSandbox: boolean;
}

export interface PdfDocument {
  title: string;
  /** Such as the period that it covers. */
  subtitle: string;
  letterhead: Letterhead;
  sections: PdfSection[];
  notes?: string[];
}

const RIGHT_EDGE = MARGIN + CONTENT_WIDTH;
const SMALL: TextStyle = { size: 8, colour: INK.subtleText };
const BAND_HEIGHT = 52;

function drawMasthead(sheet: Sheet, { title, subtitle, letterhead }: PdfDocument): void {
  const { pdf } = sheet;
  const gradient = pdf.linearGradient(MARGIN, MARGIN, MARGIN + 26, MARGIN + 26);
  pdf.roundedRect(MARGIN, MARGIN, 26, 26, 7);
  pdf.fill(gradient.stop(0, INK.actionFill).stop(1, INK.actionFillEnd));
  pdf.save().translate(MARGIN, MARGIN).path('M6 17.5l5-5 3.5 3.5L20 9.5');
  pdf.lineWidth(2).lineCap('round').lineJoin('round').stroke(INK.onAction).restore();
  sheet.write(BRAND.name, MARGIN + 34, MARGIN + 5.5, { size: 11, weight: 'bold' });
  sheet.write(`Issued ${letterhead.issuedOn}`, RIGHT_EDGE, MARGIN + 8, {
    ...SMALL,
    align: 'right',
  });

  sheet.y = MARGIN + 48;
  sheet.paragraph(title, { size: 22, weight: 'bold' });
  sheet.paragraph(subtitle, { size: 11, colour: INK.subtleText });
  sheet.y += 10;
  sheet.paragraph(letterhead.holderName, { size: 11, weight: 'bold' });
  sheet.paragraph(letterhead.holderEmail, { ...SMALL, size: 9 });
  sheet.y += 20;
}

function drawFigures(sheet: Sheet, figures: PdfFigure[]): void {
  sheet.pdf.roundedRect(MARGIN, sheet.y, CONTENT_WIDTH, BAND_HEIGHT, 8).fill(INK.raised);
  const width = (CONTENT_WIDTH - 14) / figures.length;
  figures.forEach(({ label, value, tone }, index) => {
    const x = MARGIN + 14 + index * width;
    const style: TextStyle = { size: 13, weight: 'bold', colour: INK[tone ?? 'text'] };
    const size = Math.min(style.size, (style.size * (width - 10)) / sheet.widthOf(value, style));
    sheet.write(label, x, sheet.y + 10, SMALL);
    sheet.write(value, x, sheet.y + 24, { ...style, size });
  });
  sheet.y += BAND_HEIGHT + 14;
}

function drawSection(sheet: Sheet, { heading, caption, figures, tables }: PdfSection): void {
  sheet.makeRoom(
    42 + (figures ? BAND_HEIGHT + 14 : 0) + (tables[0] ? heightToStart(tables[0]) : 0),
  );
  sheet.paragraph(heading, { size: 14, weight: 'bold' });
  if (caption) sheet.paragraph(caption, { ...SMALL, size: 9 });
  sheet.y += 8;
  if (figures) drawFigures(sheet, figures);
  for (const table of tables) drawTable(sheet, table);
  sheet.y += 10;
}

function drawFooters(sheet: Sheet, { letterhead }: PdfDocument): void {
  const { count } = sheet.pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    sheet.pdf.switchToPage(page);
    sheet.rule(FOOTER_TOP);
    sheet.write(letterhead.entityName, MARGIN, FOOTER_TOP + 8, SMALL);
    const pageLabel = `Page ${page + 1} of ${count}`;
    sheet.write(pageLabel, RIGHT_EDGE, FOOTER_TOP + 8, { ...SMALL, align: 'right' });
    if (letterhead.isSandbox) {
      const warning = 'Sandbox: simulated money and prices. This is not a financial record.';
      sheet.write(warning, MARGIN, FOOTER_TOP + 20, { ...SMALL, colour: INK.caution });
    }
  }
}

/** Lays out a statement of any kind on the platform's paper. */
export function renderPdf(document: PdfDocument): Promise<Buffer> {
  const { title, subtitle, letterhead, sections, notes = [] } = document;
  const sheet = new Sheet({
    Title: `${title}, ${subtitle}`,
    Author: letterhead.entityName,
    CreationDate: letterhead.issuedAt,
  });
  drawMasthead(sheet, document);
  for (const section of sections) drawSection(sheet, section);
  if (notes.length > 0) sheet.makeRoom(notes.length * 24);
  for (const note of notes) {
    sheet.paragraph(note, SMALL);
    sheet.y += 3;
  }
  drawFooters(sheet, document);
  return sheet.finish();
}
