import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { createContext, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export const SheetOpenContext = createContext<((isOpen: boolean) => void) | null>(null)

/** Draws sheets above `children`, and hides those from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        <SheetOpenContext value={setIsSheetOpen}>{children}</SheetOpenContext>
      </View>
    </BottomSheetModalProvider>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
