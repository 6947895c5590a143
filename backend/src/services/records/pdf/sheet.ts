import { buffer } from 'node:stream/consumers';
import { PALETTES } from '@wealth/domain/brand';
import PDFDocument from 'pdfkit';
import { lettersOf, RIGHT_TO_LEFT, runsOf, type Weight } from './fonts';

export const INK = PALETTES.light;
export const MARGIN = 44;
const A4 = { width: 595.28, height: 841.89 };
export const CONTENT_WIDTH = A4.width - 2 * MARGIN;
export const FOOTER_TOP = A4.height - 48;

export interface TextStyle {
  size: number;
  weight?: Weight;
  colour?: string;
  align?: 'left' | 'right';
}

/** With no features named, PDFKit shapes word by word from a cache: fast, but wrong from right to left. */
function shapingOf(text: string, style: TextStyle): PDFKit.Mixins.TextOptions {
  if (style.align === 'right') return { features: ['tnum'], lineBreak: false };
  return { features: RIGHT_TO_LEFT.test(text) ? ['kern'] : undefined, lineBreak: false };
}

/** A4 pages with a cursor, and text in any script. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  y = MARGIN;

  constructor(info: PDFKit.DocumentInfo) {
    this.pdf = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, lang: 'en', info });
  }

  /** Starts a new page unless this much fits on the current one, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= FOOTER_TOP - 12) return false;
    this.pdf.addPage();
    this.y = MARGIN;
    return true;
  }

  widthOf(text: string, style: TextStyle): number {
    return runsOf(text, style.weight ?? 'regular').reduce(
      (width, run) =>
        width +
        this.pdf
          .font(run.fontPath)
          .fontSize(style.size)
          .widthOfString(run.text, shapingOf(run.text, style)),
      0,
    );
  }

  /** One line, from its top. With `align: 'right'`, `x` is where it ends. */
  write(text: string, x: number, top: number, style: TextStyle): void {
    let left = style.align === 'right' ? x - this.widthOf(text, style) : x;
    this.pdf.fillColor(style.colour ?? INK.text).fontSize(style.size);
    for (const run of runsOf(text, style.weight ?? 'regular')) {
      this.pdf.font(run.fontPath);
      this.pdf.text(run.text, left, top + style.size, {
        ...shapingOf(run.text, style),
        baseline: 'alphabetic',
      });
      left += this.pdf.widthOfString(run.text, shapingOf(run.text, style));
    }
  }

  /** Breaks at spaces, and inside a word only where it is wider than a line. */
  wrap(text: string, width: number, style: TextStyle): string[] {
    const fits = (line: string): boolean => this.widthOf(line.trimEnd(), style) <= width;
    if (fits(text)) return [text];
    const pieces = text.split(/(?<=\s)/).flatMap((word) => (fits(word) ? word : lettersOf(word)));
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces) {
      if (line && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    return [...lines, line];
  }

  /** Wrapped text at the cursor. */
  paragraph(text: string, style: TextStyle, width = CONTENT_WIDTH): void {
    for (const line of this.wrap(text, width, style)) {
      this.makeRoom(style.size * 1.45);
      this.write(line, MARGIN, this.y, style);
      this.y += style.size * 1.45;
    }
  }

  rule(y: number, colour = INK.hairline): void {
    this.pdf.rect(MARGIN, y, CONTENT_WIDTH, 0.6).fill(colour);
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
