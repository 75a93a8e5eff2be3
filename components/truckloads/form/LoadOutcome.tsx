import type { ReactNode } from 'react'

import { TextButton } from '@/components/ui/TextButton'
import { findById } from '@/domain/collections'
import type { LoadDraft } from '@/domain/loadChanges'
import type { Bin, Truckload } from '@/domain/types'
import type { ChangePreview } from '@/hooks/useChangePreview'
import { useFarm } from '@/hooks/useFarm'

import type { LoadFormApi } from './loadFormSchema'
import { LoadPreview } from './LoadPreview'
import { BlockSection } from '../blocks/BlockSection'
import { LoadRemedies } from '../blocks/LoadRemedies'

type Props = {
  form: LoadFormApi
  draft: LoadDraft
  loads: Truckload[]
  preview: ChangePreview
  isCorrection: boolean
  correctionRemedy: ReactNode
}

/** What the bins will hold after the load, or why it is blocked. */
export function LoadOutcome({
  form,
  draft,
  loads,
  preview,
  isCorrection,
  correctionRemedy,
}: Props): ReactNode {
  const bin = findById(useFarm().bins, draft.binId)
  const { rejection } = preview
  const isBlockedAtBin =
    bin !== undefined && rejection?.binId === bin.id && rejection.reason !== 'loadVoided'

  function findPlannedBin(load: Truckload): Bin | undefined {
    const plannedBin = preview.findBin(load.binId)
    // Only the server's replay gives the moisture after a correction.
    return plannedBin && isCorrection ? { ...plannedBin, moisturePct: null } : plannedBin
  }

  return (
    <>
      {loads.map((load) => (
        <LoadPreview key={load.id} load={load} plannedBin={findPlannedBin(load)} />
      ))}
      <BlockSection
        rejection={rejection}
        binIds={[draft.binId, draft.overflowBinId]}
        values={draft}
        isCorrection={isCorrection}
        onAnswerIncluded={(isIncluded) => form.setValue('isIncludedInAdjustment', isIncluded)}
      >
        {isBlockedAtBin && isCorrection && correctionRemedy}
        {isBlockedAtBin && !isCorrection && (
          <LoadRemedies form={form} draft={draft} bin={bin} rejection={rejection} />
        )}
      </BlockSection>
      {draft.overflowBinId !== null && (
        <TextButton
          label="Undo the split"
          align="center"
          onPress={() => form.setValue('overflowBinId', null)}
        />
      )}
    </>
  )
}
