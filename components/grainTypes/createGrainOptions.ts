import type { GrainType } from '@/domain/types'
import type { MenuOption } from '@/store/useDialogStore'
import { capitalizeFirst } from '@/utils/formatText'
import { getGrainColor } from '@/utils/grainColor'

export function createGrainOptions(
  grainTypes: GrainType[],
  onSelect: (grainName: string) => void,
  selectedName?: string,
): MenuOption[] {
  return grainTypes.map(({ name }) => ({
    label: capitalizeFirst(name),
    dotColor: getGrainColor(name, grainTypes),
    isSelected: name === selectedName,
    onSelect: () => onSelect(name),
  }))
}
