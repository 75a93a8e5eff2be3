import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form'

/** Every value of a form as it is typed, for a live preview. */
export function useFormValues<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): Input {
  // Without `compute`, every value is typed as optional.
  return useWatch({ control: form.control, compute: (values: Input) => ({ ...values }) })
}
