import { isDay, type Day } from '@wealth/domain/days';
import { cash, dec, sum, type Decimal } from '@wealth/domain/money';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { badFile, quoted, tidy } from '../../../files/text';
import {
  ASK_AGAIN,
  joinText,
  type ClosingBalance,
  type Statement,
  type StatementEntry,
} from './statement';

const parser = new XMLParser({
  parseTagValue: false,
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== 'Ccy',
  attributeNamePrefix: '',
  captureMetaData: true,
  // Otherwise each element's path is built as text, for callbacks that we do not use.
  jPath: false,
  // Without this, numeric references such as &#233; stay undecoded.
  htmlEntities: true,
});
const POSITION = XMLParser.getMetaDataSymbol() as symbol;

/** Every element at a path such as `NtryDtls/TxDtls`. */
function all(from: unknown, path: string): unknown[] {
  if (Array.isArray(from)) return from.flatMap((each) => all(each, path));
  const slash = path.indexOf('/');
  const child = (from as Record<string, unknown> | undefined)?.[
    slash < 0 ? path : path.slice(0, slash)
  ];
  if (child === undefined) return [];
  if (slash >= 0) return all(child, path.slice(slash + 1));
  return Array.isArray(child) ? child : [child];
}

function texts(from: unknown, ...paths: string[]): string[] {
  return paths
    .flatMap((path) => all(from, path))
    .map((node) => (typeof node === 'string' ? tidy(node) : ''))
    .filter(Boolean);
}

function first(from: unknown, ...paths: string[]): string {
  return texts(from, ...paths)[0] ?? '';
}

/** Gives each element's line. Asked in the file's order, it passes over the text once. */
function lineFinder(text: string): (element: unknown) => number {
  let line = 1;
  let lineEnd = text.indexOf('\n');
  return (element) => {
    const start = (element as Record<symbol, { startIndex?: number } | undefined>)[POSITION];
    while (lineEnd !== -1 && lineEnd < (start?.startIndex ?? 0)) {
      line += 1;
      lineEnd = text.indexOf('\n', lineEnd + 1);
    }
    return line;
  };
}

interface Money {
  value: Decimal;
  currency: string;
}

function moneyAt(element: unknown, path: string): Money | null {
  const value = first(element, `${path}/#text`);
  const currency = first(element, `${path}/Ccy`);
  const isValid = /^\d{1,15}(\.\d{0,2}0*)?$|^\.\d{1,2}$/.test(value) && /^[A-Z]{3}$/.test(currency);
  return isValid ? { value: dec(value), currency } : null;
}

function signedMoney(element: unknown, line: number): Money {
  const money = moneyAt(element, 'Amt');
  const side = first(element, 'CdtDbtInd');
  if (!money) {
    const written = quoted(first(element, 'Amt/#text', 'Amt'));
    throw badFile(`${written} is not an amount in cents with a currency. ${ASK_AGAIN}`, line);
  }
  if (side !== 'CRDT' && side !== 'DBIT') {
    throw badFile(`this amount is marked neither CRDT nor DBIT. ${ASK_AGAIN}`, line);
  }
  return side === 'CRDT' ? money : { ...money, value: money.value.neg() };
}

function dayAt(element: unknown, names: string[], line: number): Day {
  const day = first(element, ...names.flatMap((name) => [`${name}/Dt`, `${name}/DtTm`]));
  if (!isDay(day.slice(0, 10))) throw badFile(`${quoted(day)} is not a date. ${ASK_AGAIN}`, line);
  return day.slice(0, 10);
}

/** Banks cut long remittance text into lines of 35 or 140 characters, in the middle of words. */
function remittanceOf(detail: unknown): string {
  const lines = texts(detail, 'RmtInf/Ustrd');
  return tidy(lines.map((part) => (part.length % 35 ? `${part} ` : part)).join(''));
}

function textOf(entry: unknown, detail: unknown): string {
  const parts = [
    remittanceOf(detail),
    ...texts(detail, 'RmtInf/Strd/CdtrRefInf/Ref', 'RmtInf/Strd/RfrdDocInf/Nb'),
    ...texts(detail, 'RmtInf/Strd/AddtlRmtInf', 'Refs/EndToEndId', 'Refs/PmtInfId', 'AddtlTxInf'),
    ...texts(detail, 'RtrInf/Rsn/Cd', 'RtrInf/AddtlInf'),
    ...texts(entry, 'NtryDtls/Btch/PmtInfId', 'AddtlNtryInf'),
  ];
  return joinText(parts.filter((part) => part !== 'NOTPROVIDED'));
}

/** An entry that is a batch becomes one entry for each of its transfers. */
function readEntry(entry: unknown, line: number): StatementEntry[] {
  const total = signedMoney(entry, line);
  const details = all(entry, 'NtryDtls/TxDtls');
  const date = dayAt(entry, ['BookgDt', 'ValDt'], line);
  const isReversal = ['true', '1'].includes(first(entry, 'RvslInd'));

  const transfer = (value: Decimal, detail: unknown): StatementEntry => ({
    line,
    date,
    amount: cash(value),
    currency: total.currency,
    text: textOf(entry, detail),
    payer: first(detail, 'RltdPties/Dbtr/Nm', 'RltdPties/Dbtr/Pty/Nm') || null,
    bankId: first(detail, 'Refs/AcctSvcrRef') || first(entry, 'AcctSvcrRef') || null,
    isReversal: isReversal || (value.gt(0) && all(detail, 'RtrInf').length > 0),
  });
  if (details.length <= 1) return [transfer(total.value, details[0])];

  const transfers = details.map((detail) => {
    const money = ['Amt', 'AmtDtls/TxAmt/Amt', 'AmtDtls/InstdAmt/Amt']
      .map((path) => moneyAt(detail, path))
      .find((found) => found?.currency === total.currency);
    const value = money?.value ?? dec(0);
    const side = first(detail, 'CdtDbtInd') || first(entry, 'CdtDbtInd');
    return transfer(side === 'DBIT' ? value.neg() : value, detail);
  });
  if (!sum(transfers.map(({ amount }) => amount)).eq(total.value)) {
    throw badFile(
      "the transfers in this batch do not add up to its amount. Ask the bank for a statement with each transfer's amount.",
      line,
    );
  }
  return transfers;
}

function parseDocument(text: string): unknown {
  if (/<!DOCTYPE/i.test(text)) {
    throw badFile(`This XML has a document type, which no bank statement has. ${ASK_AGAIN}`);
  }
  const validity = XMLValidator.validate(text.trimStart());
  if (validity !== true) {
    const isWhole = /<\/(\w+:)?Document>$/.test(text.trimEnd().slice(-80));
    const cause = isWhole ? `the XML is broken (${validity.err.msg})` : 'the file is cut off';
    const line = isWhole ? validity.err.line : text.trimEnd().split('\n').length;
    throw badFile(`${cause}. ${ASK_AGAIN}`, line);
  }
  try {
    return parser.parse(text);
  } catch (error) {
    throw badFile(`This XML cannot be read (${(error as Error).message}). ${ASK_AGAIN}`);
  }
}

/** Any version of camt.053, with any number of statements. */
export function readCamt(text: string): Statement {
  const statements = all(parseDocument(text), 'Document/BkToCstmrStmt/Stmt');
  if (!statements.length) {
    throw badFile('This XML is not a camt.053 statement. Download the end-of-day statement.');
  }

  const lineOf = lineFinder(text);
  const balances: ClosingBalance[] = [];
  let unbookedCount = 0;
  const entries = statements.flatMap((statement) => {
    const account = first(statement, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id');
    for (const balance of all(statement, 'Bal')) {
      if (first(balance, 'Tp/CdOrPrtry/Cd') !== 'CLBD') continue;
      const line = lineOf(balance);
      const { value, currency } = signedMoney(balance, line);
      balances.push({ account, currency, amount: cash(value), date: dayAt(balance, ['Dt'], line) });
    }
    const listed = all(statement, 'Ntry');
    const booked = listed.filter((entry) => ['BOOK', ''].includes(first(entry, 'Sts', 'Sts/Cd')));
    unbookedCount += listed.length - booked.length;
    return booked.flatMap((entry) => readEntry(entry, lineOf(entry)));
  });

  const moved = entries.filter(({ amount }) => !dec(amount).eq(0));
  return { format: 'camt.053', entries: moved, balances, unbookedCount };
}
