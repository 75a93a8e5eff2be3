import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Colors } from '@/constants/colors'

import { AppText } from './AppText'

type Props = { figure: string; caption?: string; badge?: ReactNode; isStruck?: boolean }

/** The right side of a `ListRow`: a figure above a caption or a badge. */
export function RowFigure({ figure, caption, badge, isStruck = false }: Props): ReactNode {
  return (
    <View style={styles.column}>
      <AppText variant="figure" align="right" style={isStruck && styles.struck}>
        {figure}
      </AppText>
      {caption ? (
        <AppText variant="caption" align="right">
          {caption}
        </AppText>
      ) : null}
      {badge}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { marginLeft: 'auto', alignItems: 'flex-end' },
  struck: { color: Colors.textSecondary, textDecorationLine: 'line-through' },
})
