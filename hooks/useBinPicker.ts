import { findById, sortByName } from '@/domain/collections'
import type { Bin, Direction } from '@/domain/types'
import { showMenu } from '@/store/useDialogStore'
import { describeContents, describeLoadLimit } from '@/utils/describeBin'
import { joinDetails } from '@/utils/formatText'
import { getGrainColor } from '@/utils/grainColor'

import { useFarm } from './useFarm'

export type BinChoice = {
  title: string
  bins: Bin[]
  direction: Direction
  selectedBinId?: string
  onSelect: (bin: Bin) => void
}

/** Returns the function that opens a menu of bins. */
export function useBinPicker(): (choice: BinChoice) => void {
  const { yards, grainTypes } = useFarm()

  return ({ title, bins, direction, selectedBinId, onSelect }) => {
    const options = sortByName(bins).map((bin) => ({
      label: bin.name,
      description: joinDetails([
        describeContents(bin),
        describeLoadLimit(bin, direction),
        yards.length > 1 && findById(yards, bin.yardId)?.name,
      ]),
      dotColor: getGrainColor(bin.grainType, grainTypes),
      isSelected: bin.id === selectedBinId,
      onSelect: () => onSelect(bin),
    }))
    showMenu({ title, options })
  }
}
