import { useNavigation } from '@react-navigation/native'
import Calculator from 'lucide-react-native/icons/calculator'
import MapIcon from 'lucide-react-native/icons/map'
import Truck from 'lucide-react-native/icons/truck'
import Users from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { canEdit } from '@/domain/permissions'
import { useFarm } from '@/hooks/useFarm'

import { ShortcutTile } from './ShortcutTile'

export function FarmShortcuts({ yardId }: { yardId: string | undefined }): ReactNode {
  const navigation = useNavigation()
  const { farm, permissions } = useFarm()
  const farmId = farm.id

  function openLayout(): void {
    if (yardId) navigation.navigate('YardLayout', { farmId, yardId })
    else navigation.navigate('YardForm', { farmId })
  }

  return (
    <View style={styles.row}>
      {(yardId !== undefined || canEdit(permissions)) && (
        <ShortcutTile label="Layout" icon={MapIcon} tone="success" onPress={openLayout} />
      )}
      <ShortcutTile
        label="Truckloads"
        icon={Truck}
        tone="info"
        onPress={() => navigation.navigate('LoadLog', { farmId })}
      />
      <ShortcutTile
        label="Calculator"
        icon={Calculator}
        tone="warning"
        onPress={() => navigation.navigate('Calculator', { farmId, yardId })}
      />
      <ShortcutTile
        label="Members"
        icon={Users}
        tone="neutral"
        onPress={() => navigation.navigate('Members', { farmId })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
})
