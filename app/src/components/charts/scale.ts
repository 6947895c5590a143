export interface ValueScale {
  /** Round values inside the range, for grid lines. */
  ticks: number[];
  toY(value: number): number;
}

const HEADROOM = 6;
const STEPS = [1, 2, 2.5, 5, 10];

/** Maps values onto a plot's height, with a margin above and below. */
export function valueScale(
  values: readonly number[],
  height: number,
  fromZero = false,
): ValueScale {
  const most = values.reduce((a, b) => Math.max(a, b), values[0] ?? 0);
  const least = values.reduce((a, b) => Math.min(a, b), fromZero ? 0 : most);
  const margin = (most - least) * 0.06 || Math.abs(most) * 0.02 || 1;
  const low = least >= 0 ? Math.max(0, least - margin) : least - margin;
  const high = most + margin;

  const roughStep = (high - low) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEPS.find((size) => size * magnitude >= roughStep) ?? 10);
  const first = Math.ceil(low / step);
  return {
    ticks: Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) =>
      Number(((first + index) * step).toPrecision(12)),
    ),
    toY: (value) => height - 1 - ((value - low) / (high - low)) * (height - 1 - HEADROOM),
  };
}
