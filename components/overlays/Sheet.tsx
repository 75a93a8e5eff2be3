import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import { useIsFocused } from '@react-navigation/native'
import { useContext, useEffect, useRef, type ReactNode } from 'react'
import { BackHandler, Keyboard, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Colors, SteelColors } from '@/constants/colors'
import { Radius, Spacing } from '@/constants/layout'

import { SheetOpenContext } from './SheetHost'

const SNAP_POINTS = ['94%']

function renderBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.4} />
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  onClose,
  children,
}: {
  onClose: () => void
  children: ReactNode
}): ReactNode {
  const sheetRef = useRef<BottomSheetModal>(null)
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const setIsSheetOpen = useContext(SheetOpenContext)

  useEffect(() => {
    Keyboard.dismiss()
    sheetRef.current?.present()
    setIsSheetOpen?.(true)
    return () => setIsSheetOpen?.(false)
  }, [setIsSheetOpen])

  useEffect(() => {
    if (!isFocused) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [isFocused, onClose])

  return (
    <BottomSheetModal
      ref={sheetRef}
      // Otherwise VoiceOver reads the sheet as one element and skips its controls.
      accessible={false}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      enableDynamicSizing={false}
      handleIndicatorStyle={styles.handle}
      snapPoints={SNAP_POINTS}
      topInset={insets.top}
      onDismiss={onClose}
    >
      <BottomSheetScrollView
        role="dialog"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + Spacing.page }]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

const styles = StyleSheet.create({
  background: { borderRadius: Radius.sheet, backgroundColor: Colors.page },
  handle: { width: 40, backgroundColor: SteelColors.outline },
  content: { gap: Spacing.md, paddingHorizontal: Spacing.page, paddingTop: 2 },
})
