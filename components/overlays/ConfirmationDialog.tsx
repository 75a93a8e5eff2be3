import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Spacing } from '@/constants/layout'
import { closeDialog, type Confirmation } from '@/store/useDialogStore'

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
}: Confirmation): ReactNode {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="paragraph">{message}</AppText>
      </ScrollView>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => closeDialog({ isConfirmed: true })}
      />
      <Button label={cancelLabel} variant="secondary" onPress={closeDialog} />
    </>
  )
}

const styles = StyleSheet.create({
  text: { gap: Spacing.xs, paddingVertical: Spacing.xs },
})
