export type BrokerageTables = object;
