import { createContext, useContext } from 'react'

import type { FarmState } from '@/domain/types'

export const FarmContext = createContext<FarmState | null>(null)

/** Stops or resumes updates of the current screen's farm. Null outside a farm's screens. */
export const FarmFreezeContext = createContext<((isFrozen: boolean) => void) | null>(null)

/** The farm of the current screen, with its pending changes. `FarmGate` provides it. */
export function useFarm(): FarmState {
  const state = useContext(FarmContext)
  if (!state) throw new Error('useFarm was called outside FarmContext')
  return state
}
