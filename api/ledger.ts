import type { LoadFilter } from '@/domain/loadLog'
import type { Schemas } from '@/domain/types'

import { apiClient } from './client'

const EXPORT_TIMEOUT_MS = 120_000

export type ExportKind = 'truckloads' | 'inventory'

export async function fetchLoad(loadId: string): Promise<Schemas['Truckload']> {
  const response = await apiClient.get<Schemas['Truckload']>(`/truckloads/${loadId}`)
  return response.data
}

export async function fetchLoadPage(
  farmId: string,
  filter: LoadFilter,
  cursor: string | undefined,
): Promise<Schemas['TruckloadPage']> {
  const response = await apiClient.get<Schemas['TruckloadPage']>(`/farms/${farmId}/truckloads`, {
    params: { ...filter, cursor },
  })
  return response.data
}

export async function fetchHistoryPage(
  binId: string,
  cursor: string | undefined,
): Promise<Schemas['HistoryPage']> {
  const response = await apiClient.get<Schemas['HistoryPage']>(`/bins/${binId}/history`, {
    params: { cursor },
  })
  return response.data
}

/** Returns bytes: decoding to text would drop the byte order mark that Excel needs. */
export async function fetchCsv(
  farmId: string,
  kind: ExportKind,
  params: LoadFilter & { timeZone: string },
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await apiClient.get<ArrayBuffer>(`/farms/${farmId}/exports/${kind}`, {
    params,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  })
  return new Uint8Array(response.data)
}
