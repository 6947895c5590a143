import { badFile, fileText } from '../../../files/text';
import { readCamt } from './camt';
import { readCsv, type CsvOptions } from './csv';
import { readMt940 } from './mt940';
import type { Statement, StatementEntry } from './statement';

/** Reads a statement by its content, whatever the file is named. It needs no database. */
export function readStatement(bytes: Uint8Array, options: CsvOptions = {}): Statement {
  const text = fileText(bytes);
  if (/^\s*</.test(text)) return readCamt(text);
  if (/(^|\n|\{4:) *:20:/.test(text.slice(0, 2000))) return readMt940(text);
  return readCsv(text, options);
}

export function currencyOf({ currency }: StatementEntry, remedy: string): string {
  if (!currency) throw badFile(`This file does not name its currency. ${remedy}`);
  return currency;
}
