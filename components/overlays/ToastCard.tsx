import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Toast from 'react-native-toast-message'

import { AppText } from '@/components/ui/AppText'
import { Colors } from '@/constants/colors'
import { Radius, Shadows, Size, Spacing } from '@/constants/layout'

type Props = { title?: string; message?: string; isError?: boolean }

export function ToastCard({ title, message, isError = false }: Props): ReactNode {
  const Icon = isError ? TriangleAlert : CircleCheck

  return (
    <Pressable
      role="alert"
      onPress={() => Toast.hide()}
      style={[styles.card, isError ? styles.error : styles.success]}
    >
      <Icon color={isError ? Colors.textOnDark : Colors.lime} size={Size.icon} />
      <View style={styles.text}>
        <AppText variant="control" color={Colors.textOnDark}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={Colors.textOnDark}>
            {message}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: {
    minHeight: Size.button,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    marginHorizontal: Spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.button,
    backgroundColor: Colors.primaryDeepest,
    boxShadow: Shadows.floating,
  },
  // A confirmation never takes a tap from the header under it.
  success: { pointerEvents: 'none' },
  error: { backgroundColor: Colors.danger },
  text: { flex: 1 },
})
