import { Refusal } from '@wealth/domain/refusal';

/** Refuses a whole file. The message names the cause and what to do. */
export function badFile(message: string, line?: number): Refusal {
  return new Refusal('bad_file', line ? `Line ${line}: ${message}` : message, { field: 'file' });
}

/** A value from a file, short enough for a message. */
export function quoted(value: string): string {
  return `"${value.length > 40 ? `${value.slice(0, 40)}…` : value}"`;
}

const SAVE_AS_CSV = 'Open it in a spreadsheet and save it as "CSV UTF-8".';

const UNSUPPORTED: [opening: RegExp, message: string][] = [
  [
    /^\xD0\xCF\p{Cc}\xE0/u,
    `This is an Excel workbook (.xls), which cannot be read. ${SAVE_AS_CSV}`,
  ],
  [
    /^PK\p{Cc}/u,
    'This is an Excel workbook (.xlsx) or a zip archive, which cannot be read. Save a workbook as "CSV UTF-8"; unpack an archive.',
  ],
  [/^%PDF/, 'This is a PDF, which cannot be read. Export the data as CSV instead.'],
  [
    /^[^<\n]{0,8}<(!doctype html|html|table)/i,
    `This is a web page, even if it is named .xls. ${SAVE_AS_CSV}`,
  ],
];

/** A file's text, with `\n` for every kind of line end. */
export function fileText(bytes: Uint8Array): string {
  const opening = String.fromCharCode(...bytes.subarray(0, 32));
  const [, unsupported] = UNSUPPORTED.find(([signature]) => signature.test(opening)) ?? [];
  if (unsupported) throw badFile(unsupported);

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw badFile('This file is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in a spreadsheet).');
  }
  if (!/\S/.test(text)) throw badFile('This file is empty. Export it again.');
  return text.replace(/\r\n?/g, '\n');
}

/** One line of storable text: no control characters, and single spaces. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}
