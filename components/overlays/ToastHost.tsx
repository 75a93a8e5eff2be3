import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { Spacing } from '@/constants/layout'

import { ToastCard } from './ToastCard'

const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1, text2 }) =>
    isVisible && <ToastCard title={text1} message={text2} />,
  error: ({ isVisible, text1, text2 }) =>
    isVisible && <ToastCard title={text1} message={text2} isError />,
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()

  return <Toast config={TOAST_CONFIG} topOffset={Math.max(insets.top, Spacing.md) + Spacing.xs} />
}
