import { useState, type ReactNode } from 'react'

import { TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { SplitRow } from '@/components/ui/SplitRow'
import { TextButton } from '@/components/ui/TextButton'

import { CounterpartyField } from './CounterpartyField'
import type { LoadFormApi } from './loadFormSchema'
import type { LoadFormValues } from './loadFormValues'

type Props = { form: LoadFormApi; values: LoadFormValues }

/** The fields that most loads do without, each hidden until it is asked for. */
export function OptionalFields({ form, values }: Props): ReactNode {
  const [hasNote, setHasNote] = useState(values.note !== '')
  const [hasCounterparty, setHasCounterparty] = useState(values.counterparty !== '')

  return (
    <Card>
      {hasCounterparty && <CounterpartyField form={form} values={values} />}
      {hasNote && (
        <TextField
          control={form.control}
          name="note"
          label="Note"
          multiline
          autoFocus={values.note === ''}
        />
      )}
      {!(hasNote && hasCounterparty) && (
        <SplitRow>
          {!hasNote && <TextButton label="Add a note" onPress={() => setHasNote(true)} />}
          {!hasCounterparty && (
            <TextButton
              label={values.direction === 'in' ? 'Add the field' : 'Add the buyer'}
              onPress={() => setHasCounterparty(true)}
            />
          )}
        </SplitRow>
      )}
    </Card>
  )
}
