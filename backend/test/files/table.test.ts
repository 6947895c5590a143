import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayReader } from '../../src/files/dates';
import { numberReader } from '../../src/files/numbers';
import { readTable } from '../../src/files/table';

const COLUMNS = { date: ['date'], close: ['close', 'last price'] };

function closesIn(text) {
  const table = readTable(Buffer.from(text), COLUMNS);
  const day = dayReader(table.column('date'));
  const number = numberReader(table.column('close'), 6);
  return table.rows.map((row) => [
    day(table.cell(row, 'date'), row.line),
    number(table.cell(row, 'close'), row.line).toFixed(),
  ]);
}

describe('a table as people save it reads like a clean one', () => {
  test.each(
    Object.entries({
      clean: 'date,close\n2027-01-04,1250.5\n2027-01-13,1.125\n',
      'a byte-order mark and Windows line ends':
        '\uFEFFdate,close\r\n2027-01-04,1250.5\r\n2027-01-13,1.125',
      'semicolons and decimal commas': 'Date;Close\n04.01.2027;1.250,50\n13.01.2027;1,125\n',
      'tabs and month names': 'date\tLast Price\n4 Jan 2027\t1,250.50\nJan 13, 2027\t1.125\n',
      'titles and empty rows':
        'Prices, daily\n\n CLOSE ,date,\n"1,250.50"\t,1/4/27,\n,,\n1.125,1/13/27 16:00,\n',
      'a separator line': 'sep=|\ndate|close\n20270104|$1250.50\n2027/1/13|="1.125"\n',
      'a repeated header': 'date,close\n2027-01-04,1250.5\ndate,close\n2027-01-13,1.125\n',
    }),
  )('%s', (_, text) => {
    expect(closesIn(text)).toEqual([
      ['2027-01-04', '1250.5'],
      ['2027-01-13', '1.125'],
    ]);
  });
});

test.each([
  ['date,close\n01/02/2027,5', /Line 2: "01\/02\/2027" could have the day or the month first/],
  ['date,close\n13/02/2027,5\n\n02/14/2027,5', /Line 4: .* unlike the other dates/],
  ['date,close\n2027-02-30,5', /Line 2: "2027-02-30" is not a date/],
  ['date,close\n46400,5', /spreadsheet's number for a date/],
  ['date,close\n2027-01-04,"1,250"', /Line 2: "1,250" could hold thousands or decimals/],
  ['date,close\n2027-01-04,1,250.00', /Line 2: there are more values than the 2 columns/],
  ['date,close,note\n2027-01-04,1,"a\r\nb"\n2027-01-05,n/a,', /Line 4: "n\/a" is not a number/],
  ['date,close\n2027-01-04,5\n2027-01-05,"1,2', /Line 3: .* cut off/],
  ['date,open\n2027-01-04,5', /No column is named "close"/],
  ['date,close,Close\n2027-01-04,5,6', /two columns are named "close"/],
  [' \n', /empty/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Excel workbook \(.xls\).*CSV UTF-8/],
  [Buffer.from('date,clos\xe9', 'latin1'), /not UTF-8/],
])('a doubtful file is refused with its cause: %#', (text, message) => {
  expect(() => closesIn(text)).toThrow(message);
});

test('an amount reads the same in every spelling', () => {
  const spellings = [
    (amount) => amount.toFixed(2),
    (amount) => amount.toLocaleString('en-US', { minimumFractionDigits: 2 }),
    (amount) => amount.toLocaleString('de-DE', { minimumFractionDigits: 2 }),
    (amount) => amount.toLocaleString('fr-FR', { minimumFractionDigits: 2 }),
    (amount) => `${Math.abs(amount).toFixed(2)} ${amount < 0 ? 'DR' : 'CR'}`,
    (amount) =>
      amount.toLocaleString('en-US', {
        style: 'currency',
        currency: 'USD',
        currencySign: 'accounting',
      }),
  ];
  const property = fc.property(fc.integer(), fc.constantFrom(...spellings), (cents, spell) => {
    const text = spell(cents / 100);
    expect(numberReader([text])(text, 1).toFixed(2)).toBe((cents / 100).toFixed(2));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
