import { useNavigation } from '@react-navigation/native'

import type { Mutation } from '@/domain/mutations/types'

/** Returns the function that opens a failed mutation in its form, or null if it has no form. */
export function useFailedMutationEditor(mutation: Mutation): (() => void) | null {
  const navigation = useNavigation()
  const params = { farmId: mutation.farmId, failedMutationId: mutation.id }

  switch (mutation.type) {
    case 'createLoad':
      return () => navigation.navigate('NewLoad', params)
    case 'correctLoad':
      return () => navigation.navigate('CorrectLoad', { ...params, load: mutation.load })
    case 'createTransfer':
      return () => navigation.navigate('Transfer', { ...params, binId: mutation.binId })
    case 'createAdjustment':
      return () => navigation.navigate('BinAmount', { ...params, binId: mutation.binId })
    default:
      return null
  }
}
