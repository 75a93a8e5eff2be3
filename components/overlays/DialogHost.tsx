import type { ReactNode } from 'react'
import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'
import { useServices } from '@/hooks/useServices'
import { closeDialog, useDialogStore } from '@/store/useDialogStore'

import { ConfirmationDialog } from './ConfirmationDialog'
import { MenuDialog } from './MenuDialog'

/** One modal shows every dialog: iOS cannot present a modal while another one closes. */
export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialog)
  const insets = useSafeAreaInsets()
  const { DatePicker } = useServices()
  if (!dialog) return null

  if (dialog.type === 'date') {
    return (
      <DatePicker
        key={dialog.request.title}
        {...dialog.request}
        onConfirm={(date) => closeDialog({ date })}
        onCancel={() => closeDialog()}
      />
    )
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => closeDialog()}
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => closeDialog()}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + Spacing.lg }]}>
          {dialog.type === 'menu' ? (
            <MenuDialog {...dialog.menu} />
          ) : (
            <ConfirmationDialog {...dialog.confirmation} />
          )}
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: Colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    maxHeight: '85%',
    gap: Spacing.md,
    padding: Spacing.page,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.card,
  },
})
