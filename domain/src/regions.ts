import { dayIn, type Day } from './days';
import type { Currency } from './money';

export const REGION_CODES = ['SG', 'HK', 'AU'] as const;
export type Region = (typeof REGION_CODES)[number];

interface RegionFacts {
  name: string;
  currency: Currency;
  timeZone: string;
  hasBrokerage: boolean;
}

export const REGIONS: Record<Region, RegionFacts> = {
  SG: { name: 'Singapore', currency: 'SGD', timeZone: 'Asia/Singapore', hasBrokerage: true },
  HK: { name: 'Hong Kong', currency: 'HKD', timeZone: 'Asia/Hong_Kong', hasBrokerage: false },
  AU: { name: 'Australia', currency: 'AUD', timeZone: 'Australia/Sydney', hasBrokerage: true },
};

/** A user's day is the region's, wherever their phone is. */
export function regionDay(instant: Date | string, region: Region): Day {
  return dayIn(instant, REGIONS[region].timeZone);
}
