import { Image } from 'expo-image'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { resolveMediaUrl } from '@/api/tutorials'
import { Colors } from '@/constants/colors'
import { Radius, Size, Spacing } from '@/constants/layout'
import type { Tutorial } from '@/domain/types'

/** Until the image has loaded, as when offline, the tinted frame and its play icon show alone. */
export function TutorialThumbnail({ tutorial }: { tutorial: Tutorial }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={resolveMediaUrl(tutorial.thumbUrl)} style={StyleSheet.absoluteFill} />
      <View style={styles.playBadge}>
        <Play color={Colors.lime} fill={Colors.lime} size={Size.smallIcon} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    width: '40%',
    aspectRatio: 3 / 2,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.field,
    backgroundColor: Colors.pageCircle,
  },
  playBadge: {
    margin: Spacing.xs,
    padding: 6,
    borderWidth: 2,
    borderColor: Colors.card,
    borderRadius: Radius.pill,
    backgroundColor: Colors.primaryDeepest,
  },
})
