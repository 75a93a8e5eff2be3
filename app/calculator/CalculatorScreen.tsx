import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { BinDetailSheet } from '@/components/bins/BinDetailSheet'
import { NoBinsState } from '@/components/bins/NoBinsState'
import { IntakeRow } from '@/components/calculator/IntakeRow'
import { MixedGrainNotice } from '@/components/calculator/MixedGrainNotice'
import { ScopePicker } from '@/components/calculator/ScopePicker'
import { SpaceTotal } from '@/components/calculator/SpaceTotal'
import { WhatIfCard } from '@/components/calculator/WhatIfCard'
import { createOptionalNumberSchema } from '@/components/form/fieldSchemas'
import { ListCardCell } from '@/components/ui/ListCardCell'
import { Screen } from '@/components/ui/Screen'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { ScreenList } from '@/components/ui/ScreenList'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { getBinsInScope, planIntake, type IntakeScope } from '@/domain/intake'
import { STOCK_BUSHELS_RANGE } from '@/domain/limits'
import { useFarm } from '@/hooks/useFarm'
import { refreshAll } from '@/store/sync/runner'

const intakeSchema = createOptionalNumberSchema(STOCK_BUSHELS_RANGE)

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactNode {
  const { farm, bins, yards, grainTypes } = useFarm()
  const [choices, setChoices] = useState<Partial<IntakeScope>>({})
  const [intakeText, setIntakeText] = useState('')
  const [openBinId, setOpenBinId] = useState<string | null>(null)

  const yardId = route.params.yardId ?? yards[0]?.id
  const scope: IntakeScope = { mode: 'yard', yardId, grainName: grainTypes[0]?.name, ...choices }
  const scopeBins = getBinsInScope(bins, scope)
  const intake = intakeSchema.safeParse(intakeText)
  const intakeBu = intake.data ?? 0
  const plan = planIntake(scopeBins, intakeBu)
  const hasBins = scopeBins.length > 0

  function changeScope(changes: Partial<IntakeScope>): void {
    setChoices({ ...choices, ...changes })
  }

  return (
    <Screen>
      <ScreenHeader title="Bin space" subtitle={farm.name} />
      <ScreenList
        header={
          <>
            <ScopePicker scope={scope} onChange={changeScope} />
            {hasBins && (
              <>
                <WhatIfCard
                  text={intakeText}
                  error={intake.error?.issues[0]?.message}
                  plan={plan}
                  onChangeText={setIntakeText}
                />
                {intakeBu > 0 && <MixedGrainNotice scope={scope} onChange={changeScope} />}
                <SectionHeader title={intakeBu > 0 ? 'Fill order' : 'Available space'} />
              </>
            )}
          </>
        }
        footer={
          hasBins ? (
            <SpaceTotal bins={scopeBins} />
          ) : (
            <NoBinsState
              title={scope.mode === 'yard' ? 'No bins in this yard' : 'No bin can take this grain'}
              message="Add a bin to see how much room you have."
              tutorialId="calculator"
            />
          )
        }
        data={plan.intakes}
        keyExtractor={({ bin }) => bin.id}
        onRefresh={refreshAll}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === scopeBins.length - 1}>
            <IntakeRow
              intake={item}
              hasPlan={intakeBu > 0}
              grainName={scope.mode === 'grain' ? scope.grainName : undefined}
              onPress={() => setOpenBinId(item.bin.id)}
            />
          </ListCardCell>
        )}
      />
      <BinDetailSheet binId={openBinId} onClose={() => setOpenBinId(null)} />
    </Screen>
  )
}
