import { useNavigation } from '@react-navigation/native'
import Settings from 'lucide-react-native/icons/settings-2'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/IconButton'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { Spacing } from '@/constants/layout'
import { MapColors } from '@/constants/mapColors'
import { canEdit } from '@/domain/permissions'
import type { Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useScreenSize } from '@/hooks/useScreenSize'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { formatCount, joinDetails } from '@/utils/formatText'

export function MapHeader({ yard: { id: yardId, farmId, name } }: { yard: Yard }): ReactNode {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { permissions } = useFarm()
  const { failedItems, pendingItems, isInterrupted, summary } = useSyncStatus(farmId)
  const { isNarrow } = useScreenSize()
  // A second button would truncate the subtitle. Farm settings also opens the yard's settings.
  const hasSettingsButton = canEdit(permissions) && !(isNarrow && failedItems.length > 0)

  function getSubtitle(): string {
    if (failedItems.length > 0) return `${formatCount(failedItems.length, 'change')} not saved`
    if (isInterrupted && pendingItems.length > 0) {
      return `${formatCount(pendingItems.length, 'change')} to sync`
    }
    if (permissions.isReadOnly) return 'Read-only: subscription ended'
    if (!canEdit(permissions)) return joinDetails(['View only', isInterrupted && summary])
    return isInterrupted ? summary : 'Saves as you drop'
  }

  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, Spacing.md) }]}>
      <ScreenHeader
        title={name}
        subtitle={getSubtitle()}
        action={
          <>
            {failedItems.length > 0 && (
              <IconButton
                label="Review changes that were not saved"
                icon={TriangleAlert}
                onPress={() => navigation.navigate('SyncQueue')}
              />
            )}
            {hasSettingsButton && (
              <IconButton
                label="Yard settings"
                icon={Settings}
                onPress={() => navigation.navigate('YardForm', { farmId, yardId })}
              />
            )}
          </>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The scrim keeps the title readable when the map is panned under it.
  header: { backgroundColor: MapColors.scrim, boxShadow: `0 0 8px 4px ${MapColors.scrim}` },
})
