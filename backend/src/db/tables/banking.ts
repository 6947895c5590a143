import type { Generated, GeneratedAlways } from 'kysely';
import type { BankBalance, BankStatement, StatementLine } from '@wealth/domain/api/statements';
import type { ColumnMapping } from '@wealth/domain/banking/columnMapping';
import type { Currency } from '@wealth/domain/money';
import type { Region } from '@wealth/domain/regions';
import type { Instant, Json, NullableInstant } from '../columns';

export type StagedEntry = Pick<
  StatementLine,
  'line' | 'date' | 'amount' | 'currency' | 'text' | 'payer'
> & {
  /** The same for one transfer in any statement that holds it. */
  fingerprint: string;
  isReversal: boolean;
};

export interface BankingTables {
  statementLayouts: {
    id: Generated<string>;
    signature: string;
    name: string;
    mapping: Json<ColumnMapping>;
    createdAt: Instant;
  };
  statements: Omit<BankStatement, 'id' | 'doneCount' | 'totals' | 'createdAt'> & {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    doneCount: Generated<number>;
    totals: Json<BankStatement['totals']>;
    createdAt: Instant;
  };
  statementParts: { statementId: string; position: number; entries: Json<StagedEntry[]> };
  statementLines: Omit<StatementLine, 'id' | 'claimants'> & {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    fingerprint: string;
    /** The latest statement that held it. */
    lastSeenIn: string;
    /** The deposit references that its text holds, or nearly holds. */
    candidates: Json<string[]>;
    paymentId: string | null;
    batchId: string | null;
    /** The journal entry that booked it as the platform's own money. */
    entryKey: string | null;
  };
  bankBalances: BankBalance & { seq: GeneratedAlways<number>; statementId: string | null };
  paymentBatches: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    name: GeneratedAlways<string>;
    region: Region;
    currency: Currency;
    /** One at the bank is finished once all its payments have ended. */
    stage: 'needs_approval' | 'approved' | 'at_bank' | 'cancelled';
    paymentCount: number;
    total: string;
    createdBy: string;
    approvedBy: string | null;
    createdAt: Instant;
    downloadedAt: NullableInstant;
  };
}
