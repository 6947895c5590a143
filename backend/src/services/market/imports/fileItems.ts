import type { z } from 'zod';
import { badFile, quoted } from '../../../files/text';
import type { DateOrder } from '../../../files/dates';

export const PRICE_PLACES = 20;
export const SYMBOL_NAMES = ['symbol', 'ticker', 'code', 'stock code', 'ACT symbol'];

export interface ReadOptions {
  /** For dates such as 01/02/2027, where no other date in the file settles the order. */
  dateOrder?: DateOrder;
}

/** How vendors write that a day has no figure. */
export function isBlank(cell: string): boolean {
  return /^(|null|nan|#?n\/a|nd|[-–—.])$/i.test(cell);
}

/** What a file holds, and a count of the rows left out for each reason. */
export class FileItems<Item extends object> {
  readonly skipped = new Map<string, number>();
  private readonly byKey = new Map<string, { item: Item; line: number }>();

  /** Items with the same description are the same item, and must agree. */
  constructor(private readonly describe: (item: Item) => string) {}

  get items(): Item[] {
    return [...this.byKey.values()].map(({ item }) => item);
  }

  skip(reason: string, count = 1): void {
    this.skipped.set(reason, (this.skipped.get(reason) ?? 0) + count);
  }

  add(item: Item, line: number): void {
    const key = this.describe(item);
    const earlier = this.byKey.get(key);
    if (!earlier) this.byKey.set(key, { item, line });
    else if (JSON.stringify(earlier.item) === JSON.stringify(item)) this.skip('Repeated row.');
    else throw badFile(`${key} differs from line ${earlier.line}. Remove one of them.`, line);
  }

  /** Checks a row by the feed's own schema, so that files and calls take the same things. */
  addChecked(schema: z.ZodType<Item>, values: Record<string, unknown>, line: number): void {
    const { data, error } = schema.safeParse(values);
    if (data) return this.add(data, line);
    const { path = [], message } = error?.issues[0] ?? {};
    throw badFile(`${quoted(String(values[String(path[0])]))} is refused. ${message}`, line);
  }
}
