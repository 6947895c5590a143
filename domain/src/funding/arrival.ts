import type { Day } from '../days';
import type { AccountType } from '../ledger';
import { addBusinessDays } from '../market/calendar';
import type { Currency } from '../money';
import { REGIONS, regionDay, type Region } from '../regions';

/** The close that a trade books at can be on the next day, or overnight in New York. */
const DEALING_DAYS = 2;

function transferDays(region: Region, currency: Currency): number {
  return currency === REGIONS[region].currency ? 1 : 3;
}

function after(now: Date, region: Region, businessDays: number): Day {
  return addBusinessDays(region, regionDay(now, region), businessDays);
}

/** When a bank transfer that is sent now should arrive, in either direction. */
export function transferArrivesOn(now: Date, region: Region, currency: Currency): Day {
  return after(now, region, transferDays(region, currency));
}

/** When a portfolio should have bought or sold what it is told to now. */
export function dealtOn(now: Date, region: Region): Day {
  return after(now, region, DEALING_DAYS);
}

export function withdrawalArrivesOn(
  now: Date,
  region: Region,
  currency: Currency,
  from: AccountType,
): Day {
  const dealing = from === 'portfolio' ? DEALING_DAYS : 0;
  return after(now, region, dealing + transferDays(region, currency));
}
