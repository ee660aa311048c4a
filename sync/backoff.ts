const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not return together after an outage. */
export function getRetryDelay(failureCount: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return ceiling * (0.5 + Math.random() / 2);
}
