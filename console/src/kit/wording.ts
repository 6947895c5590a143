import { formatInstant, formatNumber } from '@wealth/domain/format';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** An instant on the staff member's own wall clock. */
export function formatTime(instant: string): string {
  return formatInstant(instant, timeZone);
}

/** "1 payment", "1,200 payments". */
export function count(howMany: number, one: string, many = `${one}s`): string {
  return `${formatNumber(howMany)} ${howMany === 1 ? one : many}`;
}
