import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { writeAba } from '../../src/services/batches/aba';
import { writePain001 } from '../../src/services/batches/pain001';
import { AWKWARD_NAMES, paymentOrder } from '../support/bankFiles';

test('every ABA field is in its columns', () => {
  const [header, detail, , total] = writeAba(paymentOrder(['Zoë Tan', '陈大文'])).split('\r\n');
  const at = (line, ranges) => ranges.map(([from, to = from]) => line.slice(from - 1, to));
  expect(at(header, [[1], [19, 20], [21, 23], [31, 56], [57, 62], [63, 74], [75, 80]])).toEqual([
    '0',
    '01',
    'CBA',
    'Wealth & Co'.padEnd(26),
    '301500',
    'AUAUD000012 ',
    '070127',
  ]);
  expect(
    at(detail, [
      [1],
      [2, 8],
      [9, 17],
      [18],
      [19, 20],
      [21, 30],
      [31, 62],
      [63, 80],
      [81, 87],
      [88, 96],
      [97, 112],
      [113, 120],
    ]),
  ).toEqual([
    '1',
    '012-003',
    '   004567',
    ' ',
    '50',
    '0000001999',
    'Zoe Tan'.padEnd(32),
    'ACDE346799'.padEnd(18),
    '062-000',
    ' 00112233',
    'Wealth & Co'.padEnd(16),
    '00000000',
  ]);
  expect(at(total, [[1], [2, 8], [21, 30], [31, 40], [41, 50], [75, 80]])).toEqual([
    '7',
    '999-999',
    '0000003998',
    '0000003998',
    '0000000000',
    '000002',
  ]);
});

test('any name leaves an ABA file in lines of 120 plain characters, with a name in each', () => {
  const name = fc.oneof(fc.constantFrom(...AWKWARD_NAMES), fc.string({ unit: 'binary' }));
  const property = fc.property(name, (holderName) => {
    const file = writeAba(paymentOrder([holderName]));
    expect(file).toMatch(/^([ -~]{120}\r\n){3}$/);
    expect(file.slice(152, 184)).toMatch(/^\S/);
  });
  fc.assert(property, { seed: 1 });
});

test('names stay text in pain.001', () => {
  const xml = writePain001(paymentOrder(AWKWARD_NAMES));
  const { CdtTrfTxInf } = new XMLParser({ parseTagValue: false }).parse(xml).Document
    .CstmrCdtTrfInitn.PmtInf;
  expect(CdtTrfTxInf.map(({ Cdtr }) => Cdtr.Nm)).toEqual([
    '=SUM(A1) <b> & "Co"',
    '陈大文',
    'Zoë O’Brien',
    '𠀀'.repeat(140),
  ]);
  expect(CdtTrfTxInf[0].CdtrAcct.Id.Othr.Id).toBe('004567');
});
