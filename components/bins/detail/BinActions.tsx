import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { DIRECTION_ICONS } from '@/components/truckloads/directionIcons'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { TextButton } from '@/components/ui/TextButton'
import { Radius, Size, Spacing } from '@/constants/layout'
import type { Bin, Direction } from '@/domain/types'
import { useBinMenu } from '@/hooks/useBinMenu'

export function BinActions({ bin }: { bin: Bin }): ReactNode {
  const navigation = useNavigation()
  const openMenu = useBinMenu(bin)
  const { farmId, id: binId } = bin

  function openLoadForm(direction: Direction): void {
    navigation.navigate('NewLoad', { farmId, initialBinId: binId, direction })
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          label="Load in"
          icon={DIRECTION_ICONS.in}
          style={styles.button}
          onPress={() => openLoadForm('in')}
        />
        <Button
          label="Load out"
          icon={DIRECTION_ICONS.out}
          variant="secondary"
          style={styles.button}
          onPress={() => openLoadForm('out')}
        />
        <IconButton
          label="More bin actions"
          icon={Ellipsis}
          style={styles.menuButton}
          onPress={openMenu}
        />
      </View>
      {bin.currentBu === 0 && (
        <TextButton
          label="Already has grain? Set the amount"
          align="center"
          onPress={() => navigation.navigate('BinAmount', { farmId, binId })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, gap: Spacing.xs, paddingHorizontal: Spacing.xs },
  menuButton: { height: Size.button, borderRadius: Radius.button },
})
