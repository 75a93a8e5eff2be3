import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, type ReactNode } from 'react'

import type { DatePickerProps } from '../DatePicker'

/** Android has one dialog for the date and another for the time. */
export function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss: onCancel,
    })
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onDismiss: onCancel,
    })
  })

  useEffect(() => openDateDialog(), [])

  return null
}
