import { z } from 'zod';
import { columnMapping } from '../banking/columnMapping';
import { CONFIRM_STEP, MAX_STATEMENT_BYTES } from '../banking/limits';
import { defineCalls } from './call';
import {
  currency,
  day,
  dayInput,
  decimal,
  decimalInput,
  done,
  id,
  idParams,
  instant,
  listOf,
  MAX_AMOUNT,
  pageQuery,
  region,
  textInput,
} from './fields';

const entry = z.object({
  line: z.int().meta({ description: 'Where it starts in the file.' }),
  date: day,
  amount: decimal.meta({ description: 'Money in is positive.' }),
  currency,
  text: z.string(),
  payer: z.string().nullable(),
});

const statement = z.object({
  id,
  fileName: z.string(),
  format: z.string(),
  region,
  status: z.enum(['preview', 'importing', 'imported']),
  firstDay: day,
  lastDay: day,
  lineCount: z.int(),
  doneCount: z.int().meta({ description: 'How far the import is.' }),
  knownCount: z.int().meta({ description: 'Lines that an earlier import has.' }),
  unbookedCount: z.int().meta({ description: 'Left out: the bank has not booked them.' }),
  foreignCount: z.int().meta({ description: 'Left out: in a currency that we do not hold.' }),
  totals: z.array(
    z.object({ currency, moneyIn: decimal, moneyOut: decimal, closingBalance: decimal.nullable() }),
  ),
  createdAt: instant,
});
export type BankStatement = z.output<typeof statement>;

const unknownLayout = z.object({
  header: z.array(z.string()).nullable(),
  rows: z.array(z.array(z.string())),
});
export type UnknownLayoutSample = z.output<typeof unknownLayout>;

/** What matching made of a line. Only `exact` ones can be confirmed in bulk. */
const finding = z.enum([
  'exact',
  'different_amount',
  'different_currency',
  'other_payer',
  'near_miss',
  'several_references',
  'already_credited',
  'possible_duplicate',
  'not_creditable',
  'no_reference',
  'returned_payment',
  'money_out',
  'credit_taken_back',
]);
export type Finding = z.output<typeof finding>;

const lineStatus = z.enum([
  'open',
  'credited',
  'suspense',
  'returned',
  'reopened',
  'own_money',
  'booked',
  'duplicate',
  'noted',
]);
export type LineStatus = z.output<typeof lineStatus>;

const claimant = z.object({
  reference: z.string(),
  investorName: z.string(),
  accountName: z.string(),
  amount: decimal,
  currency,
});
export type Claimant = z.output<typeof claimant>;

const statementLine = entry.extend({
  id,
  statementId: id,
  finding,
  status: lineStatus,
  reference: z.string().nullable().meta({ description: 'Of the deposit or payment behind it.' }),
  claimants: z.array(claimant).meta({ description: 'Whose it may be, or once credited, is.' }),
  note: z.string().nullable(),
});
export type StatementLine = z.output<typeof statementLine>;

const note = textInput(200);
const reference = textInput(40);
const decision = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.literal('credit'), reference }),
    z.object({ action: z.literal('suspend') }),
    z.object({ action: z.literal('return'), note }),
    z.object({ action: z.literal('reopen'), reference, note }),
    z.object({ action: z.literal('book_as_own'), note }),
    z.object({ action: z.literal('mark_booked'), note }),
    z.object({ action: z.literal('mark_duplicate') }),
    z.object({ action: z.literal('undo') }),
  ],
  'Choose what to do.',
);
export type LineDecision = z.output<typeof decision>;

const uploadOptions = z.object({
  region: region.meta({ description: 'Whose bank account the statement is of.' }),
  currency: currency.optional().meta({ description: 'For a file that names none.' }),
  layout: z
    .object({ name: textInput(60), mapping: columnMapping })
    .optional()
    .meta({ description: 'Maps the columns of an unknown CSV, and is remembered.' }),
});
export type UploadOptions = z.output<typeof uploadOptions>;

const search = textInput(120, 0).optional();
const lineQuery = pageQuery.extend({
  search,
  statementId: id.optional(),
  status: lineStatus.optional(),
  finding: z.enum([...finding.options, 'needs_decision']).optional(),
  currency: currency.optional(),
});
export type LineQuery = z.output<typeof lineQuery>;

const differenceKind = z.enum(['undecided', 'not_in_ledger', 'not_on_statement', 'after_balance']);
const difference = z.object({
  id: z.string(),
  kind: differenceKind,
  date: day,
  amount: decimal.meta({ description: 'How much more the bank has than the ledger.' }),
  text: z.string(),
  currency,
  statementId: id.nullable(),
});
export type Difference = z.output<typeof difference>;

const differenceQuery = pageQuery.extend({
  search,
  currency: currency.optional(),
  kind: differenceKind.optional(),
});
export type DifferenceQuery = z.output<typeof differenceQuery>;

const reconciliation = z.object({
  currency,
  ledger: decimal,
  suspense: decimal,
  bank: decimal.nullable().meta({ description: 'Null until a balance is known.' }),
  accounts: z.array(z.object({ region, date: day, amount: decimal })),
  differenceCount: z.int(),
  explained: decimal.meta({ description: 'The sum of the listed differences.' }),
  unexplained: decimal.nullable(),
});
export type Reconciliation = z.output<typeof reconciliation>;

const bankBalance = z.object({
  region,
  currency,
  date: dayInput,
  amount: decimalInput({ places: 2, min: `-${MAX_AMOUNT}`, max: '999999999999.99' }),
});
export type BankBalance = z.output<typeof bankBalance>;

export const statementCalls = defineCalls({
  uploadStatement: {
    method: 'POST',
    path: '/staff/statements',
    summary: 'Read a bank statement for a preview',
    access: 'console',
    upload: { field: 'file', maxBytes: MAX_STATEMENT_BYTES },
    body: uploadOptions,
    reply: z.object({ statement: statement.nullable(), unknownLayout: unknownLayout.nullable() }),
  },
  downloadSampleStatement: {
    method: 'GET',
    path: '/staff/sample-statement',
    summary: 'A statement on which the pending deposits arrive',
    access: 'console',
    sandboxOnly: true,
    reply: 'file',
  },
  listStatements: {
    method: 'GET',
    path: '/staff/statements',
    summary: 'Bank statements, newest first',
    access: 'console',
    query: pageQuery.extend({ search, region: region.optional() }),
    reply: listOf(statement),
  },
  getStatement: {
    method: 'GET',
    path: '/staff/statements/:id',
    summary: 'A statement, and while it is a preview, its first lines',
    access: 'console',
    params: idParams,
    reply: statement.extend({ preview: z.array(entry.extend({ isKnown: z.boolean() })) }),
  },
  importStatement: {
    method: 'POST',
    path: '/staff/statements/:id/import',
    summary: "Import a statement's new lines and propose matches",
    access: 'console',
    params: idParams,
    reply: done,
  },
  discardStatement: {
    method: 'DELETE',
    path: '/staff/statements/:id',
    summary: 'Discard a statement that nothing rests on',
    access: 'console',
    params: idParams,
    reply: done,
  },
  listStatementLayouts: {
    method: 'GET',
    path: '/staff/statement-layouts',
    summary: 'The CSV layouts that staff have mapped',
    access: 'console',
    reply: listOf(z.object({ id, name: z.string(), createdAt: instant })),
  },
  forgetStatementLayout: {
    method: 'DELETE',
    path: '/staff/statement-layouts/:id',
    summary: 'Forget a mapped CSV layout',
    access: 'console',
    params: idParams,
    reply: done,
  },
  listStatementLines: {
    method: 'GET',
    path: '/staff/statement-lines',
    summary: 'Imported lines with their proposed matches, oldest first',
    access: 'console',
    query: lineQuery,
    reply: listOf(statementLine),
  },
  countStatementLines: {
    method: 'GET',
    path: '/staff/statement-lines/counts',
    summary: 'How many lines wait for staff',
    access: 'console',
    query: z.object({ statementId: id.optional() }),
    reply: z.object({ exact: z.int(), needDecision: z.int(), inSuspense: z.int() }),
  },
  confirmExactLines: {
    method: 'POST',
    path: '/staff/statement-lines/confirm',
    summary: 'Credit exact matches',
    access: 'console',
    idempotencyKey: 'required',
    body: z.object({
      statementId: id.optional(),
      ids: z
        .array(id)
        .max(CONFIRM_STEP)
        .optional()
        .meta({ description: `Without them, the oldest ${CONFIRM_STEP}.` }),
    }),
    reply: z.object({
      credited: z.int(),
      setAside: z.int().meta({ description: 'No longer exact, so left for a decision.' }),
    }),
  },
  decideStatementLine: {
    method: 'POST',
    path: '/staff/statement-lines/:id/decision',
    summary: 'Decide what a statement line is',
    access: 'console',
    idempotencyKey: 'required',
    params: idParams,
    body: decision,
    reply: statementLine,
  },
  getClaimant: {
    method: 'GET',
    path: '/staff/references/:reference',
    summary: 'Whose deposit reference this is',
    access: 'console',
    params: z.object({ reference }),
    reply: claimant,
  },
  getReconciliation: {
    method: 'GET',
    path: '/staff/reconciliation',
    summary: "Each currency's bank balance against the ledger",
    access: 'console',
    reply: listOf(reconciliation),
  },
  listDifferences: {
    method: 'GET',
    path: '/staff/reconciliation/differences',
    summary: 'What separates the bank from the ledger, newest first',
    access: 'console',
    query: differenceQuery,
    reply: listOf(difference),
  },
  recordBankBalance: {
    method: 'POST',
    path: '/staff/reconciliation/balances',
    summary: "Record a bank account's closing balance",
    access: 'console',
    body: bankBalance.extend({ isOpening: z.boolean().optional() }),
    reply: done,
  },
});
