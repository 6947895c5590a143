export const sandbox = { badge: 'Sandbox' } as const;
