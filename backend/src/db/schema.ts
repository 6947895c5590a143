import type { BankingTables } from './tables/banking';
import type { BrokerageTables } from './tables/brokerage';
import type { CashTables } from './tables/cash';
import type { CoreTables } from './tables/core';
import type { FundingTables } from './tables/funding';
import type { IdentityTables } from './tables/identity';
import type { MarketTables } from './tables/market';
import type { PortfoliosTables } from './tables/portfolios';
import type { TrackingTables } from './tables/tracking';

export type Schema = CoreTables &
  IdentityTables &
  MarketTables &
  PortfoliosTables &
  TrackingTables &
  FundingTables &
  BankingTables &
  BrokerageTables &
  CashTables;
