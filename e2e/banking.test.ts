import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from 'vitest';
import { camtStatement } from '../backend/test/support/bankFiles';
import { saver } from '../backend/test/support/banking';
import { browserSuite, fill, press, screenshot, see } from './support';

const suite = browserSuite({ withStaff: true });
const day = '2027-01-06';

/** Checks the page with axe, and keeps its picture. */
async function look(page, name) {
  await screenshot(page, `console/${name}`);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html}`)).toEqual([]);
}

async function chooseFile(page, name, content) {
  await page
    .getByLabel('Statement file')
    .setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  await page.getByLabel('Our account in').selectOption('SG');
}

const goTo = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
const rowWith = (page, text) => page.getByRole('row').filter({ hasText: text });

test("a day's banking: money in, money out, and the books agree", async () => {
  const owner = await saver(suite.server);
  const [first, second] = [await owner.announce('12000'), await owner.announce('250')];
  const entries = [
    {
      day,
      amount: '12000',
      text: `FAST ${first.reference.toLowerCase()}`,
      payer: 'SANDBOX INVESTOR',
    },
    { day, amount: '245', text: `GIRO ${second.reference}`, payer: 'SANDBOX INVESTOR' },
    { day, amount: '88', text: '&lt;b&gt;Savings&lt;/b&gt; 红包', payer: 'SANDBOX STRANGER' },
  ];
  const statement = (lines, amount) => camtStatement(lines, { day, amount, currency: 'SGD' });

  const page = await suite.openConsole('/statements');
  await press(page, 'Upload a statement');
  await chooseFile(page, 'morning.xml', statement(entries, '12333'));
  await press(page, 'Preview');
  await see(page, '<b>Savings</b> 红包');
  await look(page, 'statement-preview');
  await press(page, 'Import 3 new lines');
  await see(page, 'Confirm 1 exact match');

  await goTo(page, 'Today');
  await see(page, 'Transfers that need a decision');
  await look(page, 'today');
  await goTo(page, 'Matching');
  await see(page, 'Confirm 1 exact match');
  await look(page, 'matching');
  await press(page, 'Confirm 1 exact match');
  await see(page, '1 transfer credited.');

  await rowWith(page, 'GIRO').getByRole('button', { name: 'Decide' }).click();
  await see(page, 'Announced: S$250.00');
  await look(page, 'decision');
  await press(page, 'Credit');
  await rowWith(page, 'GIRO').waitFor({ state: 'detached' });
  await rowWith(page, 'Savings').getByRole('button', { name: 'Decide' }).press('Enter');
  await see(page, 'Keep in suspense');
  await page.keyboard.press('Enter');
  await see(page, 'Nothing to match');
  expect(await owner.withdrawable()).toBe('12245.00');

  const withdrawals = [await owner.withdraw('1500'), await owner.withdraw('40')];
  await goTo(page, 'Payments');
  await see(page, 'Batch 2 SGD payments');
  await look(page, 'payments');
  await press(page, 'Batch 2 SGD payments');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download pain.001 file'),
  ]);
  expect(download.suggestedFilename()).toBe('SG-SGD-000001.xml');
  expect(await readFile(await download.path(), 'utf8')).toContain('<CtrlSum>1540.00</CtrlSum>');

  await page.getByLabel('Select S$40.00').check();
  await look(page, 'batch');
  await press(page, 'Mark selected failed');
  await press(page, 'Mark 1 payment failed');
  await see(page, 'Fill this in.');
  await fill(page, 'Reason, which the investor sees', 'The account is closed');
  await press(page, 'Mark 1 payment failed');
  await press(page, 'Mark the rest paid');
  await press(page, 'Mark 1 payment paid');
  await see(page, 'Finished');
  expect(await Promise.all(withdrawals.map(owner.statusOf))).toEqual(['paid', 'failed']);

  await goTo(page, 'Reconciliation');
  await see(page, rowWith(page, 'In the ledger, on no statement').getByText('+S$1,500.00'));
  await look(page, 'reconciliation');

  await goTo(page, 'Statements');
  await press(page, 'Upload a statement');
  const paid = { day, amount: '-1500', text: withdrawals[0].reference };
  await chooseFile(page, 'evening.xml', statement([...entries, paid], '10833'));
  await press(page, 'Preview');
  await press(page, 'Import 1 new line');
  await see(page, page.getByRole('button', { name: 'Review', exact: true }));
  await goTo(page, 'Reconciliation');
  await see(page, rowWith(page, 'SGD').getByText('Agrees'));
});

test('a workbook is refused with what to do, and an unknown layout is mapped once', async () => {
  const page = await suite.openConsole('/statements', { colorScheme: 'light' });
  await press(page, 'Upload a statement');
  await chooseFile(page, 'uob.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await press(page, 'Preview');
  await see(page, /Excel workbook.*CSV UTF-8/);

  await chooseFile(
    page,
    'corporate.csv',
    'Booked;Memo;Way;Sum;Ccy\n05/01/2027;INTEREST;CR;1.250,50;USD\n',
  );
  await press(page, 'Preview');
  const roles = { Booked: 'date', Memo: 'text', Way: 'direction', Sum: 'amount', Ccy: 'currency' };
  for (const [label, role] of Object.entries(roles))
    await page.getByLabel(label, { exact: true }).selectOption(role);
  await fill(page, 'Name for this layout', 'Corporate');
  await look(page, 'statement-mapping');
  await press(page, 'Remember and preview');
  await see(page, '+US$1,250.50');

  await goTo(page, 'Statements');
  await see(page, 'Remembered layouts');
  await look(page, 'statements');
});

test('a long statement shows its progress, then pages and searches', async () => {
  const rows = Array.from(
    { length: 12_000 },
    (_, at) => `04/01/2027,AUD ${at + 1}.00,OSKO ITEM${at + 1}X\n`,
  );
  const page = await suite.openConsole('/statements', { colorScheme: 'light' });
  await press(page, 'Upload a statement');
  await chooseFile(page, 'long.csv', rows.join(''));
  await press(page, 'Preview');
  await press(page, 'Import 12,000 new lines');
  await see(page, /Importing: [\d,]+ of 12,000 lines/);
  await press(page, 'Next');
  await see(page, 'OSKO ITEM51X');
  await look(page, 'statement-lines');
  await fill(page, 'Search statement lines', '11,999.00');
  await see(page, 'OSKO ITEM11999X');
});
