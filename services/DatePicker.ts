import type { ComponentType } from 'react'

export type DatePickerProps = {
  title: string
  mode: 'date' | 'datetime'
  value: Date
  minimumDate?: Date
  maximumDate: Date
  onConfirm: (value: Date) => void
  onCancel: () => void
}

/** The picker is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>
