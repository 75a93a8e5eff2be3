import { isStorageKind } from '@/domain/layout/elements'
import type { Bin, ElementKind, LayoutElement } from '@/domain/types'

import { describeBin } from './describeBin'

export const KIND_NAMES: Record<ElementKind, string> = {
  roundBin: 'Round bin',
  hopperBin: 'Hopper bin',
  flatStorage: 'Flat storage',
  dryer: 'Dryer',
  shed: 'Shed',
  road: 'Road',
  label: 'Label',
}

export function getElementName({ kind, text }: LayoutElement, bin?: Bin): string {
  return bin?.name ?? text ?? KIND_NAMES[kind]
}

/** For screen readers: "Bin 3, wheat, 62% full", "Round bin, Set up" or "Shed, Shop". */
export function describeElement({ kind, text }: LayoutElement, bin?: Bin): string {
  if (bin) return describeBin(bin)
  const detail = isStorageKind(kind) ? 'Set up' : text
  return detail && detail !== KIND_NAMES[kind] ? `${KIND_NAMES[kind]}, ${detail}` : KIND_NAMES[kind]
}
