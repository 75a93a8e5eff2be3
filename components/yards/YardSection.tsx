import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { EmptyState } from '@/components/ui/EmptyState'
import { canEdit } from '@/domain/permissions'
import type { Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'

import { YardCard } from './YardCard'

type Props = {
  /** Undefined when the farm has no yard. */
  yard: Yard | undefined
  onSelectYard: (yardId: string) => void
  onOpenBin: (binId: string) => void
}

/** The yard tabs and the chosen yard's map, for Farm home. */
export function YardSection({ yard, onSelectYard, onOpenBin }: Props): ReactNode {
  const navigation = useNavigation()
  const { farm, yards, permissions } = useFarm()
  const isEditable = canEdit(permissions)

  function addYard(): void {
    navigation.navigate('YardForm', { farmId: farm.id })
  }

  if (!yard) {
    return isEditable ? (
      <EmptyState title="Add your first yard" message="A yard is a map of where your bins stand.">
        <Button label="Add yard" icon={Plus} onPress={addYard} />
        <TutorialLink tutorialId="drawing-a-yard" />
      </EmptyState>
    ) : (
      <EmptyState
        title="No yards yet"
        message="They show here once the owner or an editor adds one."
      />
    )
  }

  return (
    <>
      <ChipRow>
        {yards.map(({ id, name }) => (
          <Chip
            key={id}
            role="tab"
            label={name}
            isSelected={id === yard.id}
            onPress={() => onSelectYard(id)}
          />
        ))}
        {isEditable && <Chip label="Add yard" icon={Plus} onPress={addYard} />}
      </ChipRow>
      <YardCard yard={yard} onOpenBin={onOpenBin} />
    </>
  )
}
