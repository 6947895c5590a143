import { bankingFeature } from './banking';
import { brokerageFeature } from './brokerage';
import { cashFeature } from './cash';
import { coreFeature } from './core';
import { fundingFeature } from './funding';
import { identityFeature } from './identity';
import { incomeFeature } from './income';
import { marketFeature } from './market';
import { portfoliosFeature } from './portfolios';
import { trackingFeature } from './tracking';

/** Jobs that fall due together run in this order: prices, then what deals at them, then valuation. */
export const FEATURES = [
  identityFeature,
  marketFeature,
  cashFeature,
  fundingFeature,
  // After downtime, a split must cancel old orders before the broker can fill them at the new price.
  portfoliosFeature,
  brokerageFeature,
  incomeFeature,
  bankingFeature,
  trackingFeature,
  coreFeature,
];
