import { format } from 'date-fns/format'

import { fetchCsv, type ExportKind } from '@/api/ledger'
import type { LoadFilter } from '@/domain/loadLog'
import { syncChanges } from '@/store/sync/runner'
import { useSyncStore } from '@/store/useSyncStore'
import { getDeviceTimeZone } from '@/utils/locale'
import { showErrorToast } from '@/utils/toast'

import { useAction, type Action } from './useAction'
import { useFarm } from './useFarm'
import { useServices } from './useServices'

function createFileName(farmName: string, kind: ExportKind): string {
  const words = farmName.match(/[0-9A-Za-zÀ-ž]+/g) ?? []
  return `${[...words, kind, format(new Date(), 'yyyy-MM-dd')].join('-')}.csv`
}

export function useCsvExport(): Action<[kind: ExportKind, filter?: LoadFilter]> {
  const { farm } = useFarm()
  const { fileSharing } = useServices()

  async function shareExport(kind: ExportKind, filter?: LoadFilter): Promise<void> {
    // The server writes the file, so it would miss the loads that are still in the queue.
    await syncChanges()
    const { error } = useSyncStore.getState()
    if (error) throw error

    const content = await fetchCsv(farm.id, kind, { ...filter, timeZone: getDeviceTimeZone() })
    await fileSharing.shareCsv(createFileName(farm.name, kind), content)
  }

  return useAction(shareExport, { onError: showErrorToast })
}
