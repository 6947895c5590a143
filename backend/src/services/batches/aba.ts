import { formatBsb } from '@wealth/domain/funding/bankAccount';
import { dec } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { tidy } from '../../files/text';
import type { PaymentOrder } from './paymentOrder';

const LINE_LENGTH = 120;
const CREDIT = '50';

/** Left-aligned, in the few characters that the format allows. Banks pay by number, not by name. */
function text(value: string, width: number, whenNothingIsLeft = ''): string {
  const plain = value.normalize('NFKD').replace(/\p{M}/gu, '').replace(/’/g, "'");
  const allowed = tidy(plain.replace(/[^A-Za-z0-9&'(),./-]/g, ' '));
  return (/[A-Za-z0-9]/.test(allowed) ? allowed : whenNothingIsLeft).slice(0, width).padEnd(width);
}

/** Right-aligned. A number is never shortened, since it would then be another. */
function digits(value: string, width: number, fill = '0'): string {
  if (value.length > width || !/^\d+$/.test(value)) {
    const message = `An ABA file holds at most ${width} digits where this batch needs another value. Check our bank account's details.`;
    throw new Refusal('not_for_aba', message);
  }
  return value.padStart(width, fill);
}

function cents(amount: string): string {
  return digits(dec(amount).times(100).toFixed(), 10);
}

function account({ bankCode, accountNumber }: { bankCode: string; accountNumber: string }): string {
  return formatBsb(digits(bankCode, 6)) + digits(accountNumber, 9, ' ');
}

function blank(width: number): string {
  return ' '.repeat(width);
}

export function writeAba({ name, from, payments, total, payOn }: PaymentOrder): string {
  if (!from.abaBank || !from.abaUserId) {
    const message = "Add the ABA bank code and user id to our bank account's details first.";
    throw new Refusal('aba_details_missing', message);
  }
  const header = [
    `0${blank(17)}01`,
    text(from.abaBank, 3),
    blank(7),
    text(from.payee, 26, 'PAYER'),
    digits(from.abaUserId, 6),
    text(name.replaceAll('-', ''), 12),
    payOn.replace(/^..(..)-(..)-(..)$/, '$3$2$1'),
  ];
  const details = payments.map((payment) => [
    `1${account(payment)} ${CREDIT}`,
    cents(payment.amount),
    text(payment.holderName, 32, 'ACCOUNT HOLDER'),
    text(payment.reference, 18),
    account(from),
    text(from.payee, 16, 'PAYER'),
    digits('0', 8),
  ]);
  const footer = [
    `7999-999${blank(12)}`,
    cents(total),
    cents(total),
    cents('0'),
    blank(24),
    digits(String(payments.length), 6),
  ];
  return [header, ...details, footer]
    .map((line) => `${line.join('').padEnd(LINE_LENGTH)}\r\n`)
    .join('');
}
