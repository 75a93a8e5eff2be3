import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Colors } from '@/constants/colors'
import { Size } from '@/constants/layout'

import { AppText } from './AppText'
import { PressableScale } from './PressableScale'

type Props = {
  label: string
  onPress: () => void
  align?: 'left' | 'center' | 'right'
  isDisabled?: boolean
}

export function TextButton({ label, onPress, align, isDisabled = false }: Props): ReactNode {
  return (
    <PressableScale disabled={isDisabled} onPress={onPress} style={styles.button}>
      <AppText
        variant="control"
        color={isDisabled ? Colors.textSecondary : Colors.primary}
        align={align}
      >
        {label}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: Size.touchTarget,
    minWidth: Size.touchTarget,
    justifyContent: 'center',
    // The touch target extends into the gaps around the text.
    marginVertical: -8,
  },
})
