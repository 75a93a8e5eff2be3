import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useContext, useRef } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'

import { confirmAction } from '@/store/useDialogStore'
import { playSaveHaptic } from '@/utils/haptics'
import { showErrorToast } from '@/utils/toast'

import { useAction } from './useAction'
import { FarmFreezeContext } from './useFarm'

export type FormSubmission = { submitForm: () => void; isSaving: boolean }

type Options = {
  /** Leaves the screen. Defaults to going back. */
  onSaved?: () => void
}

/**
 * Saves a form screen once and leaves it. A failed save shows a toast and keeps the input,
 * and leaving with unsaved input asks first.
 */
export function useFormSave<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  { onSaved }: Options = {},
): FormSubmission & { leaveForm: () => void } {
  const navigation = useNavigation()
  const { isDirty } = useFormState({ control: form.control })
  const setIsFarmFrozen = useContext(FarmFreezeContext)
  const isSaved = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  /** Leaves without asking about unsaved input. */
  function leaveForm(): void {
    isSaved.current = true
    if (onSaved) onSaved()
    else navigation.goBack()
  }

  function handleError(error: unknown): void {
    setIsFarmFrozen?.(false)
    showErrorToast(error)
  }

  const saveOnce = useAction(
    async (values: Output) => {
      // Save can still be tapped while the screen slides away.
      if (isSaved.current) return
      // Otherwise the closing form would preview its change on top of the saved one.
      setIsFarmFrozen?.(true)
      await save(values)
      playSaveHaptic()
      leaveForm()
    },
    { onError: handleError },
  )

  return {
    submitForm: () => void form.handleSubmit(saveOnce.run)(),
    isSaving: saveOnce.isRunning,
    leaveForm,
  }
}

function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard what you entered?',
    message: "It hasn't been saved yet.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  })
}
