import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { describeError } from './describeError'

const DURATION_MS = { success: 2500, error: 6000 }

export function showToast(type: 'success' | 'error', title: string, message?: string): void {
  Toast.show({ type, text1: title, text2: message, visibilityTime: DURATION_MS[type] })
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title)
}

export function showErrorToast(error: unknown): void {
  const { title, message } = describeError(error)
  showToast('error', title, message)
}
