import type { AccountType } from '../ledger';
import type { Currency } from '../money';
import { REGIONS, type Region } from '../regions';

export const MINIMUM_DEPOSIT = '1.00';

/**
 * The currencies in which an account takes and gives bank transfers: those it holds, and for
 * brokerage also the region's own, which is converted on the way.
 */
export function transferCurrencies(
  type: AccountType,
  held: readonly Currency[],
  region: Region,
): Currency[] {
  const home = REGIONS[region].currency;
  return type === 'brokerage' && !held.includes(home) ? [home, ...held] : [...held];
}
