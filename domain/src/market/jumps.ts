import { daysBetween, type Day } from '../days';

export type CloseStatus = 'accepted' | 'held' | 'released' | 'discarded';

export interface DatedClose {
  date: Day;
  close: string;
  /** Absent for a close that is new or corrected. */
  status?: CloseStatus;
}

export interface JumpRules {
  limitPct: number;
  splits: readonly { exDate: Day; value: string }[];
  /**
   * Whether a close that agrees with the held one before it shows the new level to be real.
   * For what portfolios deal in, only staff can say so.
   */
  nextCloseConfirms: boolean;
}

/** Prices further apart than this say nothing about each other. */
const MAX_GAP_DAYS = 366;
const FLOAT_SLACK = 1e-9;

/** The change from one close to a later one, as a fraction, allowing for splits between them. */
export function closeChange(from: DatedClose, to: DatedClose, splits: JumpRules['splits']): number {
  const factor = splits.reduce(
    (product, { exDate, value }) =>
      exDate > from.date && exDate <= to.date ? product * Number(value) : product,
    1,
  );
  return (Number(to.close) * factor) / Number(from.close) - 1;
}

/** Decides each new or held close of one symbol, given oldest first. The others keep their status. */
export function screenCloses(closes: readonly DatedClose[], rules: JumpRules): CloseStatus[] {
  const jumps = (from: DatedClose, to: DatedClose): boolean =>
    Math.abs(closeChange(from, to, rules.splits)) > rules.limitPct / 100 + FLOAT_SLACK;
  let trusted: DatedClose | undefined;
  let previous: DatedClose | undefined;

  function decide(close: DatedClose): CloseStatus {
    if (!trusted || !previous || !jumps(trusted, close)) return 'accepted';
    if (daysBetween(previous.date, close.date) > MAX_GAP_DAYS) return 'accepted';
    return rules.nextCloseConfirms && !jumps(previous, close) ? 'accepted' : 'held';
  }

  return closes.map((close) => {
    const status = !close.status || close.status === 'held' ? decide(close) : close.status;
    if (status === 'accepted' || status === 'released') trusted = close;
    if (status !== 'discarded') previous = close;
    return status;
  });
}
