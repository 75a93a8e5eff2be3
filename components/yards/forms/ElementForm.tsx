import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { Columns } from '@/components/ui/Columns'
import { createElementEditChange } from '@/domain/layout/changes'
import type { ElementKind, LayoutElement, Yard } from '@/domain/types'
import { useFormSave } from '@/hooks/useFormSave'
import { submitChanges } from '@/store/changes'
import { KIND_NAMES } from '@/utils/describeElement'
import { formatFieldValue } from '@/utils/formatNumber'

import { LengthField } from './LengthField'
import { createElementSchema } from './yardSchemas'

const BUILDING_LABELS = { text: 'Name (optional)', width: 'Width', height: 'Length' }
const LABELS_BY_KIND: Partial<Record<ElementKind, typeof BUILDING_LABELS>> = {
  road: { ...BUILDING_LABELS, width: 'Length', height: 'Width' },
  label: { text: 'Text', width: 'Width', height: 'Height' },
}

type Props = { element: LayoutElement; yard: Yard }

export function ElementForm({ element, yard }: Props): ReactNode {
  const kindName = KIND_NAMES[element.kind].toLowerCase()
  const labels = LABELS_BY_KIND[element.kind] ?? BUILDING_LABELS
  const [initialElement] = useState(element)
  const form = useForm({
    resolver: zodResolver(createElementSchema(element, yard)),
    defaultValues: {
      text: element.text ?? '',
      width: formatFieldValue(element.width),
      height: formatFieldValue(element.height),
    },
  })
  const submission = useFormSave(form, (editedElement) =>
    submitChanges(yard.farmId, [createElementEditChange(initialElement, editedElement)]),
  )

  return (
    <FormScreen
      title={`Edit ${kindName}`}
      subtitle={yard.name}
      saveLabel={`Save ${kindName}`}
      submission={submission}
    >
      <Card>
        <TextField
          control={form.control}
          name="text"
          label={labels.text}
          autoFocus={element.kind === 'label'}
          onSubmitEditing={submission.submitForm}
        />
        <Columns>
          <LengthField control={form.control} name="width" label={labels.width} />
          <LengthField control={form.control} name="height" label={labels.height} />
        </Columns>
      </Card>
    </FormScreen>
  )
}
