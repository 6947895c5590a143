import { stringify } from 'csv-stringify/sync';
import type { Movement } from './movements';

const COLUMNS = ['Date', 'Account', 'Type', 'Symbol', 'Units', 'Amount', 'Currency', 'Reference'];
const NUMBER_COLUMNS = [COLUMNS.indexOf('Units'), COLUMNS.indexOf('Amount')];

/** Text that a spreadsheet would run as a formula is escaped, while negative numbers stay numbers. */
export function activityCsv(movements: readonly Movement[]): string {
  const rows = movements.map(({ day, accountName, type, holding, cash, reference }) => [
    day,
    accountName,
    type,
    holding?.symbol,
    holding?.units,
    cash?.amount,
    cash?.currency,
    reference,
  ]);
  return stringify([COLUMNS, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: {
      string: (value, { index }) => ({ value, escape_formulas: !NUMBER_COLUMNS.includes(index) }),
    },
  });
}
