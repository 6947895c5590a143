import type { Day } from '@wealth/domain/days';
import type { Currency } from '@wealth/domain/money';

/** All that a payment file says. */
export interface PaymentOrder {
  name: string;
  createdAt: string;
  payOn: Day;
  currency: Currency;
  total: string;
  from: {
    payee: string;
    bankCode: string;
    accountNumber: string;
    swift: string | null;
    abaBank: string | null;
    abaUserId: string | null;
  };
  payments: {
    id: string;
    amount: string;
    reference: string;
    holderName: string;
    bankCode: string;
    accountNumber: string;
  }[];
}

/** Ids in a payment file hold 35 characters, one too few for a UUID with its hyphens. */
export function endToEndId(paymentId: string): string {
  return paymentId.replaceAll('-', '');
}
