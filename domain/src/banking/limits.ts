export const MAX_STATEMENT_BYTES = 50 * 1024 * 1024;

/** How many exact matches one call credits, so that no transaction runs long. */
export const CONFIRM_STEP = 500;

export const MAX_BATCH_PAYMENTS = 10_000;

/** An ABA file has ten digits for its total in cents. */
export const MAX_ABA_TOTAL = '99999999.99';
