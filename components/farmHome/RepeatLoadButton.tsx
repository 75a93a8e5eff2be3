import { useNavigation } from '@react-navigation/native'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { PressableScale } from '@/components/ui/PressableScale'
import { Colors } from '@/constants/colors'
import { Radius, Size, Spacing } from '@/constants/layout'
import { useLastLoad } from '@/hooks/useLastLoad'
import { summarizeLoads } from '@/utils/describeLoad'

export function RepeatLoadButton(): ReactNode {
  const navigation = useNavigation()
  const lastLoad = useLastLoad()
  if (!lastLoad) return null

  return (
    <PressableScale
      onPress={() => navigation.navigate('NewLoad', { farmId: lastLoad.farmId, isRepeat: true })}
      style={styles.button}
    >
      <Repeat color={Colors.lime} size={Size.icon} />
      <View style={styles.text}>
        <AppText variant="control" color={Colors.textOnDark}>
          Repeat last load
        </AppText>
        <AppText variant="heroCaption">{summarizeLoads([lastLoad])}</AppText>
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    marginTop: Spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.field,
    backgroundColor: Colors.heroButton,
  },
  text: { flex: 1 },
})
