import { min } from 'date-fns/min'
import Calendar from 'lucide-react-native/icons/calendar'
import type { ReactNode } from 'react'

import { useNow } from '@/hooks/useNow'
import { pickDate } from '@/store/useDialogStore'
import { formatDayAndTime } from '@/utils/formatDate'

import { SelectField } from './SelectField'

type Props = {
  /** Null stands for the moment of saving. */
  value: string | null
  onChange: (value: string) => void
}

export function WhenField({ value, onChange }: Props): ReactNode {
  const now = useNow()

  async function openPicker(): Promise<void> {
    const maximumDate = new Date()
    const date = await pickDate({
      title: 'Date and time',
      mode: 'datetime',
      value: value ? new Date(value) : maximumDate,
      maximumDate,
    })
    // Android's time dialog has no maximum.
    if (date) onChange(min([date, maximumDate]).toISOString())
  }

  return (
    <SelectField
      label="When"
      value={value ? formatDayAndTime(value, now) : 'Now'}
      icon={Calendar}
      onPress={openPicker}
    />
  )
}
