import type { ReactNode } from 'react'

import { GrainField } from '@/components/form/GrainField'
import { NumberField } from '@/components/form/NumberField'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { Columns } from '@/components/ui/Columns'

import { changeLoadTime, clearCarriedValues } from './loadFormEdits'
import type { LoadFormApi } from './loadFormSchema'
import type { LoadFormValues } from './loadFormValues'

type Props = { form: LoadFormApi; values: LoadFormValues; hasGrainField: boolean }

export function DetailFields({ form, values, hasGrainField }: Props): ReactNode {
  const { control } = form
  // A chosen day and time need the full width.
  const hasTime = values.occurredAt !== null
  const whenField = (
    <WhenField value={values.occurredAt} onChange={(time) => changeLoadTime(form, time)} />
  )

  return (
    <>
      <Columns>
        {hasGrainField && (
          <GrainField
            control={control}
            name="grainType"
            onChange={() => clearCarriedValues(form)}
          />
        )}
        <NumberField control={control} name="moisturePct" label="Moisture" unit="%" />
      </Columns>
      <Columns>
        <TextField
          control={control}
          name="ticketNo"
          label="Ticket number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {!hasTime && whenField}
      </Columns>
      {hasTime && whenField}
    </>
  )
}
