import { useNavigation } from '@react-navigation/native'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CircleOff from 'lucide-react-native/icons/circle-off'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Ruler from 'lucide-react-native/icons/ruler'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Trash from 'lucide-react-native/icons/trash'

import type { Change } from '@/domain/mutations/types'
import type { Bin } from '@/domain/types'
import { submitChanges } from '@/store/changes'
import { confirmAction, showMenu, type MenuOption } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

import { useBinActions } from './useBinActions'
import { useFarm } from './useFarm'

/** Returns the function that opens a bin's menu of less frequent edits. */
export function useBinMenu(bin: Bin): () => void {
  const navigation = useNavigation()
  const { layoutElements } = useFarm()
  const { markEmpty } = useBinActions(bin)
  const params = { farmId: bin.farmId, binId: bin.id }

  async function deleteBin(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${bin.name}?`,
      message: 'It leaves the map. Its past loads stay in the log.',
      confirmLabel: 'Delete bin',
      isDestructive: true,
    })
    if (!isConfirmed) return
    const changes = layoutElements
      .filter((element) => element.binId === bin.id)
      .map((element): Change => ({ type: 'deleteElement', elementId: element.id, name: bin.name }))
    await submitChanges(bin.farmId, changes).catch(showErrorToast)
  }

  const editOptions: MenuOption[] = [
    {
      label: 'Set amount, grain or moisture',
      icon: SlidersHorizontal,
      onSelect: () => navigation.navigate('BinAmount', params),
    },
    {
      label: 'Measure the bin',
      icon: Ruler,
      onSelect: () => navigation.navigate('BinMeasure', params),
    },
    {
      label: 'Notes and test weight',
      icon: NotebookPen,
      onSelect: () => navigation.navigate('BinNotes', params),
    },
  ]
  const grainOptions: MenuOption[] = [
    {
      label: 'Move grain to another bin',
      icon: ArrowLeftRight,
      onSelect: () => navigation.navigate('Transfer', params),
    },
    { label: 'Mark empty', icon: CircleOff, isDestructive: true, onSelect: markEmpty },
  ]
  const deleteOption = { label: 'Delete', icon: Trash, isDestructive: true, onSelect: deleteBin }

  const options = [...editOptions, ...(bin.currentBu > 0 ? grainOptions : [deleteOption])]
  return () => showMenu({ title: bin.name, options })
}
