import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arrivesOn } from '../src/funding/arrival';
import { bankAccountInput, isSameName } from '../src/funding/bankAccount';
import { crc16, payNowPayload } from '../src/funding/payNow';
import { isReference, makeReference, referenceFinder } from '../src/funding/reference';

const SEEDED = { seed: 2027, numRuns: 40 };
const KEYBOARD = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];

const anyReference = fc
  .array(fc.noBias(fc.nat()), { minLength: 9, maxLength: 9 })
  .map(([...numbers]) => makeReference((limit) => (numbers.pop() ?? 0) % limit));

function replacements(reference: string) {
  return [...reference].flatMap((_, at) =>
    KEYBOARD.map((key) => reference.slice(0, at) + key + reference.slice(at + 1)),
  );
}

function swaps(reference: string, maxDistance: number) {
  return [...reference].flatMap((first, at) =>
    [...reference.slice(at + 1, at + 1 + maxDistance)].map((second, gap) =>
      Object.assign([...reference], { [at]: second, [at + 1 + gap]: first }).join(''),
    ),
  );
}

describe('references', () => {
  it('have ten characters and no look-alikes', () => {
    fc.assert(
      fc.property(anyReference, (reference) => {
        expect(reference).toMatch(/^[^0O1IL2Z5S8BGU]{10}$/);
        expect(isReference(reference)).toBe(true);
      }),
      SEEDED,
    );
  });

  it('stop being valid after any one slip or swap', () => {
    fc.assert(
      fc.property(anyReference, (reference) => {
        const typings = [...replacements(reference), ...swaps(reference, 9)];
        expect(typings.filter((typed) => typed !== reference && isReference(typed))).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('are found in lower case, with spaces, across lines and when repeated', () => {
    fc.assert(
      fc.property(anyReference, fc.integer({ min: 1, max: 9 }), (reference, at) => {
        const find = referenceFinder([reference]);
        const [head, tail] = [reference.slice(0, at), reference.slice(at)];
        for (const text of [
          `FAST PAYMENT OTHR${reference.toLowerCase()}via PayNow`,
          `ref ${head} ${tail}`,
          `${head}\r\n${tail} ${reference}`,
        ]) {
          expect(find(text)).toEqual({ exact: [reference], near: [] });
        }
      }),
      SEEDED,
    );
  });

  it('are only ever a near miss when mistyped, and only of the one that was meant', () => {
    fc.assert(
      fc.property(fc.uniqueArray(anyReference, { minLength: 20 }), ([meant = '', ...others]) => {
        const find = referenceFinder([meant, ...others]);
        const typings = [
          ...replacements(meant),
          ...swaps(meant, 1),
          ...[...meant].map((_, at) => meant.slice(0, at) + meant.slice(at + 1)),
          `${meant.slice(0, 5)}0${meant.slice(5)}`,
        ].filter((typed) => typed !== meant);
        const answers = typings.map((typed) => JSON.stringify(find(`GIRO ${typed} SG`)));
        expect([...new Set(answers)]).toEqual([JSON.stringify({ exact: [], near: [meant] })]);
      }),
      { ...SEEDED, numRuns: 10 },
    );
  });
});

describe('PayNow codes', () => {
  it('use the standard check value', () => {
    expect(crc16('123456789')).toBe('29B1');
  });

  it('lay out the payee, amount and reference', () => {
    const payload = payNowPayload({
      uen: 'SANDBOX',
      name: 'Wéalth',
      amount: '1250.00',
      reference: 'ACDEFHJKM3',
      expiresOn: '2027-02-05',
    });
    const unchecked =
      '00020101021226460009SG.PAYNOW010120207SANDBOX03010040820270205' +
      '52040000530370254071250.005802SG5906Wealth6009Singapore62140110ACDEFHJKM36304';
    expect(payload).toBe(unchecked + crc16(unchecked));
  });
});

describe('bank accounts', () => {
  it('keep leading zeros and drop the dashes and spaces that people copy', () => {
    const typed = { bankCode: '062–000', accountNumber: ' 0012 3456\u200B' };
    expect(bankAccountInput('AU').parse(typed)).toEqual({
      bankCode: '062000',
      accountNumber: '00123456',
    });
  });

  it.each([
    ['SG', '004', '0123456789', '4-digit'],
    ['HK', '7171', '123456789', '3-digit'],
    ['AU', '062000', '1234567890', '4 to 9 digits'],
    ['SG', '7171', '1.23457E+11', '7 to 17 digits'],
  ] as const)('in %s refuse %s %s', (region, bankCode, accountNumber, cause) => {
    const { error } = bankAccountInput(region).safeParse({ bankCode, accountNumber });
    expect(error?.issues[0]?.message).toContain(cause);
  });

  it("recognise a name as banks write it, but not a relative's", () => {
    expect(isSameName('Zoë O’Neil-Tan', 'MS ONEIL TAN, ZOE')).toBe(true);
    expect(isSameName('陳大文', '陳大文')).toBe(true);
    expect(isSameName('Tan Wei Ling', 'Tan Wei Ming')).toBe(false);
    expect(isSameName('', '')).toBe(false);
  });
});

describe('arrival dates', () => {
  const thursdayBeforeEaster = new Date('2027-03-25T03:00:00Z');

  it('skip holidays and weekends', () => {
    expect(arrivesOn(thursdayBeforeEaster, 'SG', { currency: 'SGD' })).toBe('2027-03-29');
  });

  it('allow time to sell, and to send a foreign currency', () => {
    expect(arrivesOn(thursdayBeforeEaster, 'SG', { currency: 'SGD', sellingDays: 2 })).toBe(
      '2027-03-31',
    );
    expect(arrivesOn(thursdayBeforeEaster, 'SG', { currency: 'USD', sellingDays: 2 })).toBe(
      '2027-04-02',
    );
  });
});
