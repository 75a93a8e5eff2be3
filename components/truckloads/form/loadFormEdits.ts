import { AS_USER_EDIT } from '@/components/form/createResolver'
import type { Bin, Direction, WeightUnit } from '@/domain/types'
import { updatePreferences } from '@/store/usePreferencesStore'

import type { LoadFormApi } from './loadFormSchema'

function isNewLoad(form: LoadFormApi): boolean {
  return form.formState.defaultValues?.occurredAt === null
}

/** Clears a value that was carried over from the last load and not retyped. */
function clearCarriedValue(form: LoadFormApi, name: 'moisturePct' | 'counterparty' | 'tare'): void {
  if (isNewLoad(form) && !form.getFieldState(name).isDirty) form.setValue(name, '')
}

/** Another grain or direction is another haul, with its own moisture and field. */
export function clearCarriedValues(form: LoadFormApi): void {
  clearCarriedValue(form, 'moisturePct')
  clearCarriedValue(form, 'counterparty')
}

export function changeWeightUnit(form: LoadFormApi, weightUnit: WeightUnit): void {
  clearCarriedValue(form, 'tare')
  form.setValue('weightUnit', weightUnit)
  updatePreferences({ weightUnit })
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
  // The bin's grain is only a default. One that the user chose stays, so a mismatch is blocked.
  if (!isNewLoad(form) || form.getFieldState('grainType').isTouched) return
  if (bin.grainType === null || bin.grainType === form.getValues('grainType')) return
  clearCarriedValues(form)
  form.setValue('grainType', bin.grainType, AS_USER_EDIT)
}

export function changeLoadTime(form: LoadFormApi, occurredAt: string): void {
  form.setValue('isIncludedInAdjustment', null)
  form.setValue('occurredAt', occurredAt, AS_USER_EDIT)
}
