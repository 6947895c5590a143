import { z } from 'zod';

const position = z.int('Choose a column.').min(0).max(999);

/** Which column of a CSV statement holds what, counted from 0. */
export const columnMapping = z
  .object({
    date: z.int('Say which column holds the date.').pipe(position),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    text: z.array(position).min(1, 'Choose the columns that can hold a reference.').max(50),
    amount: position.optional().meta({ description: 'Signed, unless `direction` is given.' }),
    direction: position.optional().meta({ description: 'Holds CR or DR.' }),
    credit: position.optional(),
    debit: position.optional(),
    payer: position.optional(),
    currency: position.optional(),
    balance: position.optional(),
    status: position.optional(),
  })
  .refine(
    ({ amount, credit, debit, direction }) =>
      amount === undefined
        ? credit !== undefined && direction === undefined
        : credit === undefined && debit === undefined,
    'Choose either one amount column, or columns for money in and money out.',
  );
export type ColumnMapping = z.output<typeof columnMapping>;
