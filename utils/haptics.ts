import * as Haptics from 'expo-haptics'

export function playSnapHaptic(): void {
  void Haptics.selectionAsync()
}

export function playDropHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)
}

export function playSaveHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
}
