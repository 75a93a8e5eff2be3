import { isSameDay } from 'date-fns/isSameDay'
import { subDays } from 'date-fns/subDays'
import Calendar from 'lucide-react-native/icons/calendar'
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { createDayRange, type TimeRange } from '@/domain/loadLog'
import { useNow } from '@/hooks/useNow'
import { pickDate, showMenu } from '@/store/useDialogStore'
import { formatDay } from '@/utils/formatDate'

function getPresets(now: Date): { label: string; range: TimeRange }[] {
  return [
    { label: 'All dates', range: {} },
    { label: 'Today', range: createDayRange(now, now) },
    { label: 'Last 7 days', range: createDayRange(subDays(now, 6), now) },
    { label: 'Last 30 days', range: createDayRange(subDays(now, 29), now) },
  ]
}

function formatRange({ from, to }: TimeRange, now: Date): string {
  const firstDay = from ?? now
  const lastDay = to ? subDays(to, 1) : now
  if (isSameDay(firstDay, lastDay)) return formatDay(firstDay, now)
  return `${formatDay(firstDay, now)} – ${formatDay(lastDay, now)}`
}

type Props = { range: TimeRange; onChange: (range: TimeRange) => void }

export function DateFilterChip({ range, onChange }: Props): ReactNode {
  const now = useNow()
  const presets = getPresets(now)
  const selectedPreset = presets.find(
    (preset) => preset.range.from === range.from && preset.range.to === range.to,
  )
  const label = selectedPreset?.label ?? formatRange(range, now)

  async function pickRange(): Promise<void> {
    const request = { mode: 'date', value: now, maximumDate: now } as const
    const firstDay = await pickDate({ ...request, title: 'First day' })
    if (!firstDay) return
    const lastDay = await pickDate({ ...request, title: 'Last day', minimumDate: firstDay })
    if (lastDay) onChange(createDayRange(firstDay, lastDay))
  }

  function openMenu(): void {
    const options = presets.map((preset) => ({
      label: preset.label,
      isSelected: preset === selectedPreset,
      onSelect: () => onChange(preset.range),
    }))
    const customOption = {
      label: 'Choose dates…',
      isSelected: !selectedPreset,
      onSelect: pickRange,
    }
    showMenu({ title: 'Dates', options: [...options, customOption] })
  }

  return (
    <Chip
      label={label}
      accessibleName={`Dates: ${label}`}
      icon={Calendar}
      isSelected={range.from !== undefined}
      onPress={openMenu}
    />
  )
}
