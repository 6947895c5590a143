export type MarketTables = object;
