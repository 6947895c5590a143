import type { RiskBand } from '../api/user';

/** In the order of the answers. Each is scored from 1, the most cautious, to 5. */
export const RISK_QUESTIONS = [
  'horizon',
  'aim',
  'fall',
  'tradeOff',
  'experience',
  'income',
  'reserve',
  'share',
] as const;
export type RiskQuestion = (typeof RISK_QUESTIONS)[number];

export const RISK_SCORES = [1, 2, 3, 4, 5] as const;

export function riskProfileOf(answers: readonly number[]): {
  riskScore: number;
  riskBand: RiskBand;
} {
  const riskScore = answers.reduce((total, answer) => total + answer, 0);
  if (riskScore <= 16) return { riskScore, riskBand: 'Conservative' };
  return { riskScore, riskBand: riskScore <= 28 ? 'Balanced' : 'Aggressive' };
}
