import { z } from 'zod';
import { currency, id, instant, region } from './fields';

export const user = z.object({
  id,
  email: z.string(),
  region,
  role: z.enum(['investor', 'staff']),
  kycStatus: z.enum(['none', 'kyc_pending', 'approved', 'rejected']),
  riskScore: z.int().nullable(),
  riskBand: z.enum(['Conservative', 'Balanced', 'Aggressive']).nullable(),
  displayCurrency: currency,
  deletionRequestedAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.output<typeof user>;
export type RiskBand = NonNullable<User['riskBand']>;
