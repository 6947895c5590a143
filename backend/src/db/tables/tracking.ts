export type TrackingTables = object;
