import type { ReactNode } from 'react'

import { Colors, Tones } from '@/constants/colors'
import { getFillPct } from '@/domain/bins'
import { clampValue, isRoundKind } from '@/domain/layout/geometry'
import { abbreviateName, getUprightDimensions } from '@/domain/layout/labels'
import type { Bin, LayoutElement } from '@/domain/types'

import { getMaxCharacterCount, MapText, MIN_MAP_FONT_SIZE } from './MapText'
import { RotatedLayer } from './RotatedLayer'
import { MIN_SIZE_FOR_DETAIL } from '../shapes/shapeStyles'

const MIN_SIZE_FOR_NAME = 14
/** The share of a round bin's diameter that is inside its fill ring. */
const ROUND_TEXT_FRACTION = 0.72

function describeFill(bin: Bin): string {
  const fillPct = getFillPct(bin)
  if (fillPct === 0) return 'Empty'
  return fillPct === 100 ? 'Full' : `${fillPct}%`
}

type Props = { element: LayoutElement; bin: Bin | undefined; scale: number }

/** A bin's name and fill. As the bin shrinks, the name is abbreviated and the fill is dropped. */
export function StorageLabel({ element, bin, scale }: Props): ReactNode {
  const dimensions = getUprightDimensions(element)
  const width = dimensions.width * scale
  const size = Math.min(width, dimensions.height * scale)
  if (size < MIN_SIZE_FOR_NAME) return null

  const hasDetail = size >= MIN_SIZE_FOR_DETAIL
  const nameFontSize = clampValue(9 + size * 0.09, MIN_MAP_FONT_SIZE, 22)
  const detailFontSize = clampValue(nameFontSize * 0.78, MIN_MAP_FONT_SIZE, 16)
  const nameWidth = isRoundKind(element.kind) ? width * ROUND_TEXT_FRACTION : width * 0.9
  const characterCount = getMaxCharacterCount(nameWidth, nameFontSize)
  const maxLength = Math.max(1, characterCount)

  return (
    <RotatedLayer degrees={-element.rotation}>
      {bin ? (
        // A bin's number is never cut, so its box can be wider than the bin.
        <MapText fontSize={nameFontSize} width={Math.max(width, MIN_SIZE_FOR_DETAIL)}>
          {abbreviateName(bin.name, maxLength)}
        </MapText>
      ) : (
        <MapText fontSize={detailFontSize + 1} width={width} color={Colors.primaryDark}>
          {hasDetail ? 'Set up' : '+'}
        </MapText>
      )}
      {bin && hasDetail && (
        <MapText variant="label" fontSize={detailFontSize} width={width} color={Tones.neutral.text}>
          {describeFill(bin)}
        </MapText>
      )}
    </RotatedLayer>
  )
}
