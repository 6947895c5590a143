export const ACCOUNT_TYPES = ['portfolio', 'cash', 'brokerage'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

/**
 * Where a customer's cash or units sit within an account.
 * `held` backs an open order or a withdrawal and is still part of the account's value.
 * `income` waits for the next payout and `income_held` is in a payout; both count in
 * net worth but not in the portfolio's value.
 */
export type CustomerPocket = 'available' | 'held' | 'income' | 'income_held';

/**
 * The platform's side of each entry. Money in the bank is a negative `bank` balance,
 * because it mirrors what customers own. `market` stands for brokers and issuers.
 */
export type PlatformPocket =
  'bank' | 'suspense' | 'inventory' | 'market' | 'fx' | 'fees' | 'tax' | 'expenses';

/** Why a journal line exists. A reversal keeps the kind and flips the sign. */
export type LineKind =
  | 'deposit'
  | 'withdrawal'
  | 'transfer'
  | 'payout'
  | 'hold'
  | 'release'
  | 'trade'
  | 'conversion'
  | 'fee'
  | 'dividend'
  | 'tax'
  | 'split'
  | 'interest'
  | 'unclaimed'
  | 'verification';
