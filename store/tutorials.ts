import { queryOptions } from '@tanstack/react-query'

import { fetchTutorials } from '@/api/tutorials'
import type { Tutorial } from '@/domain/types'
import { reportUnexpectedError } from '@/utils/reportError'

import { queryClient } from './queryClient'
import { readJson, TUTORIALS_KEY, writeJson } from './storage'

const STALE_TIME_MS = 60 * 60 * 1000

async function fetchAndStoreTutorials(): Promise<Tutorial[]> {
  const tutorials = await fetchTutorials()
  await writeJson(TUTORIALS_KEY, tutorials).catch(reportUnexpectedError)
  return tutorials
}

export const tutorialsQuery = queryOptions({
  queryKey: ['tutorials'],
  queryFn: fetchAndStoreTutorials,
  staleTime: STALE_TIME_MS,
  gcTime: Infinity,
})

/** Restores the stored list and refreshes it, so it shows offline before the tab's first visit. */
export async function loadTutorials(): Promise<void> {
  const storedTutorials = await readJson<Tutorial[]>(TUTORIALS_KEY).catch(reportUnexpectedError)
  if (storedTutorials) {
    queryClient.setQueryData(tutorialsQuery.queryKey, storedTutorials, { updatedAt: 0 })
  }
  await queryClient.prefetchQuery(tutorialsQuery)
}
