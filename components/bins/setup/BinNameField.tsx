import type { ReactNode } from 'react'

import { TextField } from '@/components/form/TextField'
import { useFarm } from '@/hooks/useFarm'

import type { BinSetupFormApi } from './binSetupForm'

type Props = { form: BinSetupFormApi; name: string; binId: string | undefined }

/** A repeated name is allowed, since two yards can each have a "Bin 1". */
export function BinNameField({ form, name, binId }: Props): ReactNode {
  const isNameUsed = useFarm().bins.some(
    (bin) => bin.id !== binId && bin.name.toLowerCase() === name.trim().toLowerCase(),
  )

  return (
    <TextField
      control={form.control}
      name="name"
      label="Bin name"
      hint={isNameUsed ? 'Another bin on this farm has this name.' : undefined}
      autoCapitalize="words"
    />
  )
}
