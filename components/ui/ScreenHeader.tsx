import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Spacing } from '@/constants/layout'
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography'

import { AppText } from './AppText'
import { IconButton } from './IconButton'

type Props = { title: string; subtitle?: string; action?: ReactNode }

export function ScreenHeader({ title, subtitle, action }: Props): ReactNode {
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ArrowLeft} onPress={() => navigation.goBack()} />
      <View style={styles.text}>
        <AppText role="heading" variant="section" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.page,
    paddingVertical: Spacing.sm,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, pointerEvents: 'none' },
})
