const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** The delay before the next try, doubling with each failure in a row. */
export const getBackOffDelayMs = (failureCount: number): number =>
  Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
