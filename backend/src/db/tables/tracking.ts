import type { Currency } from '@wealth/domain/money';
import type { Region } from '@wealth/domain/regions';
import type { StoredDay } from '@wealth/domain/returns/dailyValue';
import type { Instant } from '../columns';

export interface TrackingTables {
  dailyValues: StoredDay & { accountId: string; currency: Currency };
  valuations: { accountId: string; region: Region; validUntil: Instant };
}
