export type BankingTables = object;
