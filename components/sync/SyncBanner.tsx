import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Tones } from '@/constants/colors'
import { Radius, Size, Spacing } from '@/constants/layout'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { useFarmStore } from '@/store/useFarmStore'

import { FailureBanner } from './FailureBanner'

/** Says when work is waiting or has failed, for one farm or for all. Empty when all is synced. */
export function SyncBanner({ farmId }: { farmId?: string }): ReactNode {
  const navigation = useNavigation()
  const { isInterrupted, description, failedItems } = useSyncStatus(farmId)
  // Until the farms have been listed once, the Farm list shows the error with Retry.
  const hasFarmList = useFarmStore((state) => state.farmIds !== null)
  const [firstFailedItem] = failedItems

  return (
    <>
      {isInterrupted && hasFarmList && (
        <PressableScale
          hitSlop={6}
          onPress={() => navigation.navigate('SyncQueue')}
          style={styles.banner}
        >
          <CloudOff color={Tones.neutral.text} size={Size.smallIcon} />
          <AppText variant="badge" color={Tones.neutral.text} style={styles.text}>
            {description}
          </AppText>
        </PressableScale>
      )}
      {firstFailedItem && <FailureBanner item={firstFailedItem} failedCount={failedItems.length} />}
    </>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: Radius.tile,
    backgroundColor: Tones.neutral.tile,
  },
  text: { flex: 1 },
})
