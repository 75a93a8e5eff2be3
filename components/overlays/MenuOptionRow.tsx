import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ColorDot } from '@/components/ui/ColorDot'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import { Size } from '@/constants/layout'
import { closeDialog, type MenuOption } from '@/store/useDialogStore'

export function MenuOptionRow({ option }: { option: MenuOption }): ReactNode {
  const { label, description, icon, dotColor, isSelected, isDestructive, onSelect } = option

  function selectOption(): void {
    closeDialog()
    onSelect()
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={label}
        titleColor={isDestructive ? Colors.danger : Colors.text}
        subtitle={description}
        leading={
          <>
            {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'success'} />}
            {dotColor ? <ColorDot color={dotColor} /> : null}
          </>
        }
        trailing={
          isSelected ? (
            <View role="img" aria-label="Selected">
              <Check color={Colors.primary} size={Size.icon} />
            </View>
          ) : null
        }
        onPress={selectOption}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: Colors.divider },
})
