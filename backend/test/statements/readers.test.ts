import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '@wealth/domain/refusal';
import { readStatement } from '../../src/services/statements/readers';
import { camtStatement, csvStatement } from '../support/bankFiles';

const read = (text, options) => readStatement(Buffer.from(text), options);
const summary = ({ entries }) => entries.map((e) => [e.date, e.amount, e.currency, e.text]);

const LAYOUTS = {
  DBS: [
    'DBS/POSB CSV',
    'SGD',
    `Account Details For:,Current Account 001-234567-8
Statement as at:,24 Feb 2026
Currency:,SGD - Singapore Dollar
Available Balance:,SGD 9000.00
Ledger Balance:,SGD 9000.00

Transaction Date,Transaction Code,Description,Transaction Ref1,Transaction Ref2,Transaction Ref3,Status,Debit Amount,Credit Amount
23 Feb 2026,ICT,GIRO ACDE 3467,GIRO,ACDE 3467,,Settled, ,2150.00
24-Feb-26,SC,FEE,FEE,,,Settled,7.8, 
24 Feb 2026,ICT,LATER,LATER,,,Pending, ,5.00
`,
  ],
  'older DBS': [
    'DBS/POSB CSV',
    'HKD',
    `Transaction Date,Reference,Debit Amount,Credit Amount,Transaction Ref1,Transaction Ref2,Transaction Ref3
23 Feb 2026,GIRO, , 2150.00,ACDE,3467,,
24 Feb 2026,FEE, 7.80, ,,,,
`,
  ],
  'DBS without its header': [
    'DBS/POSB CSV',
    'HKD',
    '23 Feb 2026,ICT, , 2150.00,GIRO,ACDE 3467,,\n24 Feb 2026,SC, 7.80, ,FEE,,,\n',
  ],
  OCBC: [
    'OCBC CSV',
    'SGD',
    `Account details for:,Business 501-123456-001
Available Balance,"9,000.00"
Ledger Balance,"9,000.00"

Transaction History
Transaction date,Value date,Description,Withdrawals (SGD),Deposits (SGD)
23/02/2026,23/02/2026,"GIRO
ACDE",,"2,150.00"
,,3467
24/02/2026,24/02/2026,FEE,7.80,
`,
  ],
  UOB: [
    'UOB CSV',
    'SGD',
    `United Overseas Bank Limited,,,,
Account Statement Details,,,,
Account Number:,1234567890,SGD,,
Statement Period:,01 Feb 2026 To 28 Feb 2026,,,
Transaction Date,Transaction Description,Withdrawal,Deposit,Available Balance
23 Feb 2026,GIRO ACDE 3467,0,2150,2150
24 Feb 2026,FEE,7.8,0,2142.2
,Total,7.8,2150,
`,
  ],
  'HSBC HK': [
    'HSBC HK CSV',
    'USD',
    `Date,Description,Billing amount,Billing currency,Balance,Balance currency
23/02/2026,GIRO     ACDE 3467,"2,150.00"\t,USD,"2,150.00"\t,USD
24/02/2026,FEE,"-7.80"\t,USD,"2,142.20"\t,USD`,
  ],
  CBA: [
    'CBA, ANZ or NAB CSV',
    'HKD',
    '23/02/2026,"+2150.00","GIRO ACDE 3467","+2150.00"\n24 Feb 26,"-7.80","FEE","+2142.20"\n',
  ],
  'ANZ without balances': [
    'CBA, ANZ or NAB CSV',
    'HKD',
    '23/02/2026;2.150,00;GIRO ACDE 3467\n24/02/2026;-7,80;FEE',
  ],
  Westpac: [
    'Westpac CSV',
    'HKD',
    csvStatement([
      ['2026-02-23', '2150.00', 'GIRO\r\nACDE 3467'],
      ['2026-02-24', '-7.80', 'FEE'],
    ]),
  ],
  MT940: [
    'MT940',
    'SGD',
    `{1:F01BANKSGSGAXXX0000000000}{2:O940}{4:
:20:S1
:25:0012345678
:60F:C260222SGD0,
:61:2602230223CD2150,NTRFNONREF//B1
:86:GIRO AC
DE 3467
:61:260224D7,8NCHGNONREF
:86:FEE
:62F:C260224SGD2142,20
:86:END OF STATEMENT
-}`,
  ],
  'camt.053': [
    'camt.053',
    'SGD',
    camtStatement([
      { day: '2026-02-23', amount: '2150', text: 'GIRO ACDE 3467' },
      { day: '2026-02-24', amount: '-7.80', text: 'FEE' },
    ]),
  ],
};

describe('every layout gives the same two entries', () => {
  test.each(Object.entries(LAYOUTS))('%s', (_, [format, currency, text]) => {
    const statement = read(text, { currency: 'HKD' });
    expect(statement.format).toBe(format);
    expect(summary(statement)).toEqual([
      ['2026-02-23', '2150.00', currency, 'GIRO ACDE 3467'],
      ['2026-02-24', '-7.80', currency, 'FEE'],
    ]);
  });
});

test.each(['UOB', 'HSBC HK', 'CBA', 'Westpac', 'MT940'])('%s gives its closing balance', (name) => {
  expect(read(LAYOUTS[name][2]).balances).toMatchObject([
    { date: '2026-02-24', amount: '2142.20' },
  ]);
});

test("the closing balance of one day's entries, newest first, is the top one", () => {
  const text = '23/02/2026,-5.00,FEE,95.00\n23/02/2026,100.00,IN,100.00\n';
  expect(read(text).balances[0].amount).toBe('95.00');
});

test('a camt batch becomes its transfers, with their payers and leading zeros', () => {
  const transfer = (amount, name, reference) =>
    `<TxDtls><Amt Ccy="SGD">${amount}</Amt><RltdPties><Dbtr><Pty><Nm>${name}</Nm></Pty></Dbtr></RltdPties><RmtInf><Strd><CdtrRefInf><Ref>${reference}</Ref></CdtrRefInf></Strd></RmtInf></TxDtls>`;
  const details =
    transfer('19.99', 'Ren&#233; &amp; Co', '007') + transfer('0.01', '陈大文', '008');
  const batch = (amount) => camtStatement([{ day: '2026-02-23', amount, details }]);
  expect(read(batch('20.00')).entries).toMatchObject([
    { amount: '19.99', payer: 'René & Co', text: '007', line: 4 },
    { amount: '0.01', payer: '陈大文', text: '008' },
  ]);
  expect(() => read(batch('21.00'))).toThrow(/Line 4: .* do not add up/);
});

test('a long camt file may hold any number of ampersands', () => {
  const entries = Array(1500).fill({ day: '2026-02-23', amount: '1', text: 'A &amp; B &#233;' });
  expect(read(camtStatement(entries)).entries.at(-1).text).toBe('A & B é');
});

test('reversals are told apart from deposits, and pending entries are left out', () => {
  const camt = camtStatement([
    { day: '2026-02-23', amount: '5' },
    { day: '2026-02-23', amount: '6', reversal: true },
  ]).replace('BOOK', 'PDNG');
  expect(read(camt)).toMatchObject({
    unbookedCount: 1,
    entries: [{ amount: '6.00', isReversal: true }],
  });

  const sides = ['CR', 'RC', 'RD', 'RCR'].map((side) => `:61:2612310102${side}1,NTRFX\n`).join('');
  const { entries } = read(`:20:S\n:60F:C261231EUR0,\n${sides}:62F:C270102EUR0,\n`);
  expect(entries.map((entry) => [entry.date, entry.amount, entry.isReversal])).toEqual([
    ['2027-01-02', '1.00', false],
    ['2027-01-02', '-1.00', true],
    ['2027-01-02', '1.00', true],
    ['2027-01-02', '-1.00', true],
  ]);
});

test('an amount column beside an unknown one is not taken for signed', () => {
  const text = 'Date,Description,Amount,Type\n23/02/2026,FEE,7.80,DR\n';
  expect(() => read(text)).toThrow(/not a layout that we know/);
  const mapping = { date: 0, dateOrder: 'dayFirst', text: [1], amount: 2, direction: 3 };
  const mapped = read(text, { mappedLayout: () => ({ name: 'Corporate', mapping }) });
  expect(mapped.entries[0].amount).toBe('-7.80');
});

const OCBC_HEADER = 'Transaction date,Value date,Description,Withdrawals (SGD),Deposits (SGD)\n';

test.each([
  [`${OCBC_HEADER}23/02/2026,,A,,10.00\n24/02/2026,,B,,12`, /Line 3: the file is cut off/],
  [`${OCBC_HEADER}23/02/2026,,A,,10.00\n24/02/2026,,GI`, /Line 3: the file is cut off/],
  [`${OCBC_HEADER}23/02/2026,,A,,10.00\n24/02/2026,,B,,`, /Line 3: this entry has no amount/],
  [`${OCBC_HEADER}23/02/2026,,A,5.00,10.00\n`, /Line 2: .* both money in and money out/],
  [`${OCBC_HEADER}23/02/2026,,A,,1.250\n`, /Line 2: "1.250" could hold thousands or decimals/],
  [`${OCBC_HEADER}31/02/2026,,A,,1.00\n`, /Line 2: "31\/02\/2026" is not a date/],
  [`${OCBC_HEADER},,A,,1.00\n`, /Line 2: the date is missing/],
  ['23/02/2026,-5.00,FEE\n24/02/2026,1,250.00,IN\n', /Line 2: a comma has split this amount/],
  [LAYOUTS.MT940[2].split(':62F')[0], /Line 2: .* no closing balance/],
  [LAYOUTS['camt.053'][2].slice(0, -60), /Line \d+: the file is cut off/],
  [LAYOUTS['camt.053'][2].replaceAll('BkToCstmrStmt', 'CstmrCdtTrfInitn'), /not a camt.053/],
  ['<!DOCTYPE d [<!ENTITY a "b">]><Document/>', /document type/],
  ['Dear customer, here is your statement.', /No entries were found/],
])('a damaged statement is refused whole: %#', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('a file cut anywhere is refused, or gives only amounts that the whole file has', () => {
  const files = fc.constantFrom('OCBC', 'CBA', 'Westpac', 'HSBC HK', 'MT940', 'camt.053');
  const property = fc.property(files, fc.nat(), (name, at) => {
    const text = LAYOUTS[name][2];
    let amounts = [];
    try {
      amounts = read(text.slice(0, at % text.length)).entries.map((entry) => entry.amount);
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
    }
    expect(['2150.00', '-7.80'].slice(0, amounts.length)).toEqual(amounts);
  });
  fc.assert(property, { seed: 1, numRuns: 1500 });
});
