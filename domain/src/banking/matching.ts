import type { Finding } from '../api/statements';
import { isSameName } from '../funding/bankAccount';
import { dec } from '../money';

interface Transfer {
  amount: string;
  currency: string;
  text: string;
  payer: string | null;
}

export interface Announcement {
  amount: string;
  currency: string;
  legalName: string | null;
  /** A one-off reference that another transfer has used. */
  isSpent: boolean;
}

/** How banks without a column for the payer name one in the text. */
const NAMES_A_PAYER = /\b(?:FROM|FRM)\b/i;

function wordsOf(text: string): string[] {
  return text.match(/[\p{L}\p{M}'’]+/gu) ?? [];
}

/** A file that names no payer gives no cause for doubt. */
function isAnotherPayer({ payer, text }: Transfer, legalName: string): boolean {
  if (payer) return !isSameName(payer, legalName);
  if (!NAMES_A_PAYER.test(text)) return false;
  const words = wordsOf(text);
  const { length } = wordsOf(legalName);
  return !words.some((_, at) => isSameName(words.slice(at, at + length).join(' '), legalName));
}

/** Compares a transfer with what was announced under the one reference that it holds. */
export function compareTransfer(transfer: Transfer, announced: Announcement): Finding {
  if (isAnotherPayer(transfer, announced.legalName ?? '')) return 'other_payer';
  if (announced.isSpent) return 'already_credited';
  if (transfer.currency !== announced.currency) return 'different_currency';
  return dec(transfer.amount).eq(announced.amount) ? 'exact' : 'different_amount';
}
