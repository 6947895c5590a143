import { afterAll, beforeAll, expect, test } from 'vitest';
import { camtStatement, csvStatement } from '../support/bankFiles';
import { importFile, saver, upload } from '../support/banking';
import { staff } from '../support/people';
import { startTestServer } from '../support/server';

const day = '2027-01-06';
let server;
let clerk;

beforeAll(async () => {
  server = await startTestServer();
  clerk = await staff(server);
});
afterAll(() => server.stop());

const importLines = (...lines) => importFile(server, clerk, csvStatement(lines));
const confirm = ({ id }, by = clerk) => by.call('confirmExactLines', { statementId: id });
const decide = ({ id }, action, more = {}) =>
  clerk.call('decideStatementLine', { id, action, ...more });
const findings = ({ lines }) => lines.map((line) => line.finding);

test('references are found in lower case, with spaces and across lines, and credited together', async () => {
  const owner = await saver(server);
  const [a, b, c] = [
    await owner.announce('10'),
    await owner.announce('20'),
    await owner.announce('30'),
  ];
  const statement = await importLines(
    [day, '10.00', `giro ${a.reference.toLowerCase()} thanks`],
    [day, '20.00', `FAST FROM INVESTOR SANDBOX ${[...b.reference].join(' ')}`],
    [day, '30.00', `${c.reference.slice(0, 4)}\r\n${c.reference.slice(4)}`],
  );
  expect(findings(statement)).toEqual(['exact', 'exact', 'exact']);
  expect(await owner.withdrawable()).toBe('0.00');
  expect(await confirm(statement)).toEqual({ credited: 3, setAside: 0 });
  expect(await owner.withdrawable()).toBe('60.00');
});

test('a statement imported twice and confirmed from many consoles at once credits once', async () => {
  const owner = await saver(server);
  const line = [day, '500.00', (await owner.announce('500')).reference];
  const uploads = await Promise.all([1, 2].map(() => upload(clerk, csvStatement([line]))));
  await Promise.all(uploads.map(({ statement: { id } }) => clerk.call('importStatement', { id })));
  await server.settle();

  const { items } = await clerk.call('listStatementLines', { search: line[2] });
  expect(items).toHaveLength(1);
  const attempts = Array.from({ length: 25 }, () => [
    clerk.send('confirmExactLines', { ids: [items[0].id] }),
    clerk.send('decideStatementLine', { id: items[0].id, action: 'credit', reference: line[2] }),
  ]);
  const replies = await Promise.all(attempts.flat());
  expect(replies.filter(({ body }) => body.credited || body.status === 'credited')).toHaveLength(1);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await owner.withdrawable()).toBe('500.00');
  expect(await importLines(line)).toMatchObject({ knownCount: 1, lines: [] });
});

test('two identical transfers under one standing reference both count, also through an overlap', async () => {
  const owner = await saver(server);
  const plan = { ...owner.target, amount: '500', frequency: 'monthly', dayOfRun: 20 };
  const line = [day, '500.00', (await owner.call('createRecurringDeposit', plan)).reference];
  await confirm(await importLines(line, line));
  expect(await owner.withdrawable()).toBe('1000.00');

  const later = await importLines(line, line, line);
  expect([later.knownCount, findings(later)]).toEqual([2, ['exact']]);
  await confirm(later);
  expect(await owner.withdrawable()).toBe('1500.00');

  const sameDayAsCamt = camtStatement([{ day, amount: '500', text: `SO ${line[2]}`, id: 'B1' }]);
  const again = await importFile(server, clerk, sameDayAsCamt);
  expect(findings(again)).toEqual(['possible_duplicate']);
  expect((await confirm(again)).credited).toBe(0);
});

test('a deposit matched by hand is not credited again by its statement line', async () => {
  const owner = await saver(server);
  const { id, reference } = await owner.announce('70');
  await clerk.call('matchDeposit', { id, amount: '69' });
  await confirm(await importLines([day, '69.00', reference]));
  expect(await owner.withdrawable()).toBe('69.00');
  expect(findings(await importLines(['2027-01-07', '69.00', reference]))).toEqual([
    'already_credited',
  ]);
});

test('every doubtful transfer waits for a decision, and what arrived is what is credited', async () => {
  const owner = await saver(server);
  const references = [];
  for (let made = 0; made < 6; made += 1) references.push((await owner.announce('100')).reference);
  const [short, mistyped, stranger, inText, dollars, twice] = references;
  const statement = await importFile(
    server,
    clerk,
    camtStatement([
      { day, amount: '99.50', text: short },
      { day, amount: '100', text: `${mistyped.slice(0, 5)}0${mistyped.slice(6)}` },
      { day, amount: '100', text: stranger, payer: 'SOMEONE ELSE' },
      { day, amount: '100', text: `FROM SOMEONE ELSE ${inText}` },
      { day, amount: '100', text: dollars, currency: 'USD' },
      { day, amount: '100', text: `${short} ${stranger}` },
      { day, amount: '100', text: twice, payer: 'MR INVESTOR, SANDBOX' },
      { day, amount: '100', text: twice },
    ]),
  );
  expect(findings(statement)).toEqual([
    'different_amount',
    'near_miss',
    'other_payer',
    'other_payer',
    'different_currency',
    'several_references',
    'exact',
    'already_credited',
  ]);
  expect(await confirm(statement)).toEqual({ credited: 1, setAside: 0 });
  expect(await owner.withdrawable()).toBe('100.00');

  const [first, second] = statement.lines;
  expect(second.claimants).toMatchObject([
    { reference: mistyped, investorName: 'Sandbox Investor' },
  ]);
  await decide(first, 'credit', { reference: short.toLowerCase() });
  expect(await owner.withdrawable()).toBe('199.50');
  const unknown = { id: second.id, action: 'credit', reference: 'AAAAAAAAAA' };
  expect(await clerk.refusal('decideStatementLine', unknown)).toMatchObject({ field: 'reference' });
});

test('a match that stopped being exact after the import is set aside', async () => {
  const owner = await saver(server);
  const { reference } = await owner.announce('40');
  const statement = await importLines([day, '40.00', reference]);
  await server.anyone.call('sendSandboxTransfer', { reference, amount: '40', currency: 'SGD' });
  expect(await confirm(statement)).toEqual({ credited: 0, setAside: 1 });
  expect(await owner.withdrawable()).toBe('40.00');
});

test('unclaimed money waits in suspense until it is claimed or returned, once', async () => {
  const owner = await saver(server);
  const suspense = async () => (await clerk.call('getReconciliation')).items[0].suspense;
  const { lines } = await importLines([day, '11.00', 'SAVINGS'], [day, '12.00', 'RENT']);
  for (const line of lines) await decide(line, 'suspend');
  expect(await suspense()).toBe('23.00');

  await decide(lines[0], 'credit', { reference: (await owner.announce('11')).reference });
  await decide(lines[1], 'return', { note: 'RTN 1' });
  expect([await suspense(), await owner.withdrawable()]).toEqual(['0.00', '11.00']);
  const again = { id: lines[1].id, action: 'return', note: 'RTN 2' };
  expect((await clerk.refusal('decideStatementLine', again)).status).toBe(409);
});

test('an unknown layout is mapped once, remembered, and can be forgotten', async () => {
  const file = (amount) =>
    `Booked;Way;Sum;Memo\n01/05/2027;CR;${amount};IN\n01/05/2027;DR;1,00;OUT\n`;
  const asked = await upload(clerk, file('5,25'));
  expect(asked).toMatchObject({
    statement: null,
    unknownLayout: { header: ['Booked', 'Way', 'Sum', 'Memo'] },
  });

  const mapping = { date: 0, dateOrder: 'monthFirst', direction: 1, amount: 2, text: [3] };
  await upload(clerk, file('5,25'), { layout: { name: 'Corporate', mapping } });
  expect((await upload(clerk, file('6,50'))).statement).toMatchObject({
    format: 'Corporate CSV',
    lastDay: '2027-01-05',
    totals: [{ moneyIn: '6.50', moneyOut: '1.00' }],
  });
  await clerk.call('forgetStatementLayout', (await clerk.call('listStatementLayouts')).items[0]);
  expect((await upload(clerk, file('7,00'))).statement).toBeNull();
});

test('a refused file leaves nothing, and an import can be discarded until a line is decided', async () => {
  const good = csvStatement([[day, '3.33', 'BY MISTAKE']]);
  const before = await clerk.call('listStatements');
  const refusal = (bytes, more) =>
    clerk.refusal('uploadStatement', { region: 'SG', file: { name: 'a', bytes }, ...more });
  expect(await refusal(`${good}0320,07/01/2027,"CUT`, { currency: 'SGD' })).toMatchObject({
    field: 'file',
    message: expect.stringMatching(/^Line 3/),
  });
  expect((await refusal(good)).message).toMatch(/does not name its currency/);
  expect((await refusal(Buffer.alloc(51 * 2 ** 20))).message).toMatch(/50 MB/);

  await clerk.call('discardStatement', await importFile(server, clerk, good));
  expect(await clerk.call('listStatements')).toEqual(before);
  const kept = await importFile(server, clerk, good);
  await decide(kept.lines[0], 'suspend');
  expect((await clerk.refusal('discardStatement', { id: kept.id })).code).toBe('statement_in_use');
});

test('a long import goes on after a restart, and adds each line once', async () => {
  const lines = Array.from({ length: 6500 }, () => ['2027-01-02', '1.00', 'SAME']);
  const { id } = (await upload(clerk, csvStatement(lines))).statement;
  await clerk.call('importStatement', { id });
  await server.restart();
  await server.settle();
  expect(await clerk.call('getStatement', { id })).toMatchObject({
    status: 'imported',
    doneCount: 6500,
    knownCount: 0,
  });
  expect((await clerk.call('countStatementLines', { statementId: id })).needDecision).toBe(6500);
});

test("the sandbox's sample statement pays a pending deposit", async () => {
  const { reference } = await (await saver(server)).announce('123.45');
  const { lines } = await importFile(server, clerk, await clerk.call('downloadSampleStatement'));
  expect(lines).toContainEqual(expect.objectContaining({ reference, finding: 'exact' }));
});

test('investors and staff on a phone cannot reach the banking calls', async () => {
  for (const caller of [await saver(server), await staff(server, { from: 'app' })]) {
    for (const name of [
      'listStatementLines',
      'confirmExactLines',
      'listPayments',
      'getReconciliation',
    ]) {
      expect([401, 403]).toContain((await caller.refusal(name)).status);
    }
  }
});
