import type { Day } from '../days';
import { addBusinessDays } from '../market/calendar';
import type { Currency } from '../money';
import { REGIONS, regionDay, type Region } from '../regions';

/**
 * When money that is sent now should arrive: after `sellingDays` of raising it, a business day
 * at the bank, or three for a foreign currency. Between one's own accounts there is no bank.
 */
export function arrivesOn(
  now: Date,
  region: Region,
  { currency, sellingDays = 0 }: { currency: Currency | null; sellingDays?: number },
): Day {
  const bankDays = currency === null ? 0 : currency === REGIONS[region].currency ? 1 : 3;
  return addBusinessDays(region, regionDay(now, region), sellingDays + bankDays);
}
