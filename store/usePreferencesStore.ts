import { create } from 'zustand'

import type { LoadAmount } from '@/domain/loadAmount'
import type { Truckload, WeightUnit } from '@/domain/types'
import { showErrorToast } from '@/utils/toast'

import { getUserKey, readCachedJson, writeJson } from './storage'
import { requireUser } from './useSessionStore'

type Preferences = {
  lastFarmId: string | null
  weightUnit: WeightUnit
  lastSavedLoadId?: string
  /** The whole amount of the last split load, with the id of its second part. */
  lastSplit?: LoadAmount & Pick<Truckload, 'id' | 'bushels'>
}

const DEFAULT_PREFERENCES: Preferences = { lastFarmId: null, weightUnit: 'lb' }

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES)

export async function loadPreferences(userId: string): Promise<void> {
  const storedPreferences = await readCachedJson<Preferences>(getUserKey(userId, 'preferences'))
  usePreferencesStore.setState({ ...DEFAULT_PREFERENCES, ...storedPreferences })
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes)
  const key = getUserKey(requireUser().id, 'preferences')
  writeJson(key, usePreferencesStore.getState()).catch(showErrorToast)
}
