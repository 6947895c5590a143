export type PortfoliosTables = object;
