import { AS_USER_EDIT } from '@/components/form/createResolver'
import type { Bin, Direction } from '@/domain/types'

import type { LoadFormApi } from './loadFormSchema'

/** Clears what was carried over from the last load and not retyped: it belongs to another haul. */
export function clearCarriedValues(form: LoadFormApi): void {
  const isNewLoad = form.formState.defaultValues?.occurredAt === null
  for (const name of ['moisturePct', 'counterparty'] as const) {
    if (isNewLoad && !form.getFieldState(name).isDirty) form.setValue(name, '')
  }
}

function clearBlockAnswers(form: LoadFormApi): void {
  form.setValue('overflowBinId', null)
  form.setValue('isIncludedInAdjustment', null)
}

export function changeLoadDirection(form: LoadFormApi, direction: Direction): void {
  if (direction === form.getValues('direction')) return
  clearCarriedValues(form)
  clearBlockAnswers(form)
  form.setValue('direction', direction)
}

export function changeLoadBin(form: LoadFormApi, bin: Bin): void {
  clearBlockAnswers(form)
  form.setValue('binId', bin.id, AS_USER_EDIT)
  if (bin.grainType === null || bin.grainType === form.getValues('grainType')) return
  clearCarriedValues(form)
  form.setValue('grainType', bin.grainType, AS_USER_EDIT)
}

export function changeLoadTime(form: LoadFormApi, occurredAt: string): void {
  form.setValue('isIncludedInAdjustment', null)
  form.setValue('occurredAt', occurredAt, AS_USER_EDIT)
}
