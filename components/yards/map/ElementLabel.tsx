import type { ReactNode } from 'react'

import { Colors } from '@/constants/colors'
import { MapColors } from '@/constants/mapColors'
import { clampValue } from '@/domain/layout/geometry'
import { getUprightDimensions, isUpsideDown } from '@/domain/layout/labels'
import type { LayoutElement } from '@/domain/types'
import { getElementName } from '@/utils/describeElement'

import { getMaxCharacterCount, LINE_HEIGHT_RATIO, MapText, MIN_MAP_FONT_SIZE } from './MapText'
import { RotatedLayer } from './RotatedLayer'

const MIN_CHARACTER_COUNT = 4
const MAX_LINE_COUNT = 3
/** A label is only its text, so it keeps this width when zoomed out instead of vanishing. */
const MIN_LABEL_WIDTH = 80

type Props = { element: LayoutElement; scale: number }

/** The text of a road or label follows its direction. A building's name stays upright. */
export function ElementLabel({ element, scale }: Props): ReactNode {
  const { kind, rotation, text } = element
  if (kind === 'road' && !text) return null

  const isLabel = kind === 'label'
  const isBuilding = !isLabel && kind !== 'road'
  const dimensions = isBuilding ? getUprightDimensions(element) : element
  const width = Math.max(dimensions.width * scale, isLabel ? MIN_LABEL_WIDTH : 0)
  const height = dimensions.height * scale
  const fontSize = isLabel
    ? clampValue(height * 0.6, MIN_MAP_FONT_SIZE, 40)
    : clampValue(11 + Math.min(width, height) * 0.03, MIN_MAP_FONT_SIZE, 18)
  const isLegible =
    height >= fontSize && getMaxCharacterCount(width, fontSize) >= MIN_CHARACTER_COUNT
  if (!isLegible && !isLabel) return null

  const groundTextColor = isLabel ? Colors.primaryDeepest : MapColors.roadText
  const flipDegrees = isUpsideDown(rotation) ? 180 : 0
  const fittingLineCount = Math.floor(height / (fontSize * LINE_HEIGHT_RATIO))

  return (
    <RotatedLayer degrees={isBuilding ? -rotation : flipDegrees}>
      <MapText
        fontSize={fontSize}
        width={width}
        color={isBuilding ? Colors.textOnDark : groundTextColor}
        lineCount={
          isLabel ? MAX_LINE_COUNT : clampValue(fittingLineCount, 1, getMaxLineCount(element))
        }
      >
        {getElementName(element)}
      </MapText>
    </RotatedLayer>
  )
}

/** At most one line per word, so a single word is cut with an ellipsis and never broken. */
function getMaxLineCount(element: LayoutElement): number {
  return Math.min(MAX_LINE_COUNT, getElementName(element).split(' ').length)
}
