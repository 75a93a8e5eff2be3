import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { Motion } from '@/constants/motion'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

type Props = Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

export function PressableScale({ onPress, style, ...pressableProps }: Props): ReactNode {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  return (
    <AnimatedPressable
      role="button"
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(Motion.pressedScale, Motion.pressSpring))}
      onPressOut={() => scale.set(withSpring(1, Motion.pressSpring))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  )
}
