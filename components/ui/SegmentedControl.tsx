import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors, Tones } from '@/constants/colors'
import { Radius, Shadows, Size, Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

import { AppText } from './AppText'
import { PressableScale } from './PressableScale'

export type Segment<Value> = { value: Value; label: string; icon?: LucideIcon }

type Props<Value> = {
  label: string
  segments: readonly Segment<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ icon: Icon, ...segment }) => {
        const isSelected = segment.value === value
        const color = isSelected ? Colors.primaryDark : Tones.neutral.text
        return (
          <PressableScale
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            hitSlop={{ top: Spacing.xs, bottom: Spacing.xs }}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              segments.length === 2 && styles.half,
              isSelected && styles.selected,
            ]}
          >
            {Icon && <Icon color={color} size={Size.smallIcon} />}
            <AppText
              variant="control"
              color={color}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.label}
            >
              {segment.label}
            </AppText>
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: Spacing.xs,
    borderRadius: Radius.field,
    backgroundColor: Colors.track,
  },
  segment: {
    minHeight: Size.touchTarget - 2 * Spacing.xs,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.field - Spacing.xs,
  },
  half: { flexBasis: 0 },
  selected: { backgroundColor: Colors.card, boxShadow: Shadows.control },
  label: { flexShrink: 1 },
})
