import type { LucideIcon } from 'lucide-react-native'
import { Keyboard } from 'react-native'
import { create } from 'zustand'

import type { DatePickerProps } from '@/services/DatePicker'

export type Confirmation = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export type MenuOption = {
  label: string
  description?: string
  icon?: LucideIcon
  dotColor?: string
  isSelected?: boolean
  isDestructive?: boolean
  onSelect: () => void
}

export type Menu = { title: string; options: MenuOption[] }

type DateRequest = Omit<DatePickerProps, 'onConfirm' | 'onCancel'>

type DialogResult = { isConfirmed?: boolean; date?: Date }

type Dialog =
  | { type: 'confirmation'; confirmation: Confirmation; resolve: (isConfirmed: boolean) => void }
  | { type: 'menu'; menu: Menu }
  | { type: 'date'; request: DateRequest; resolve: (date: Date | undefined) => void }

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }))

function openDialog(dialog: Dialog): void {
  closeDialog()
  Keyboard.dismiss()
  useDialogStore.setState({ dialog })
}

export function closeDialog({ isConfirmed = false, date }: DialogResult = {}): void {
  const { dialog } = useDialogStore.getState()
  useDialogStore.setState({ dialog: null })
  if (dialog?.type === 'confirmation') dialog.resolve(isConfirmed)
  if (dialog?.type === 'date') dialog.resolve(date)
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => openDialog({ type: 'confirmation', confirmation, resolve }))
}

export function showMenu(menu: Menu): void {
  openDialog({ type: 'menu', menu })
}

/** Resolves to undefined when the user cancels. */
export function pickDate(request: DateRequest): Promise<Date | undefined> {
  return new Promise((resolve) => openDialog({ type: 'date', request, resolve }))
}
