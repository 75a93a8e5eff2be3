import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { Card } from '@/components/ui/Card'
import { useFormSave } from '@/hooks/useFormSave'

import { nameSchema } from './fieldSchemas'
import { FormScreen } from './FormScreen'
import { TextField } from './TextField'

const schema = z.object({ name: nameSchema })

type Props = {
  title: string
  label: string
  hint?: string
  initialName?: string
  saveLabel: string
  save: (name: string) => Promise<unknown>
  onSaved?: () => void
  /** Shown above the field. */
  children?: ReactNode
}

/** A form screen whose only field is a name. */
export function NameForm({
  title,
  label,
  hint,
  initialName = '',
  saveLabel,
  save,
  onSaved,
  children,
}: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: initialName } })
  const submission = useFormSave(form, ({ name }) => save(name), { onSaved })

  return (
    <FormScreen title={title} saveLabel={saveLabel} submission={submission}>
      {children}
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={label}
          hint={hint}
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={submission.submitForm}
        />
      </Card>
    </FormScreen>
  )
}
