import type { Outlook } from './assumptions';

/** One month's growth factor is lognormal: its mean, and the variance of its logarithm. */
export interface MonthlyGrowth {
  mean: number;
  logVariance: number;
}

export function monthlyGrowth({ meanReturn, volatility }: Outlook): MonthlyGrowth {
  return {
    mean: (1 + meanReturn) ** (1 / 12),
    logVariance: Math.log1p((volatility / (1 + meanReturn)) ** 2) / 12,
  };
}

/** The final value in a market that is `z` standard deviations better than the typical one. */
export type Outcomes = (z: number) => number;

/**
 * What a starting sum and a payment at each month's end grow to.
 *
 * A sum of lognormals has no exact form. Conditioning every payment on the one normal variable
 * that best explains the total (the comonotonic lower bound) gives percentiles in linear time.
 */
export function outcomesAfter(
  start: number,
  monthly: number,
  months: readonly MonthlyGrowth[],
): Outcomes {
  let balance = start;
  let growthSoFar = 1;
  // Everything is measured in starting money here, and scaled by the whole growth at the end.
  const steps = months.map(({ mean, logVariance }, index) => {
    const payment = (index === 0 ? start : monthly) / growthSoFar;
    const exposure = balance;
    growthSoFar *= mean;
    balance += monthly / growthSoFar;
    return { payment, exposure, logVariance, sensitivity: 0 };
  });
  const spread = Math.sqrt(
    steps.reduce((total, step) => total + step.exposure ** 2 * step.logVariance, 0),
  );
  steps.reduceRight((later, step) => {
    step.sensitivity = later + (spread && (step.exposure * step.logVariance) / spread);
    return step.sensitivity;
  }, 0);

  const lastPayment = months.length > 0 ? monthly : start;
  return (z) =>
    lastPayment +
    growthSoFar *
      steps.reduce(
        (total, { payment, sensitivity }) =>
          total + payment * Math.exp(sensitivity * (z - sensitivity / 2)),
        0,
      );
}

/** The standard normal distribution, to within 0.0002 (Page's approximation). */
function probabilityBelow(z: number): number {
  return (1 + Math.tanh(Math.sqrt(2 / Math.PI) * (z + 0.044715 * z ** 3))) / 2;
}

export function chanceOfReaching(outcomes: Outcomes, target: number): number {
  let [low, high] = [-5, 5];
  while (high - low > 1e-4) {
    const middle = (low + high) / 2;
    if (outcomes(middle) >= target) high = middle;
    else low = middle;
  }
  return probabilityBelow(-high);
}
