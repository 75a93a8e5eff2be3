import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { showMenu } from '@/store/useDialogStore'

type Option<Value> = { value: Value; label: string; description?: string }

type Props<Value> = {
  title: string
  allLabel: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

export function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const label = options.find((option) => option.value === value)?.label ?? allLabel

  function openMenu(): void {
    const allOption: Option<undefined> = { value: undefined, label: allLabel }
    showMenu({
      title,
      options: [allOption, ...options].map((option) => ({
        label: option.label,
        description: option.description,
        isSelected: option.value === value,
        onSelect: () => onChange(option.value),
      })),
    })
  }

  return (
    <Chip
      label={label}
      accessibleName={`${title}: ${label}`}
      trailingIcon={ChevronDown}
      isSelected={value !== undefined}
      onPress={openMenu}
    />
  )
}
