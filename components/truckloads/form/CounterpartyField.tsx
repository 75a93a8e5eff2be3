import type { ReactNode } from 'react'

import { AS_USER_EDIT } from '@/components/form/createResolver'
import { TextField } from '@/components/form/TextField'
import { Chip } from '@/components/ui/Chip'
import { ChipRow } from '@/components/ui/ChipRow'
import { Spacing } from '@/constants/layout'
import { getRecentCounterparties } from '@/domain/recentLoads'
import { useFarm } from '@/hooks/useFarm'

import type { LoadFormApi } from './loadFormSchema'
import type { LoadFormValues } from './loadFormValues'

type Props = { form: LoadFormApi; values: LoadFormValues }

export function CounterpartyField({ form, values: { direction, counterparty } }: Props): ReactNode {
  const recentValues = getRecentCounterparties(useFarm(), direction)
  const suggestions = recentValues.filter((value) => value !== counterparty)

  return (
    <>
      <TextField
        control={form.control}
        name="counterparty"
        label={direction === 'in' ? 'From (field)' : 'To (buyer)'}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <ChipRow parentPadding={Spacing.lg}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => form.setValue('counterparty', suggestion, AS_USER_EDIT)}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}
