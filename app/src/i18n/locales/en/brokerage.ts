export const brokerage = {} as const;
