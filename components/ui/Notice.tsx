import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Tones, type Tone } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'

import { AppText } from './AppText'
import { Card } from './Card'
import { IconTile } from './IconTile'

type Props = {
  tone: Tone
  icon: LucideIcon
  title: string
  message?: string
  /** The actions that resolve the notice. */
  children?: ReactNode
}

export function Notice({ tone, icon, title, message, children }: Props): ReactNode {
  useAnnouncement(title)

  return (
    <Card tone={tone}>
      <View accessible role="alert" style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="row" color={Tones[tone].text}>
            {title}
          </AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  text: { flex: 1 },
})
