import Wheat from 'lucide-react-native/icons/wheat'
import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import { IconTile } from '@/components/ui/IconTile'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import { getBinsInScope, type IntakeScope } from '@/domain/intake'
import { groupByGrain } from '@/domain/totals'
import { useFarm } from '@/hooks/useFarm'
import { showMenu } from '@/store/useDialogStore'

import { createGrainOptions } from '../grainTypes/createGrainOptions'

type Props = { scope: IntakeScope; onChange: (changes: Partial<IntakeScope>) => void }

/** A yard's free space overstates the room for one grain when its bins hold several. */
export function MixedGrainNotice({ scope, onChange }: Props): ReactNode {
  const { bins, grainTypes } = useFarm()
  if (groupByGrain(getBinsInScope(bins, scope)).length < 2) return null

  function pickGrain(): void {
    const options = createGrainOptions(grainTypes, (grainName) =>
      onChange({ mode: 'grain', grainName }),
    )
    showMenu({ title: 'Which grain is coming in?', options })
  }

  return (
    <ListCard tone="warning">
      <ListRow
        title="These bins hold different grains"
        subtitle="One grain can't use all of this room."
        leading={<IconTile icon={Wheat} tone="warning" />}
        trailing={
          <AppText variant="control" color={Colors.primaryDark}>
            Pick grain
          </AppText>
        }
        onPress={pickGrain}
      />
    </ListCard>
  )
}
