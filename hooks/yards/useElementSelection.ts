import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { findById } from '@/domain/collections'
import { isStorageKind } from '@/domain/layout/elements'
import { canEdit } from '@/domain/permissions'
import type { LayoutElement } from '@/domain/types'
import { playSnapHaptic } from '@/utils/haptics'

import { useFarm } from '../useFarm'

export type ElementSelection = {
  selectedElement: LayoutElement | undefined
  /** The next tap selects a bin instead of opening it. */
  isSelectMode: boolean
  openBinId: string | null
  setSelectedId: (elementId: string | null) => void
  selectElement: (element: LayoutElement) => void
  toggleSelectMode: () => void
  /** Opens the bin, its setup, or the form of any other element. */
  openElement: (element: LayoutElement) => void
  closeBin: () => void
  handleTap: (element: LayoutElement | null) => void
}

export function useElementSelection(): ElementSelection {
  const navigation = useNavigation()
  const { farm, layoutElements, permissions } = useFarm()
  const [selection, setSelection] = useState<{ id: string | null; isSelectMode: boolean }>({
    id: null,
    isSelectMode: false,
  })
  const [openBinId, setOpenBinId] = useState<string | null>(null)
  const { isSelectMode } = selection

  function setSelectedId(id: string | null): void {
    setSelection({ id, isSelectMode: false })
  }

  function selectElement(element: LayoutElement): void {
    playSnapHaptic()
    setSelectedId(element.id)
  }

  function openElement({ id: elementId, yardId, kind, binId }: LayoutElement): void {
    const params = { farmId: farm.id, elementId }
    if (binId) setOpenBinId(binId)
    else if (isStorageKind(kind)) navigation.navigate('BinSetup', { ...params, yardId })
    else navigation.navigate('ElementForm', params)
  }

  function handleTap(element: LayoutElement | null): void {
    if (!element) return setSelectedId(null)
    if (element.binId && !isSelectMode) return openElement(element)
    if (!canEdit(permissions)) return
    // A bin stays selected through its setup, so Duplicate is the next tap.
    selectElement(element)
    if (isStorageKind(element.kind) && !isSelectMode) openElement(element)
  }

  return {
    selectedElement: canEdit(permissions) ? findById(layoutElements, selection.id) : undefined,
    isSelectMode,
    openBinId,
    setSelectedId,
    selectElement,
    toggleSelectMode: () => setSelection({ id: null, isSelectMode: !isSelectMode }),
    openElement,
    closeBin: () => setOpenBinId(null),
    handleTap,
  }
}
