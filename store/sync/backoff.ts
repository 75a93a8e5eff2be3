const BASE_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000

/** Doubles with each failure. The jitter keeps a crew's phones from retrying together. */
export function calculateRetryDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1))
  return delayMs * (0.5 + Math.random() / 2)
}
