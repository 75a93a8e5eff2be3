import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { deleteFarm } from '@/api/farms'
import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { useFarm } from '@/hooks/useFarm'
import { useFarmNavigation } from '@/hooks/useFarmNavigation'
import { useFormSave } from '@/hooks/useFormSave'
import { formatCount } from '@/utils/formatText'

// Phone keyboards differ in capitals and in the apostrophe that they type.
function normalizeName(name: string): string {
  return name.trim().toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ')
}

export function DeleteFarmScreen(): ReactNode {
  const { farm, bins } = useFarm()
  const { openFarmList } = useFarmNavigation()
  const form = useForm({ defaultValues: { name: '' } })
  const typedName = useWatch({ control: form.control, name: 'name' })
  const submission = useFormSave(form, () => deleteFarm(farm.id), { onSaved: openFarmList })

  return (
    <FormScreen
      title="Delete farm"
      subtitle={farm.name}
      saveLabel="Delete this farm"
      submission={submission}
      isDestructive
      isSaveDisabled={normalizeName(typedName) !== normalizeName(farm.name)}
    >
      <Notice
        tone="danger"
        icon={Trash}
        title="This can't be undone"
        message={`Every member loses this farm, with its ${formatCount(bins.length, 'bin')} and all its loads. Export your records from Farm settings first.`}
      />
      <Card>
        <AppText>
          Type <AppText variant="row">{farm.name}</AppText> to confirm.
        </AppText>
        <TextField control={form.control} name="name" label="Farm name" autoCorrect={false} />
      </Card>
    </FormScreen>
  )
}
