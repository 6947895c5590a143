import { DAY_MS } from '../days';
import type { Carry } from './dailyValue';
import type { Cents } from './exact';

/** Dividends and interest are credited up to two months after they were earned. */
const INCOME_LAG_MS = 62 * DAY_MS;

/** Chains a day's gains, each measured against the money that made it. */
export class GrowthMeter {
  peak: Carry['peak'];
  private growth = 1;
  private openingCapital = 0;
  private sizeOfGains = 0;
  private sizeOfReturns = 0;

  constructor(peak?: Carry['peak']) {
    this.peak = peak;
  }

  startDay(capital: Cents, at: number): void {
    this.growth = 1;
    this.openingCapital = capital;
    this.sizeOfGains = 0;
    this.sizeOfReturns = 0;
    if (this.peak && at - this.peak.at > INCOME_LAG_MS) this.peak = undefined;
  }

  /** A step with no capital neither grows nor shrinks. */
  record(gain: Cents, capital: Cents): void {
    if (gain === 0 || capital <= 0) return;
    const stepReturn = Math.max(gain / capital, -1);
    this.growth *= 1 + stepReturn;
    this.sizeOfGains += Math.abs(gain);
    this.sizeOfReturns += Math.abs(stepReturn);
  }

  /**
   * A month's interest on 10,000 is not a 250% return on the 10 left after a withdrawal.
   * So when most of the money has just gone, income is measured against what was there before.
   */
  recordIncome(income: Cents, capital: Cents): void {
    const before = this.peak?.capital ?? 0;
    this.record(income, capital < before / 2 ? before : capital);
  }

  noteCapitalLeaving(capital: Cents, at: number): void {
    const before = this.peak?.capital ?? 0;
    if (capital >= before / 2) this.peak = { capital: Math.max(capital, before), at };
  }

  endDay(): { growth: number; capital: Cents } {
    const capital = this.sizeOfReturns
      ? Math.round(this.sizeOfGains / this.sizeOfReturns)
      : this.openingCapital;
    return { growth: this.growth, capital };
  }
}
