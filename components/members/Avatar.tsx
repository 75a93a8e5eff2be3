import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Colors, Tones } from '@/constants/colors'
import { Radius, Size } from '@/constants/layout'

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2)
  // Destructuring reads a whole code point, where an index would split a surrogate pair.
  return words.map(([initial = '']) => initial.toUpperCase()).join('')
}

type Props = { name: string; isCurrentUser: boolean }

export function Avatar({ name, isCurrentUser }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.avatar, isCurrentUser && styles.currentUser]}>
      <AppText
        variant="figure"
        color={isCurrentUser ? Colors.lime : Tones.success.text}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    width: Size.tile,
    height: Size.tile,
    borderRadius: Radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Tones.success.tile,
  },
  currentUser: { backgroundColor: Colors.primaryDeepest },
})
