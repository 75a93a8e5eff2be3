import { QueryClient } from '@tanstack/react-query'

/** Caches, in memory, the reads that need a connection. Farm data is in `useFarmStore`. */
export const queryClient = new QueryClient({
  // A failed read shows its error with Retry at once, instead of waiting for a signal.
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
})
