import type { Distribution } from '@wealth/domain/api/income';
import { CURRENCY_SIGNS, formatNumber } from '@wealth/domain/format';
import type { Tone } from '../../kit';

export const STATUSES: Record<Distribution['status'], readonly [string, Tone]> = {
  draft: ['Draft', 'caution'],
  announced: ['Before ex-date', 'neutral'],
  entitled: ['Awaiting pay date', 'action'],
  posted: ['Credited', 'gain'],
};

export const KINDS: Record<Distribution['kind'], string> = { dividend: 'Dividend', split: 'Split' };

export function terms({ kind, value, currency }: Distribution): string {
  return kind === 'split'
    ? `${formatNumber(value)} for 1`
    : `${CURRENCY_SIGNS[currency]}${formatNumber(value, 2)} a unit`;
}
