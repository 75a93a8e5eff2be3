import { findById } from '@/domain/collections'
import { isTruckload } from '@/domain/entries'
import type { Change } from '@/domain/mutations/types'
import { tryRule, type Rejection } from '@/domain/rejection'
import type { Bin, Truckload } from '@/domain/types'
import { previewChanges } from '@/store/changes'

import { useFarm } from './useFarm'

/** The finders return undefined while the form is incomplete or rejected. */
export type ChangePreview = {
  rejection: Rejection | undefined
  findBin: (binId: string | null) => Bin | undefined
  findLoad: (loadId: string) => Truckload | undefined
}

/** What saving a form would do. `values` is undefined while the form is incomplete. */
export function useChangePreview<Values>(
  values: Values | undefined,
  createChanges: (values: Values) => Change[],
): ChangePreview {
  const state = useFarm()
  const changes = values && tryRule(() => createChanges(values))
  const result = changes?.value && previewChanges(state, changes.value)

  return {
    rejection: changes?.rejection ?? result?.rejection,
    findBin: (binId) => findById(result?.value?.bins ?? [], binId),
    findLoad: (loadId) => findById(result?.value?.recentEntries.filter(isTruckload) ?? [], loadId),
  }
}
