import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths } from '../src/days';
import { outlookOf } from '../src/planning/assumptions';
import { fixesFor } from '../src/planning/fixes';
import { glideWeights } from '../src/planning/glidePath';
import { growthByMonth, project } from '../src/planning/projection';
import { riskWarnings } from '../src/planning/riskFit';
import { allocationFor } from '../src/portfolio/targets';
import { toAllocation } from '../src/portfolio/weights';

const today = '2027-01-06';
const core = (equity) => toAllocation({ equity, bond: 100 - equity, commodity: 0 });
const plan = (months, rest = {}) => ({
  today,
  targetDate: addMonths(today, months),
  target: 200_000,
  value: 10_000,
  monthly: 500,
  allocation: core(60),
  glidePath: false,
  paysOut: false,
  ...rest,
});

function monteCarlo(input, paths) {
  let state = 20_270_106;
  const uniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const months = growthByMonth(input);
  const grow = (value, { mean, logVariance }) =>
    value * mean * Math.exp(Math.sqrt(logVariance) * normal() - logVariance / 2) + input.monthly;
  return Float64Array.from({ length: paths }, () => months.reduce(grow, input.value)).sort();
}

test.each([
  ['ten balanced years', plan(120, { target: 100_000 })],
  [
    'forty years of shares, from nothing',
    plan(480, { value: 0, allocation: core(100), target: 1e6 }),
  ],
  ['a glide path', plan(180, { allocation: core(85), glidePath: true })],
  [
    'a lump sum in themes',
    plan(240, { monthly: 0, target: 20_000, allocation: [{ assetKey: 'SMH', weightPct: 100 }] }),
  ],
  [
    'thirty years of saving in themes',
    plan(360, { allocation: [{ assetKey: 'SMH', weightPct: 100 }] }),
  ],
])('the projection of %s agrees with 40,000 simulated markets to within 3%', (_story, input) => {
  const paths = 40_000;
  const finals = monteCarlo(input, paths);
  const { final, chancePct } = project(input);
  for (const [name, share] of Object.entries({ poor: 0.1, typical: 0.5, good: 0.9 })) {
    expect(Math.abs(final[name] / finals[share * paths] - 1)).toBeLessThan(0.03);
  }
  const reachedPct = (100 * finals.filter((value) => value >= input.target).length) / paths;
  expect(Math.abs(chancePct - reachedPct)).toBeLessThan(2);
});

test('each fix alone brings an off-track goal on track, and a step less does not', () => {
  const offTrack = fc
    .record({
      months: fc.integer({ min: 1, max: 360 }),
      value: fc.nat(50_000),
      monthly: fc.integer({ min: 200, max: 900 }),
      glidePath: fc.boolean(),
    })
    .map(({ months, ...rest }) => plan(months, rest))
    .filter((input) => !project(input).isOnTrack);
  fc.assert(
    fc.property(offTrack, (input) => {
      const { monthly, lumpSum, targetDate } = fixesFor(input);
      const onTrack = (change) => project({ ...input, ...change }).isOnTrack;
      expect([{ monthly }, { value: input.value + lumpSum }, { targetDate }].map(onTrack)).toEqual([
        true,
        true,
        true,
      ]);
      const less = [
        { monthly: monthly - 10 },
        { value: input.value + lumpSum - 10 },
        { targetDate: addMonths(targetDate, -1) },
      ];
      expect(less.map(onTrack)).toEqual([false, false, false]);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('an empty plan projects nothing, and waiting cannot fix it', () => {
  const empty = plan(60, { value: 0, monthly: 0 });
  expect(project(empty)).toMatchObject({ chancePct: 0, final: { poor: 0, good: 0 } });
  expect(fixesFor(empty).targetDate).toBeNull();
});

test('past its date, a goal is met or not, and only a lump sum or a new date helps', () => {
  expect(project(plan(-14, { value: 200_000 })).chancePct).toBe(100);
  const fixes = fixesFor(plan(-14, { value: 199_000 }));
  expect(fixes).toMatchObject({ monthly: null, lumpSum: 1000 });
  expect(fixes.targetDate > today).toBe(true);
});

test('growth is net of fund costs, and of income that is paid out', () => {
  expect(outlookOf(core(0)).meanReturn).toBeCloseTo(0.04 - 0.0003, 6);
  const income = allocationFor({ type: 'income' });
  expect(outlookOf(income, true).meanReturn).toBeLessThan(outlookOf(income).meanReturn - 0.03);
});

test('the glide path lowers equity 5 points at a time, into bonds', () => {
  const at = (monthsLeft) => glideWeights({ equity: 60, bond: 30, commodity: 10 }, monthsLeft);
  expect([48, 47, 41, 5, -3].map((monthsLeft) => at(monthsLeft).equity)).toEqual([
    60, 55, 50, 20, 20,
  ]);
  expect(at(0)).toEqual({ equity: 20, bond: 70, commodity: 10 });
});

test('weights are flagged against the band and the horizon, which a glide path answers', () => {
  const against = (input) => riskWarnings(input, 'Balanced').map((warning) => warning.against);
  expect(against(plan(120))).toEqual([]);
  expect(against(plan(24, { allocation: core(85) }))).toEqual(['band', 'horizon']);
  expect(against(plan(24, { glidePath: true }))).toEqual([]);
});
