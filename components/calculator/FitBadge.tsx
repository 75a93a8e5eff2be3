import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Colors, Tones } from '@/constants/colors'
import { Radius, Size, Spacing } from '@/constants/layout'

export function FitBadge({ fits }: { fits: boolean }): ReactNode {
  const Icon = fits ? Check : X
  const { text, tile } = fits ? { text: Colors.primaryDeepest, tile: Colors.lime } : Tones.danger

  return (
    <View style={[styles.badge, { backgroundColor: tile }]}>
      <Icon color={text} size={Size.smallIcon} strokeWidth={2.5} />
      <AppText variant="row" color={text}>
        {fits ? 'Fits' : 'Too much'}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.pill,
  },
})
