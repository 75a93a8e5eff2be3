import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'

import { BinSelector } from '@/components/bins/BinSelector'
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl'
import { findById } from '@/domain/collections'
import type { Bin, Direction } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'

import { DIRECTION_ICONS } from '../directionIcons'
import { changeLoadBin, changeLoadDirection } from './loadFormEdits'
import type { LoadFormApi } from './loadFormSchema'
import type { LoadFormValues } from './loadFormValues'

const DIRECTION_SEGMENTS: Segment<Direction>[] = [
  { value: 'in', label: 'Load in', icon: DIRECTION_ICONS.in },
  { value: 'out', label: 'Load out', icon: DIRECTION_ICONS.out },
]

type Props = { form: LoadFormApi; values: LoadFormValues; plannedBin: Bin | undefined }

export function TargetFields({ form, values, plannedBin }: Props): ReactNode {
  const { bins } = useFarm()
  const { errors } = useFormState({ control: form.control, name: 'binId' })

  return (
    <>
      <SegmentedControl
        label="Direction"
        segments={DIRECTION_SEGMENTS}
        value={values.direction}
        onChange={(direction) => changeLoadDirection(form, direction)}
      />
      <BinSelector
        title="Which bin?"
        bins={bins}
        bin={findById(bins, values.binId)}
        plannedBin={plannedBin}
        direction={values.direction}
        error={errors.binId?.message}
        onSelect={(bin) => changeLoadBin(form, bin)}
      />
    </>
  )
}
