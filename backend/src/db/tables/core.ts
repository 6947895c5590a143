import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { Transaction } from '@wealth/domain/api/transactions';
import type { User } from '@wealth/domain/api/user';
import type { AccountType, CustomerPocket, LineKind, PlatformPocket } from '@wealth/domain/ledger';
import type { Currency } from '@wealth/domain/money';
import type { Instant, Json, NullableInstant } from '../columns';

export interface CoreTables {
  /** Facts about the installation: its mode, its clock, its settings. */
  platformState: { key: string; value: Json<unknown> };
  users: Omit<User, 'id' | 'role' | 'kycStatus' | 'createdAt' | 'deletionRequestedAt'> & {
    id: Generated<string>;
    role: Generated<User['role']>;
    kycStatus: Generated<User['kycStatus']>;
    deletionRequestedAt: NullableInstant;
    createdAt: Instant;
  };
  accounts: {
    id: Generated<string>;
    userId: string;
    type: AccountType;
    name: string;
    /** The currency that the account is valued in. */
    currency: Currency;
    closedAt: NullableInstant;
    createdAt: Instant;
  };
  journalEntries: {
    id: GeneratedAlways<number>;
    key: string;
    relatedId: string | null;
    postedAt: Instant;
  };
  journalLines: {
    entryId: number;
    /** Null on the platform's side. */
    accountId: string | null;
    pocket: CustomerPocket | PlatformPocket;
    kind: LineKind;
    asset: string;
    amount: string;
    cost: string;
    effectiveAt: Instant;
  };
  balances: {
    accountId: string;
    pocket: CustomerPocket;
    asset: string;
    amount: string;
    cost: string;
  };
  transactions: Omit<Transaction, 'id' | 'timeline' | 'createdAt'> & {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    timeline: Json<Transaction['timeline']>;
    createdAt: Instant;
  };
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    status: number | null;
    reply: ColumnType<unknown, never, string>;
    createdAt: Instant;
  };
  wakeUps: {
    id: GeneratedAlways<number>;
    signal: string;
    dueAt: Instant;
    repeats: Generated<boolean>;
  };
  auditLog: {
    seq: GeneratedAlways<number>;
    staffId: string;
    action: string;
    subject: string | null;
    at: Instant;
  };
}
