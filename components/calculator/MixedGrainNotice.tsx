import Wheat from 'lucide-react-native/icons/wheat'
import type { ReactNode } from 'react'

import { createGrainOptions } from '@/components/grainTypes/createGrainOptions'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { getBinsInScope, type IntakeScope } from '@/domain/intake'
import { groupByGrain } from '@/domain/totals'
import { useFarm } from '@/hooks/useFarm'
import { showMenu } from '@/store/useDialogStore'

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
    <Notice
      tone="warning"
      icon={Wheat}
      title="These bins hold different grains"
      message="One grain can't use all of this room."
    >
      <Button label="Pick the grain" variant="secondary" isCompact onPress={pickGrain} />
    </Notice>
  )
}
