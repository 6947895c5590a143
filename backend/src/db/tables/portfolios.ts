import type { Generated, GeneratedAlways } from 'kysely';
import type { Distribution } from '@wealth/domain/api/income';
import type { Goal, Portfolio, Rebalance, RebalanceReason } from '@wealth/domain/api/portfolios';
import type { Day } from '@wealth/domain/days';
import type { Currency } from '@wealth/domain/money';
import type { AllocationTarget } from '@wealth/domain/portfolio/weights';
import type { Instant, Json, NullableInstant } from '../columns';

export interface PortfoliosTables {
  goals: Omit<Goal, 'id'> & { id: Generated<string> };
  portfolios: Omit<Portfolio, 'allocation' | 'chosenAllocation' | 'themes' | 'createdAt'> & {
    seq: GeneratedAlways<number>;
    allocation: Json<AllocationTarget[]>;
    chosenAllocation: Json<AllocationTarget[]>;
    themes: Json<string[]>;
    /** The next start of a quarter, or of a month on a glide path. */
    reviewAt: NullableInstant;
    /** Where the proceeds of closing went, and so where late dividends follow. */
    closingBankId: string | null;
    payoutDueAt: NullableInstant;
    /** Set while a failed payout's money waits to be sent again. */
    failedPayoutId: string | null;
    deletedAt: NullableInstant;
    createdAt: Instant;
  };
  /** What waits for the next close. A row is removed in the transaction that deals it. */
  instructions: {
    id: GeneratedAlways<number>;
    portfolioId: string;
    kind: 'invest' | 'withdraw' | 'rebalance';
    /** Null for a rebalance, and for a withdrawal of everything. */
    amount: string | null;
    transactionId: string | null;
    reason: RebalanceReason | null;
    givenAt: Instant;
    /** The earliest that all its closes can have been struck. */
    dueAt: Instant;
  };
  rebalances: Omit<Rebalance, 'weights' | 'trades' | 'createdAt'> & {
    seq: GeneratedAlways<number>;
    weights: Json<Rebalance['weights']>;
    trades: Json<Rebalance['trades']>;
    createdAt: Instant;
  };
  /** Declared by staff. Posting one makes it a corporate action, which `actionId` then names. */
  distributionDrafts: Pick<Distribution, 'symbol' | 'kind' | 'exDate' | 'value'> & {
    id: Generated<string>;
    payDate: Day;
    actionId: string | null;
  };
  /** Splits that every holder has had, and dividends whose holders are fixed. */
  handledActions: { id: string; handledAt: Instant };
  /** One holder's share of a distribution. The amounts are filled in when it is credited. */
  dividends: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    actionId: string;
    accountId: string;
    units: string;
    /** `kept` stays in the account, `waiting` gathers for a payout, and `sent` is in one. */
    state: Generated<'owed' | 'kept' | 'waiting' | 'sent'>;
    currency: Currency | null;
    exchangeRate: string | null;
    taxPct: string | null;
    gross: string | null;
    tax: string | null;
    net: string | null;
  };
  /** `id` is the payout's transaction. */
  payouts: { id: string; portfolioId: string; bankAccountId: string; dividendIds: string[] };
}
