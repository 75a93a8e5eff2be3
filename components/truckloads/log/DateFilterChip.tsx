import { isSameDay } from 'date-fns/isSameDay'
import { max } from 'date-fns/max'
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

function formatDays(firstDay: Date | undefined, lastDay: Date, now: Date): string {
  if (!firstDay) return `Up to ${formatDay(lastDay, now)}`
  if (isSameDay(firstDay, lastDay)) return formatDay(firstDay, now)
  return `${formatDay(firstDay, now)} – ${formatDay(lastDay, now)}`
}

type Props = { range: TimeRange; onChange: (range: TimeRange) => void }

export function DateFilterChip({ range: { from, to }, onChange }: Props): ReactNode {
  const now = useNow()
  const presets = getPresets(now)
  const selectedPreset = presets.find(({ range }) => range.from === from && range.to === to)
  const firstDay = from ? new Date(from) : undefined
  const lastDay = to ? subDays(to, 1) : now
  const label = selectedPreset?.label ?? formatDays(firstDay, lastDay, now)
  const request = { mode: 'date', maximumDate: now } as const

  async function pickFirstDay(): Promise<void> {
    const day = await pickDate({ ...request, title: 'First day', value: firstDay ?? lastDay })
    if (day) onChange(createDayRange(day, max([day, lastDay])))
  }

  async function pickLastDay(): Promise<void> {
    const day = await pickDate({
      ...request,
      title: 'Last day',
      value: lastDay,
      minimumDate: firstDay,
    })
    if (day) onChange({ from, to: createDayRange(day, day).to })
  }

  function openMenu(): void {
    const presetOptions = presets.map((preset) => ({
      label: preset.label,
      isSelected: preset === selectedPreset,
      onSelect: () => onChange(preset.range),
    }))
    const dayOptions = [
      { label: 'Choose the first day…', onSelect: pickFirstDay },
      { label: 'Choose the last day…', onSelect: pickLastDay },
    ]
    showMenu({ title: 'Dates', options: [...presetOptions, ...dayOptions] })
  }

  return (
    <Chip
      label={label}
      accessibleName={`Dates: ${label}`}
      icon={Calendar}
      isSelected={to !== undefined}
      onPress={openMenu}
    />
  )
}
