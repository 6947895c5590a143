import { z } from 'zod';
import { TERM_MONTHS } from '../cash/interest';
import { defineCalls } from './call';
import {
  cashInput,
  currency,
  day,
  dayInput,
  decimal,
  decimalInput,
  done,
  id,
  idParams,
  listOf,
} from './fields';
import { MINIMUM_DEPOSIT } from './funding';

const kind = z.enum(['flexi', 'guaranteed'], 'Choose Flexi or Guaranteed.');
const termMonths = z.literal(TERM_MONTHS, 'Choose a term of 1, 3, 6 or 12 months.');

const cashAccount = z.object({
  id,
  userId: id,
  kind,
  name: z.string(),
  currency,
  principal: decimal.meta({ description: 'For Flexi, the balance.' }),
  rateBps: z.int().nullable().meta({ description: "For Flexi, today's yield." }),
  termMonths: z.int().nullable(),
  startDate: day.nullable(),
  maturityDate: day.nullable(),
  status: z.enum(['pending', 'active', 'matured', 'closed']),
  projectedValue: decimal.nullable(),
  balance: decimal,
  accruedInterest: decimal.meta({ description: 'Earned by Flexi and not yet credited.' }),
  withdrawable: decimal,
  fundBy: day.nullable().meta({ description: 'The last day to fund a Guaranteed account.' }),
});
export type CashAccount = z.output<typeof cashAccount>;

const cashRate = z.object({
  currency,
  termMonths: z.int().nullable().meta({ description: 'Null for the Flexi yield.' }),
  rateBps: z.int(),
  validFrom: day,
});
export type CashRate = z.output<typeof cashRate>;

const newCashAccount = z.object({
  kind,
  currency,
  termMonths: termMonths.nullish(),
  amount: cashInput(MINIMUM_DEPOSIT).nullish(),
});
export type NewCashAccount = z.output<typeof newCashAccount>;

const newCashRate = z.object({
  currency,
  termMonths: termMonths.nullable(),
  ratePct: decimalInput({ places: 2, min: '0', max: '20' }),
  validFrom: dayInput,
});
export type NewCashRate = z.output<typeof newCashRate>;

export const cashCalls = defineCalls({
  createCashAccount: {
    method: 'POST',
    path: '/cash-accounts',
    summary: 'Open a Flexi account, or a Guaranteed one with a term and an amount',
    access: 'approved',
    body: newCashAccount,
    reply: cashAccount,
    idempotencyKey: 'optional',
  },
  listCashAccounts: {
    method: 'GET',
    path: '/cash-accounts',
    summary: 'Your cash accounts, newest first',
    access: 'investor',
    reply: listOf(cashAccount),
  },
  getCashAccount: {
    method: 'GET',
    path: '/cash-accounts/:id',
    summary: 'One cash account',
    access: 'investor',
    params: idParams,
    reply: cashAccount,
  },
  listOfferedRates: {
    method: 'GET',
    path: '/cash-rates',
    summary: "Today's Guaranteed rates and Flexi yields",
    access: 'investor',
    reply: listOf(cashRate),
  },
  listCashRates: {
    method: 'GET',
    path: '/staff/cash-rates',
    summary: 'Every Guaranteed rate and Flexi yield, newest first',
    access: 'console',
    reply: listOf(cashRate),
  },
  setCashRate: {
    method: 'POST',
    path: '/staff/cash-rates',
    summary: 'Set a Guaranteed rate or Flexi yield from today or a later day',
    access: 'console',
    body: newCashRate,
    reply: done,
  },
});
