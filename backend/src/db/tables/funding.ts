import type { Generated, GeneratedAlways } from 'kysely';
import type { Conversion, HouseAccount } from '@wealth/domain/api/funding';
import type { Day } from '@wealth/domain/days';
import type { Currency } from '@wealth/domain/money';
import type { Recurrence } from '@wealth/domain/recurrence';
import type { Region } from '@wealth/domain/regions';
import type { Instant, Json, NullableInstant } from '../columns';

export interface FundingTables {
  bankAccounts: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    region: Region;
    holderName: string;
    bankCode: string;
    accountLast4: string;
    /** The encrypted account number; null once purged. */
    sealedNumber: Buffer | null;
    verified: boolean;
    triesLeft: number;
    removedAt: NullableInstant;
    createdAt: Instant;
  };
  /** The operator's own bank accounts, which deposits go to and payments come from. */
  houseAccounts: { region: Region; currency: Currency; details: Json<HouseAccount> };
  payments: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    kind: 'withdrawal' | 'payout' | 'verification';
    userId: string;
    bankAccountId: string;
    transactionId: string | null;
    region: Region;
    amount: string;
    currency: Currency;
    reference: string;
    status: Generated<'ready' | 'sent' | 'paid' | 'failed' | 'returned' | 'cancelled'>;
    reason: string | null;
    batchId: string | null;
    createdAt: Instant;
    settledAt: NullableInstant;
  };
  depositReferences: {
    reference: string;
    accountId: string;
    /** Null for a standing reference. */
    depositId: string | null;
    /** What was announced. */
    amount: string;
    currency: Currency;
  };
  creditedTransfers: {
    key: string;
    reference: string;
    amount: string;
    currency: Currency;
    depositId: string;
    /** Matched by hand, and not yet seen on a statement. */
    awaitsStatement: boolean;
  };
  withdrawals: {
    id: string;
    accountId: string;
    bankAccountId: string | null;
    toAccountId: string | null;
    fromCurrency: Currency;
    toCurrency: Currency;
    /** In `fromCurrency`; null while holdings are being sold. */
    raisedAmount: string | null;
    raisedAt: NullableInstant;
  };
  transferConversions: Conversion & { transactionId: string };
  recurringDeposits: Recurrence & {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    targetId: string;
    sourceId: string | null;
    reference: string | null;
    amount: string;
    currency: Currency;
    status: 'active' | 'paused';
    nextRunDate: Day;
    /** The morning of `nextRunDate`, or of the next business day. */
    runAt: Instant;
    skippedOn: Day | null;
    skipReason: string | null;
  };
}
