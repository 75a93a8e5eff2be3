import { useNavigation } from '@react-navigation/native'
import MapIcon from 'lucide-react-native/icons/map'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import type { Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { showMenu } from '@/store/useDialogStore'

export function AddBinButton(): ReactNode {
  const navigation = useNavigation()
  const { farm, yards } = useFarm()
  const [firstYard] = yards

  function openSetup(yard: Yard): void {
    navigation.navigate('BinSetup', { farmId: farm.id, yardId: yard.id })
  }

  function chooseYard(): void {
    const options = yards.map((yard) => ({
      label: yard.name,
      icon: MapIcon,
      onSelect: () => openSetup(yard),
    }))
    showMenu({ title: 'Which yard?', options })
  }

  if (!firstYard) {
    return (
      <Button
        label="Add a yard first"
        icon={Plus}
        onPress={() => navigation.navigate('YardForm', { farmId: farm.id })}
      />
    )
  }

  return (
    <Button
      label="Add bin"
      icon={Plus}
      onPress={yards.length > 1 ? chooseYard : () => openSetup(firstYard)}
    />
  )
}
