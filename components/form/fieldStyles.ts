import { StyleSheet } from 'react-native'

import { Colors } from '@/constants/colors'
import { Radius, Size, Spacing } from '@/constants/layout'

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: Size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: Spacing.sm,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.field,
    backgroundColor: Colors.field,
  },
  focused: { borderColor: Colors.primary, backgroundColor: Colors.card },
  invalid: { borderColor: Colors.danger, backgroundColor: Colors.card },
  content: { flex: 1 },
})
