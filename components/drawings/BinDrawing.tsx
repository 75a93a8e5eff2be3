import { useId, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg'

import { Colors, SteelColors } from '@/constants/colors'
import type { BinShape } from '@/domain/types'

import { BIN_OUTLINES, DRAWING_HEIGHT, DRAWING_WIDTH } from './binOutlines'
import { GrainLevel } from './GrainLevel'

const RING_SEAM_PATH = 'M0 55H110M0 74H110M0 93H110M0 112H110M0 131H110'

type Props = {
  shape: BinShape
  height: number
  fillFraction?: number
  /** A second, paler level: what the bin holds with a load that is being entered. */
  plannedFraction?: number
  grainColor?: string
}

export function BinDrawing({
  shape,
  height,
  fillFraction = 0,
  plannedFraction,
  grainColor = SteelColors.frame,
}: Props): ReactNode {
  const clipId = useId()
  const outline = BIN_OUTLINES[shape]
  const width = (height * DRAWING_WIDTH) / DRAWING_HEIGHT

  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outline.wallPath} />
          </ClipPath>
        </Defs>
        {outline.legPath ? (
          <Path d={outline.legPath} stroke={SteelColors.frame} strokeWidth={3} fill="none" />
        ) : null}
        <G clipPath={`url(#${clipId})`}>
          <Rect width={DRAWING_WIDTH} height={DRAWING_HEIGHT} fill={SteelColors.wall} />
          {plannedFraction !== undefined && (
            <GrainLevel
              outline={outline}
              fraction={plannedFraction}
              color={grainColor}
              opacity={0.45}
            />
          )}
          <GrainLevel outline={outline} fraction={fillFraction} color={grainColor} />
          <Path d={RING_SEAM_PATH} stroke={Colors.primaryDeepest} opacity={0.13} />
          <Rect x={18} width={10} height={DRAWING_HEIGHT} fill={Colors.card} opacity={0.28} />
          <Rect
            x={84}
            width={22}
            height={DRAWING_HEIGHT}
            fill={Colors.primaryDeepest}
            opacity={0.08}
          />
        </G>
        <G stroke={SteelColors.outline} strokeWidth={2} strokeLinejoin="round">
          <Path d={outline.wallPath} fill="none" />
          <Path d={outline.roofPath} fill={SteelColors.roof} />
          <Path d={outline.roofSeamPath} strokeWidth={1.3} fill="none" />
        </G>
        {outline.hasRoofCap && (
          <Rect x={46} y={4} width={18} height={7} rx={2.5} fill={SteelColors.frame} />
        )}
        <Rect x={2} y={152} width={106} height={5} rx={2.5} fill={SteelColors.outline} />
      </Svg>
    </View>
  )
}
