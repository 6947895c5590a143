export type FundingTables = object;
