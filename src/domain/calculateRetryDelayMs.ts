// The backoff of device connections and of the team server: 1, 2, 4 ... 30 s.
const MAX_RETRY_DELAY_MS = 30_000;

export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
