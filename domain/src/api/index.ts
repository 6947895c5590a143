import type { CallInput, CallReply } from './call';
import { brokerageCalls } from './brokerage';
import { cashCalls } from './cash';
import { fundingCalls } from './funding';
import { goalCalls } from './goals';
import { identityCalls } from './identity';
import { incomeCalls } from './income';
import { marketCalls } from './market';
import { paymentCalls } from './payments';
import { platformCalls } from './platform';
import { portfolioCalls } from './portfolios';
import { profileCalls } from './profile';
import { statementCalls } from './statements';
import { trackingCalls } from './tracking';
import { transactionCalls } from './transactions';

/** Every call of the API. Validation, the typed clients and the OpenAPI document come from here. */
export const calls = {
  ...platformCalls,
  ...identityCalls,
  ...profileCalls,
  ...marketCalls,
  ...goalCalls,
  ...portfolioCalls,
  ...incomeCalls,
  ...trackingCalls,
  ...fundingCalls,
  ...paymentCalls,
  ...statementCalls,
  ...brokerageCalls,
  ...cashCalls,
  ...transactionCalls,
};

export type Calls = typeof calls;
export type CallName = keyof Calls;
export type InputOf<Name extends CallName> = CallInput<Calls[Name]>;
export type ReplyOf<Name extends CallName> = CallReply<Calls[Name]>;
