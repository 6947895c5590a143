import { daysBetween, isDay, type Day } from '@wealth/domain/days';
import { cash, dec } from '@wealth/domain/money';
import { badFile, quoted, tidy } from '../../../files/text';
import { ASK_AGAIN, joinText, type Statement, type StatementEntry } from './statement';

interface Field {
  tag: string;
  line: number;
  lines: string[];
}

const TAG = /^(?:.*\{4:)? *:(\d{2}[A-Z]?|NS):/;
const END_OF_MESSAGE = /^-(\}.*|\s*)$/;
const AMOUNT = String.raw`(\d{1,15}(?:,\d{0,2}0*)?)`;
const BALANCE = new RegExp(String.raw`^([CD])(\d{6})([A-Z]{3})${AMOUNT}$`);
/** Value date, booking date, side, funds letter, amount, type, our reference, the bank's. */
const ENTRY = new RegExp(
  String.raw`^(\d{6})(\d{4}| {4})?(R?[CD])[A-Z]?${AMOUNT}[A-Z].{3}(.*?)(?://(.*))?$`,
);

function fieldsOf(text: string): Field[] {
  const fields: Field[] = [];
  let open: Field | undefined;
  for (const [index, raw] of text.split('\n').entries()) {
    // Some banks frame each message in control bytes.
    const content = raw.replace(/[^\P{Cc}\t]/gu, '');
    const [opening, tag] = TAG.exec(content) ?? [];
    if (opening && tag) {
      open = { tag, line: index + 1, lines: [content.slice(opening.length)] };
      fields.push(open);
    } else if (END_OF_MESSAGE.test(content)) {
      open = undefined;
    } else {
      open?.lines.push(content);
    }
  }
  return fields;
}

function partsOf(field: Field, pattern: RegExp, what: string): (string | undefined)[] {
  const value = field.lines[0]?.trim() ?? '';
  const parts = pattern.exec(value);
  if (!parts) {
    throw badFile(
      `${quoted(value)} is not ${what}; the file may be cut off. ${ASK_AGAIN}`,
      field.line,
    );
  }
  return parts.slice(1);
}

function dayFrom(line: number, yymmdd = ''): Day {
  const day = yymmdd.replace(/(..)(..)(..)/, '20$1-$2-$3');
  if (!isDay(day)) throw badFile(`${quoted(yymmdd)} is not a date. ${ASK_AGAIN}`, line);
  return day;
}

/** The booking date has no year, and can fall across New Year from the value date. */
function bookingDay(valueDay: Day, mmdd = ''): Day {
  const nearby = [-1, 0, 1]
    .map((shift) => `${+valueDay.slice(0, 4) + shift}-${mmdd.slice(0, 2)}-${mmdd.slice(2)}`)
    .find((day) => isDay(day) && Math.abs(daysBetween(valueDay, day)) < 183);
  return nearby ?? valueDay;
}

function signed(isMoneyIn: boolean, amount = ''): string {
  return cash(dec(amount.replace(',', '.')).times(isMoneyIn ? 1 : -1));
}

function readEntry(field: Field, currency: string): StatementEntry {
  const [valueDate, bookingDate, side, amount, ours = '', banks = ''] = partsOf(
    field,
    ENTRY,
    'an entry',
  );
  const named = (reference: string): string => tidy(reference).replace(/^NONREF$/, '');
  return {
    line: field.line,
    date: bookingDay(dayFrom(field.line, valueDate), bookingDate),
    // A reversed debit (RD) brings money in, and a reversed credit (RC) takes it out.
    amount: signed(side === 'C' || side === 'RD', amount),
    currency,
    text: joinText([named(ours), tidy(field.lines.slice(1).join(''))]),
    payer: null,
    bankId: named(banks) || null,
    isReversal: side === 'RC' || side === 'RD',
  };
}

/** Lines break in the middle of words, as do the numbered subfields (`?20`) of some banks. */
function addNarrative(entry: StatementEntry, { lines }: Field): void {
  let narrative = lines.join('');
  let payer = /\/(?:ORDP\/+(?:NAME\/)?|NAME\/)([^/]+)/.exec(narrative)?.[1];
  if (/^\d{3}\?\d\d/.test(narrative)) {
    narrative = narrative.replace(/\?(2[1-9]|33|6[1-3])/g, '');
    payer = /\?32([^?]+)/.exec(narrative)?.[1];
    narrative = narrative.replace(/\?\d\d/g, ' ');
  }
  entry.text = joinText([tidy(narrative), entry.text]);
  entry.payer ??= payer ? tidy(payer) : null;
}

export function readMt940(text: string): Statement {
  const statement: Statement = { format: 'MT940', entries: [], balances: [], unbookedCount: 0 };
  let open: { line: number; account: string; currency?: string; last?: StatementEntry } | undefined;
  const refuseIfOpen = (): void => {
    if (!open) return;
    const cause = 'the statement that starts here has no closing balance, so it is cut off.';
    throw badFile(`${cause} ${ASK_AGAIN}`, open.line);
  };

  for (const field of fieldsOf(text)) {
    const { tag, line } = field;
    if (tag === '20') {
      refuseIfOpen();
      open = { line, account: '' };
    } else if (tag === '34F') {
      throw badFile('this is an interim report (MT942). Download the end-of-day MT940.', line);
    } else if (tag === '61') {
      if (!open?.currency) throw badFile(`this entry has no opening balance. ${ASK_AGAIN}`, line);
      open.last = readEntry(field, open.currency);
      if (!dec(open.last.amount).eq(0)) statement.entries.push(open.last);
    } else if (open && tag === '25') {
      open.account = tidy(field.lines.join(''));
    } else if (open?.last && tag === '86') {
      addNarrative(open.last, field);
    } else if (open && /^6[02]/.test(tag)) {
      const [side, date, currency = '', amount] = partsOf(field, BALANCE, 'a balance');
      open.currency = currency;
      if (tag.startsWith('60')) continue;
      const balance = { date: dayFrom(line, date), amount: signed(side === 'C', amount) };
      statement.balances.push({ account: open.account, currency, ...balance });
      open = undefined;
    }
  }
  refuseIfOpen();
  return statement;
}
