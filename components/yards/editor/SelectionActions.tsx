import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { findById } from '@/domain/collections'
import type { LayoutElement } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useDeletion } from '@/hooks/yards/useDeletion'
import { getElementName } from '@/utils/describeElement'

import { ToolbarButton } from './ToolbarButton'

type Props = {
  element: LayoutElement
  onRotate: (element: LayoutElement) => void
  onDuplicate: (element: LayoutElement) => void
  onOpen: (element: LayoutElement) => void
}

export function SelectionActions({ element, onRotate, onDuplicate, onOpen }: Props): ReactNode {
  const navigation = useNavigation()
  const bin = findById(useFarm().bins, element.binId)
  const name = getElementName(element, bin)
  const requestDeletion = useDeletion()

  function editElement(): void {
    if (bin) navigation.navigate('BinEdit', { farmId: bin.farmId, binId: bin.id })
    else onOpen(element)
  }

  function deleteElement(): void {
    requestDeletion({
      change: { type: 'deleteElement', elementId: element.id, name, keepsBin: !bin },
      message: bin
        ? "The bin is removed for everyone. Its past loads stay in the log. This can't be undone."
        : 'It is removed from the map for everyone.',
      remedy: { label: 'Open bin', onSelect: () => onOpen(element) },
    })
  }

  return (
    <View role="toolbar" aria-label={name} style={styles.actions}>
      <ToolbarButton label="Rotate" icon={RotateCw} onPress={() => onRotate(element)} />
      <ToolbarButton label="Duplicate" icon={Copy} onPress={() => onDuplicate(element)} />
      <ToolbarButton label="Edit" icon={Pencil} onPress={editElement} />
      <ToolbarButton label="Delete" icon={Trash} color={Colors.danger} onPress={deleteElement} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: Spacing.xs },
})
