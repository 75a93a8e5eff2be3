import { useNavigation } from '@react-navigation/native'

import { findById } from '@/domain/collections'
import { canEdit } from '@/domain/permissions'
import type { FailedItem } from '@/domain/queue'

import { useCachedFarm } from './useCachedFarms'

/** Returns the function that opens a failed mutation in its form, or null if it cannot be edited. */
export function useFailedMutationEditor({ mutation, dependents }: FailedItem): (() => void) | null {
  const navigation = useNavigation()
  const params = { farmId: mutation.farmId, failedMutationId: mutation.id }
  const state = useCachedFarm(mutation.farmId)
  // A held correction would overwrite the edit.
  if (!state || !canEdit(state.permissions) || dependents.length > 0) return null

  switch (mutation.type) {
    case 'createLoad':
      return () => navigation.navigate('NewLoad', params)
    case 'correctLoad':
      return () => navigation.navigate('CorrectLoad', { ...params, load: mutation.load })
    case 'createTransfer':
      if (!findById(state.bins, mutation.binId)) return null
      return () => navigation.navigate('Transfer', { ...params, binId: mutation.binId })
    case 'createAdjustment':
      if (!findById(state.bins, mutation.binId)) return null
      return () => navigation.navigate('BinAmount', { ...params, binId: mutation.binId })
    default:
      return null
  }
}
