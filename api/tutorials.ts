import type { Tutorial } from '@/domain/types'

import { apiClient } from './client'

export async function fetchTutorials(): Promise<Tutorial[]> {
  const response = await apiClient.get<Tutorial[]>('/tutorials')
  return response.data
}

/** A tutorial's `videoUrl` and `thumbUrl` are relative to the API's base URL. */
export function resolveMediaUrl(url: string): string {
  return apiClient.getUri({ url })
}
