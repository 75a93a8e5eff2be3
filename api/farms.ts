import type { Schemas, Snapshot } from '@/domain/types'

import { apiClient } from './client'

export type TaggedSnapshot = Snapshot & { etag: string }

export async function fetchFarmSummaries(signal?: AbortSignal): Promise<Schemas['FarmSummary'][]> {
  const response = await apiClient.get<Schemas['FarmSummary'][]>('/farms', { signal })
  return response.data
}

/** Returns null when the snapshot still has `etag`. */
export async function fetchSnapshot(
  farmId: string,
  etag: string | undefined,
  signal: AbortSignal,
): Promise<TaggedSnapshot | null> {
  const response = await apiClient.get<Snapshot>(`/farms/${farmId}/snapshot`, {
    signal,
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  })
  return response.status === 304 ? null : { ...response.data, etag: String(response.headers.etag) }
}

export async function createFarm(body: Schemas['FarmCreate']): Promise<Schemas['Farm']> {
  const response = await apiClient.post<Schemas['Farm']>('/farms', body)
  return response.data
}

export async function deleteFarm(farmId: string): Promise<void> {
  await apiClient.delete(`/farms/${farmId}`)
}
