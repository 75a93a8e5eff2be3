import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, type ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { createGrainOptions } from '@/components/grainTypes/createGrainOptions'
import { useFarm } from '@/hooks/useFarm'
import { showMenu } from '@/store/useDialogStore'
import { capitalizeFirst } from '@/utils/formatText'

import { SelectField } from './SelectField'
import type { TextFieldProps } from './TextField'

type Props<Input extends FieldValues, Output> = Pick<
  TextFieldProps<Input, Output>,
  'control' | 'name'
> & {
  onChange?: () => void
}

export function GrainField<Input extends FieldValues, Output>({
  control,
  name,
  onChange,
}: Props<Input, Output>): ReactNode {
  const navigation = useNavigation()
  const { farm, grainTypes } = useFarm()
  const { field, fieldState } = useController({ control, name })
  const grainCountBeforeAdd = useRef<number | null>(null)

  function selectGrain(grainName: string): void {
    grainCountBeforeAdd.current = null
    if (grainName !== field.value) onChange?.()
    field.onChange(grainName)
    field.onBlur()
  }

  function addGrain(): void {
    grainCountBeforeAdd.current = grainTypes.length
    navigation.navigate('GrainTypeForm', { farmId: farm.id })
  }

  useEffect(() => {
    const addedGrainType = grainTypes[grainCountBeforeAdd.current ?? Infinity]
    if (addedGrainType) selectGrain(addedGrainType.name)
  })

  function openMenu(): void {
    const addOption = {
      label: 'Add another grain…',
      onSelect: addGrain,
    }
    const options = [...createGrainOptions(grainTypes, selectGrain, field.value), addOption]
    showMenu({ title: 'Grain', options })
  }

  return (
    <SelectField
      label="Grain"
      value={capitalizeFirst(field.value) || 'Choose'}
      error={fieldState.error?.message}
      onPress={openMenu}
    />
  )
}
