import Settings from 'lucide-react-native/icons/settings-2'
import { useEffect, useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { BinDetailSheet } from '@/components/bins/BinDetailSheet'
import { AttentionSection } from '@/components/farmHome/AttentionSection'
import { FarmShortcuts } from '@/components/farmHome/FarmShortcuts'
import { GrainTotals } from '@/components/farmHome/GrainTotals'
import { StorageHero } from '@/components/farmHome/StorageHero'
import { TodaySection } from '@/components/farmHome/TodaySection'
import { ReadOnlyBanner } from '@/components/subscription/ReadOnlyBanner'
import { SyncBanner } from '@/components/sync/SyncBanner'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { YardSection } from '@/components/yards/YardSection'
import { findById } from '@/domain/collections'
import { useFarm } from '@/hooks/useFarm'
import { useSyncStatus } from '@/hooks/useSyncStatus'
import { refreshAll } from '@/store/sync/runner'
import { updatePreferences } from '@/store/usePreferencesStore'

export function FarmHomeScreen({ navigation, route }: ScreenProps<'FarmHome'>): ReactNode {
  const { farmId, yardId } = route.params
  const { farm, yards, bins } = useFarm()
  const syncStatus = useSyncStatus(farmId)
  const [openBinId, setOpenBinId] = useState<string | null>(null)
  const yard = findById(yards, yardId) ?? yards[0]

  useEffect(() => updatePreferences({ lastFarmId: farmId }), [farmId])

  return (
    <Screen>
      <ScreenHeader
        title={farm.name}
        subtitle={syncStatus.summary}
        action={
          <IconButton
            label="Farm settings"
            icon={Settings}
            onPress={() => navigation.navigate('FarmSettings', { farmId })}
          />
        }
      />
      <ScreenContent onRefresh={refreshAll}>
        <SyncBanner farmId={farmId} />
        <ReadOnlyBanner />
        {bins.length > 0 && <StorageHero />}
        <FarmShortcuts yardId={yard?.id} />
        <YardSection
          yard={yard}
          onSelectYard={(id) => navigation.setParams({ yardId: id })}
          onOpenBin={setOpenBinId}
        />
        {yard && <GrainTotals />}
        <AttentionSection onOpenBin={setOpenBinId} />
        <TodaySection />
      </ScreenContent>
      <BinDetailSheet binId={openBinId} onClose={() => setOpenBinId(null)} />
    </Screen>
  )
}
