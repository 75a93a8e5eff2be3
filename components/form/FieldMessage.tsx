import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'

export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useAnnouncement(error)
  if (!error && !hint) return null

  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? Colors.danger : Colors.textSecondary}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  )
}

const styles = StyleSheet.create({
  message: { marginTop: Spacing.xs, marginHorizontal: Spacing.xs },
})
