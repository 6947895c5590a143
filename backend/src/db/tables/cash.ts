import type { CashAccount, CashRate } from '@wealth/domain/api/cash';
import type { Day } from '@wealth/domain/days';
import type { Region } from '@wealth/domain/regions';

export interface CashTables {
  cashAccounts: {
    id: string;
    kind: CashAccount['kind'];
    /** Whose days it counts. */
    region: Region;
    status: Exclude<CashAccount['status'], 'closed'>;
    principal: string | null;
    rateBps: number | null;
    termMonths: number | null;
    fundBy: Day | null;
    startDate: Day | null;
    maturityDate: Day | null;
    /** The first day whose Flexi interest is not yet credited. */
    accruesFrom: Day;
    /** When it next lapses, matures or is credited. */
    dueAt: string | null;
  };
  cashRates: CashRate;
}
