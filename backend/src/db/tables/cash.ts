export type CashTables = object;
