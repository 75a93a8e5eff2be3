import type { ReactNode } from 'react'
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { Motion } from '@/constants/motion'

import { DRAWING_HEIGHT, DRAWING_WIDTH, type BinOutline } from './binOutlines'

const AnimatedPath = Animated.createAnimatedComponent(Path)

type Props = { outline: BinOutline; fraction: number; color: string; opacity?: number }

export function GrainLevel({ outline, fraction, color, opacity }: Props): ReactNode {
  const targetY = outline.emptyY - fraction * (outline.emptyY - outline.fullY)
  const surfaceY = useDerivedValue(() => withTiming(targetY, Motion.fillTiming))
  const animatedProps = useAnimatedProps(() => ({
    d: `M0 ${surfaceY.get()}H${DRAWING_WIDTH}V${DRAWING_HEIGHT}H0Z`,
  }))

  return <AnimatedPath animatedProps={animatedProps} fill={color} opacity={opacity} />
}
