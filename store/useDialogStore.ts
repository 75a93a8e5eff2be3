import type { LucideIcon } from 'lucide-react-native'
import { Keyboard } from 'react-native'
import { create } from 'zustand'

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

type Dialog =
  | { type: 'confirmation'; confirmation: Confirmation; resolve: (isConfirmed: boolean) => void }
  | { type: 'menu'; menu: Menu }

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }))

function openDialog(dialog: Dialog): void {
  closeDialog()
  Keyboard.dismiss()
  useDialogStore.setState({ dialog })
}

export function closeDialog({ isConfirmed = false } = {}): void {
  const { dialog } = useDialogStore.getState()
  useDialogStore.setState({ dialog: null })
  if (dialog?.type === 'confirmation') dialog.resolve(isConfirmed)
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => openDialog({ type: 'confirmation', confirmation, resolve }))
}

export function showMenu(menu: Menu): void {
  openDialog({ type: 'menu', menu })
}
