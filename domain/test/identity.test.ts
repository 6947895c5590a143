import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { codeOrRecoveryCode, emailInput, newPasswordInput } from '../src/identity/credentials';
import { birthDateProblem, idNumberProblem } from '../src/identity/documents';
import { riskProfileOf } from '../src/identity/risk';

describe('ID numbers', () => {
  it.each([
    ['nric', 'S1234567D'],
    ['nric', 'T1234567J'],
    ['nric', 'F1234567N'],
    ['nric', 'G1234567X'],
    ['nric', 'M0000008J'],
    ['nric', ' s 1234567-d '],
    ['hkid', 'A123456(3)'],
    ['hkid', 'a1234563'],
    ['hkid', 'Ａ１２３４５６（３）'],
    ['hkid', 'G123456(A)'],
    ['hkid', 'AB987654(3)'],
    ['passport', 'K1234567A'],
    ['licence', '012 345 678'],
  ] as const)('accepts the %s %s', (idType, number) => {
    expect(idNumberProblem(idType, number)).toBeNull();
  });

  it('tells a wrong check character from a wrong shape', () => {
    expect(idNumberProblem('nric', 'S1234567A')).toMatch(/last character/);
    expect(idNumberProblem('hkid', 'A123456(4)')).toMatch(/last character/);
    expect(idNumberProblem('nric', 'S123456D')).toMatch(/7 digits/);
    expect(idNumberProblem('passport', 'PASSPORT')).toMatch(/5 to 12/);
  });

  it('catches any one mistyped digit', () => {
    const typo = fc.tuple(
      fc.constantFrom(['nric', 'S1234567D'] as const, ['hkid', 'A1234563'] as const),
      fc.integer({ min: 1, max: 7 }),
      fc.integer({ min: 1, max: 9 }),
    );
    fc.assert(
      fc.property(typo, ([[idType, number], at, shift]) => {
        const typed =
          number.slice(0, at) + ((+number.charAt(at) + shift) % 10) + number.slice(at + 1);
        expect(idNumberProblem(idType, typed)).not.toBeNull();
      }),
      { seed: 11 },
    );
  });
});

it('an investor can join on their 18th birthday and not the day before', () => {
  expect(birthDateProblem('2009-03-15', '2027-03-14')).toMatch(/18 or older/);
  expect(birthDateProblem('2009-03-15', '2027-03-15')).toBeNull();
  expect(birthDateProblem('2030-01-01', '2027-03-15')).toMatch(/year/);
});

it.each([
  [[1, 1, 1, 1, 1, 1, 1, 1], 8, 'Conservative'],
  [[2, 2, 2, 2, 2, 2, 2, 2], 16, 'Conservative'],
  [[3, 2, 2, 2, 2, 2, 2, 2], 17, 'Balanced'],
  [[4, 4, 4, 4, 3, 3, 3, 3], 28, 'Balanced'],
  [[4, 4, 4, 4, 4, 3, 3, 3], 29, 'Aggressive'],
  [[5, 5, 5, 5, 5, 5, 5, 5], 40, 'Aggressive'],
])('the answers %j total %i, which is %s', (answers, riskScore, riskBand) => {
  expect(riskProfileOf(answers)).toEqual({ riskScore, riskBand });
});

it('reads emails and codes as people type them, and leaves passwords alone', () => {
  expect(emailInput.parse(" Mei.O'Neil+wealth@Example.COM ")).toBe("mei.o'neil+wealth@example.com");
  expect(codeOrRecoveryCode.parse('123 456')).toBe('123456');
  expect(codeOrRecoveryCode.parse('abcd-efgh-jklm-2345')).toBe('ABCDEFGHJKLM2345');
  expect(codeOrRecoveryCode.safeParse('12345').success).toBe(false);
  expect(newPasswordInput.parse(' spaces are kept ')).toBe(' spaces are kept ');
  expect(newPasswordInput.safeParse('🔑🔑🔑🔑🔑🔑').success).toBe(false);
});
