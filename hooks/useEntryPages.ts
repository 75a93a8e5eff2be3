import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { LedgerEntry } from '@/domain/types'

import { useFarm } from './useFarm'

type Page = { items: LedgerEntry[]; nextCursor: string | null }

export type Paging = {
  /** Every entry on the server has been fetched. */
  isComplete: boolean
  isLoading: boolean
  error: unknown
  loadMore: () => void
  retry: () => void
}

/** Pages of ledger entries from the server, fetched again whenever the farm changes. */
export function useEntryPages(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<Page>,
): { pagedEntries: LedgerEntry[]; paging: Paging } {
  const { revision } = useFarm()
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
    })

  useEffect(() => void refetch(), [refetch, revision])

  return {
    pagedEntries: data?.pages.flatMap((page) => page.items) ?? [],
    paging: {
      isComplete: data !== undefined && !hasNextPage,
      isLoading: isFetchingNextPage || (isFetching && data === undefined),
      error,
      loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
      retry: () => void refetch(),
    },
  }
}
