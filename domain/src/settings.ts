import { z } from 'zod';
import { cashInput, decimalInput, textInput } from './api/fields';
import type { Region } from './regions';

const percentage = decimalInput({ places: 2, min: '0', max: '100' });

function perRegion<Schema extends z.ZodType>(schema: Schema) {
  return z.object({ SG: schema, HK: schema, AU: schema });
}

/** The figures and wording that staff edit in the console. */
export const settingsSchema = z.object({
  freeUsTradesPerMonth: z.int().min(0).max(1000),
  usFlatFee: cashInput('0'),
  sgMinimumFee: cashInput('0'),
  usDividendTaxPct: perRegion(percentage),
  minimumPayout: cashInput(),
  secondApprovalAbove: cashInput('0'),
  closeJumpHoldPct: decimalInput({ places: 2, min: '1', max: '1000' }),
  retentionYears: perRegion(z.int().min(1).max(30)),
  entity: perRegion(
    z.object({
      name: textInput(120),
      supportEmail: textInput(120, 0),
      supportHours: textInput(120),
      protectionNotice: textInput(400),
    }),
  ),
});
export type Settings = z.output<typeof settingsSchema>;

function entityIn(place: string, zone: string): Settings['entity'][Region] {
  return {
    name: `Investment Wealth Platform (${place})`,
    supportEmail: '',
    supportHours: `Monday to Friday, 09:00 to 18:00 ${zone} time`,
    protectionNotice: 'Protected up to $500k. This does not cover market losses.',
  };
}

export const DEFAULT_SETTINGS: Settings = {
  freeUsTradesPerMonth: 1,
  usFlatFee: '1.49',
  sgMinimumFee: '1.98',
  usDividendTaxPct: { SG: '30.00', HK: '30.00', AU: '15.00' },
  minimumPayout: '1.00',
  secondApprovalAbove: '50000.00',
  closeJumpHoldPct: '40.00',
  retentionYears: { SG: 5, HK: 7, AU: 7 },
  entity: {
    SG: entityIn('Singapore', 'Singapore'),
    HK: entityIn('Hong Kong', 'Hong Kong'),
    AU: entityIn('Australia', 'Sydney'),
  },
};
