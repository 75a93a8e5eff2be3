import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Size, Spacing } from '@/constants/layout'
import { findById } from '@/domain/collections'
import { canEdit } from '@/domain/permissions'
import type { Truckload } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'

import { LoadRow } from '../LoadRow'

export function SwipeableLoadRow({ load }: { load: Truckload }): ReactNode {
  const navigation = useNavigation()
  const { bins, permissions } = useFarm()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const hasBin = findById(bins, load.binId) !== undefined

  // The list recycles this row for other loads.
  useEffect(() => swipeableRef.current?.reset(), [load.id])

  function openVoidForm(): void {
    swipeableRef.current?.close()
    navigation.navigate('VoidLoad', { farmId: load.farmId, load })
  }

  // Screen reader users void from the load's own screen.
  function renderVoidAction(): ReactNode {
    return (
      <View aria-hidden style={styles.actionBackground}>
        <PressableScale onPress={openVoidForm} style={styles.action}>
          <Ban color={Colors.textOnDark} size={Size.icon} />
          <AppText variant="badge" color={Colors.textOnDark}>
            Void
          </AppText>
        </PressableScale>
      </View>
    )
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={load.status === 'active' && hasBin && canEdit(permissions)}
      overshootRight={false}
      renderRightActions={renderVoidAction}
      childrenContainerStyle={styles.row}
    >
      <LoadRow load={load} />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Spacing.lg, backgroundColor: Colors.card },
  actionBackground: { backgroundColor: Colors.danger },
  action: { width: 80, flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
})
