import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Size, Spacing } from '@/constants/layout'

import { AppText } from './AppText'
import { PressableScale } from './PressableScale'

type Props = {
  title: string
  titleColor?: string
  subtitle?: string
  leading?: ReactNode
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode
  /** `trailing` wraps to its own line when it would leave the text less than this. */
  minTextWidth?: number
  onPress?: () => void
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  minTextWidth = 0,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={[styles.text, { flexBasis: minTextWidth }]}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </>
  )

  if (!onPress) return <View style={styles.row}>{content}</View>

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      {content}
      {trailing === undefined && <ChevronRight color={Colors.textSecondary} size={Size.icon} />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: Size.button,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: Spacing.md,
    paddingVertical: Spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
})
