import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { Spacing } from '@/constants/layout'
import { closeDialog, type Menu } from '@/store/useDialogStore'

import { MenuOptionRow } from './MenuOptionRow'

export function MenuDialog({ title, options }: Menu): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton label="Close" icon={X} onPress={closeDialog} />
      </View>
      {/* Unlike FlashList, FlatList takes the height of its rows. */}
      <FlatList
        data={options}
        initialNumToRender={16}
        renderItem={({ item }) => <MenuOptionRow option={item} />}
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  title: { flex: 1 },
})
