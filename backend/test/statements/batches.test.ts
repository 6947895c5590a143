import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { camtStatement, csvStatement } from '../support/bankFiles';
import { importFile, saver } from '../support/banking';
import { staff } from '../support/people';
import { startTestServer } from '../support/server';

const day = '2027-01-06';
const SGD = { region: 'SG', currency: 'SGD' };
let server;
let clerk;

beforeAll(async () => {
  server = await startTestServer();
  clerk = await staff(server);
});
afterAll(() => server.stop());

async function withdrawing(amounts, account = SGD) {
  const owner = await saver(server, account);
  await owner.fund('100000');
  const withdrawals = [];
  for (const amount of amounts) withdrawals.push(await owner.withdraw(amount));
  return { owner, withdrawals };
}

async function batchAtBank(account = SGD) {
  const { id, name } = await clerk.call('createBatch', account);
  const file = (await clerk.call('downloadBatch', { id })).toString();
  return { id, name, file, payments: (await clerk.call('listPayments', { batchId: id })).items };
}

test('a batch goes to the bank as pain.001, and its payments end singly or together', async () => {
  const { owner, withdrawals } = await withdrawing(['19.99', '5', '7']);
  const { id, file, payments } = await batchAtBank();
  const { GrpHdr, PmtInf } = new XMLParser({ parseTagValue: false }).parse(file).Document
    .CstmrCdtTrfInitn;
  expect(GrpHdr).toMatchObject({ NbOfTxs: '3', CtrlSum: '31.99' });
  expect(PmtInf.CdtTrfTxInf.map((each) => each.Amt.InstdAmt)).toEqual(['19.99', '5.00', '7.00']);
  expect((await clerk.call('downloadBatch', { id })).toString()).toBe(file);
  expect((await clerk.refusal('cancelBatch', { id })).message).toMatch(/has been downloaded/);

  const failure = { id, outcome: 'failed', paymentIds: [payments[1].id], reason: 'Account closed' };
  await clerk.call('settleBatch', failure);
  expect((await clerk.refusal('settleBatch', { ...failure, outcome: 'paid' })).status).toBe(409);
  expect((await clerk.refusal('downloadBatch', { id })).code).toBe('batch_settled');
  expect(await clerk.call('settleBatch', { id, outcome: 'paid' })).toMatchObject({
    status: 'finished',
    paidCount: 2,
    failedCount: 1,
  });
  expect(await Promise.all(withdrawals.map(owner.statusOf))).toEqual(['paid', 'failed', 'paid']);
  expect(await owner.withdrawable()).toBe('99973.01');
});

test('a payment joins one batch, however many are made at once, and is freed by a cancellation', async () => {
  await withdrawing(['1', '2']);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => clerk.send('createBatch', SGD)),
  );
  const made = replies.filter(({ status }) => status === 200).map(({ body }) => body);
  expect(made).toMatchObject([{ paymentCount: 2, total: '3.00' }]);
  const paymentIds = (await clerk.call('listPayments', { batchId: made[0].id })).items.map(
    ({ id }) => id,
  );
  expect((await clerk.refusal('createBatch', { ...SGD, paymentIds })).status).toBe(409);
  expect((await clerk.refusal('settleBatch', { id: made[0].id, outcome: 'paid' })).status).toBe(
    409,
  );

  await clerk.call('cancelBatch', { id: made[0].id });
  expect((await clerk.refusal('downloadBatch', { id: made[0].id })).message).toMatch(/cancelled/);
  expect((await clerk.call('createBatch', { ...SGD, paymentIds })).total).toBe('3.00');
});

test('a batch of exactly the threshold needs no approval, and a cent more needs a colleague', async () => {
  await withdrawing(['50000']);
  expect((await clerk.call('createBatch', SGD)).status).toBe('approved');

  await withdrawing(['25000', '25000.01']);
  const { id, status } = await clerk.call('createBatch', SGD);
  expect(status).toBe('needs_approval');
  expect((await clerk.refusal('downloadBatch', { id })).message).toMatch(/second staff member/);
  expect((await clerk.refusal('approveBatch', { id })).code).toBe('own_batch');
  expect((await clerk.call('listAttention')).items).toContainEqual(
    expect.objectContaining({ label: 'Batches to approve', count: 1 }),
  );
  const colleague = await staff(server);
  expect(await colleague.call('approveBatch', { id })).toMatchObject({
    status: 'approved',
    approvedBy: colleague.email,
  });
});

test('Australian dollars go as an ABA file', async () => {
  const AUD = { region: 'AU', currency: 'AUD' };
  await withdrawing(['19.99'], AUD);
  const lines = (await batchAtBank(AUD)).file.split('\r\n');
  expect(lines.map((line) => line.length)).toEqual([120, 120, 120, 0]);
  expect(lines[1].slice(18, 46)).toBe('500000001999Sandbox Investor');
});

test('a returned payment is reopened once, in full even where the bank kept a fee', async () => {
  const { owner, withdrawals } = await withdrawing(['300', '200']);
  const { id, payments } = await batchAtBank();
  await clerk.call('settleBatch', { id, outcome: 'paid' });
  const { lines } = await importFile(
    server,
    clerk,
    camtStatement([
      { day, amount: '300', reversal: true, text: payments[0].id.replaceAll('-', '') },
      { day, amount: '185', reversal: true, text: 'LESS CHARGES' },
      { day, amount: '300', text: `RETURN ${payments[0].reference}` },
    ]),
  );
  expect(lines.map((line) => [line.finding, line.reference])).toEqual([
    ['returned_payment', payments[0].reference],
    ['returned_payment', null],
    ['returned_payment', payments[0].reference],
  ]);

  const reopening = (line, { reference }) => ({
    id: line.id,
    action: 'reopen',
    reference,
    note: 'Account closed',
  });
  await clerk.call('decideStatementLine', reopening(lines[0], payments[0]));
  await clerk.call('decideStatementLine', reopening(lines[1], payments[1]));
  expect((await clerk.refusal('decideStatementLine', reopening(lines[2], payments[0]))).field).toBe(
    'reference',
  );
  expect(await owner.call('getTransaction', withdrawals[0])).toMatchObject({
    status: 'failed',
    reason: 'Account closed',
  });
  expect(await owner.withdrawable()).toBe('100000.00');
});

test('reconciliation lists each difference until the bank and the ledger agree', async () => {
  const HKD = { region: 'HK', currency: 'HKD' };
  const summary = async () =>
    (await clerk.call('getReconciliation')).items.find((row) => row.currency === 'HKD');
  const differences = async () =>
    (await clerk.call('listDifferences', { currency: 'HKD' })).items
      .map(({ kind, amount }) => `${kind} ${amount}`)
      .sort();
  const importDay = (lines) => importFile(server, clerk, csvStatement(lines, 50), HKD);
  const decide = (line, action) =>
    clerk.call('decideStatementLine', { id: line.id, action, note: 'Ours' });

  const owner = await saver(server, HKD);
  const morning = [
    [day, '1000.00', (await owner.announce('1000')).reference],
    [day, '-2.50', 'SERVICE CHARGE'],
  ];
  const first = await importDay(morning);
  expect(await differences()).toEqual(['not_in_ledger -2.50', 'undecided 1000.00']);
  expect(await summary()).toMatchObject({ bank: '1047.50', ledger: '0.00', unexplained: '50.00' });

  await clerk.call('recordBankBalance', {
    ...HKD,
    date: '2027-01-05',
    amount: '50',
    isOpening: true,
  });
  await server.settle();
  await decide(
    (await clerk.call('listStatementLines', { search: 'Opening balance' })).items[0],
    'book_as_own',
  );
  await clerk.call('confirmExactLines', { statementId: first.id });
  for (const action of ['book_as_own', 'undo', 'book_as_own']) await decide(first.lines[1], action);
  for (const amount of ['100', '60', '30']) await owner.withdraw(amount);
  const { id, payments } = await batchAtBank(HKD);
  await clerk.call('settleBatch', {
    id,
    outcome: 'failed',
    paymentIds: [payments[2].id],
    reason: 'No such account',
  });
  await clerk.call('settleBatch', { id, outcome: 'paid' });
  expect(await differences()).toEqual(['not_on_statement 100.00', 'not_on_statement 60.00']);

  const bounced = [day, '30.00', `RTN ${payments[2].reference}`];
  const second = await importDay([...morning, [day, '-190.00', 'BULK PAYMENT'], bounced]);
  const { reference } = payments[2];
  await clerk.call('decideStatementLine', {
    id: second.lines[1].id,
    action: 'reopen',
    reference,
    note: 'Bounced',
  });
  expect(await differences()).toEqual([]);
  expect(await summary()).toMatchObject({ bank: '887.50', ledger: '887.50', unexplained: '0.00' });
  expect(await owner.withdrawable()).toBe('840.00');

  await importFile(server, clerk, '07/01/2027,-4.00,NO BALANCE COLUMN\n', HKD);
  expect(await differences()).toEqual(['after_balance 4.00', 'not_in_ledger -4.00']);
  expect((await summary()).unexplained).toBe('0.00');
});
