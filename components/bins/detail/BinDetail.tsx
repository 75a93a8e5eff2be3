import { useNavigation } from '@react-navigation/native'
import Droplet from 'lucide-react-native/icons/droplet'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { Spacing } from '@/constants/layout'
import { isAboveDry } from '@/domain/bins'
import { canEdit } from '@/domain/permissions'
import type { Bin } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useNow } from '@/hooks/useNow'
import { describeAboveDry, describeGeometry } from '@/utils/describeBin'

import { BinActions } from './BinActions'
import { BinHero } from './BinHero'
import { BinNotes } from './BinNotes'
import { RecentEntries } from './RecentEntries'

const MAX_LARGE_TITLE_LENGTH = 12

export function BinDetail({ bin, onClose }: { bin: Bin; onClose: () => void }): ReactNode {
  const navigation = useNavigation()
  const { permissions, grainTypes } = useFarm()
  const now = useNow()

  return (
    <>
      <View>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={bin.name.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'largeFigure'}
            style={styles.title}
          >
            {bin.name}
          </AppText>
          {canEdit(permissions) && (
            <IconButton
              label="Edit bin setup"
              icon={Pencil}
              onPress={() => navigation.navigate('BinEdit', { farmId: bin.farmId, binId: bin.id })}
            />
          )}
          <IconButton label="Close bin" icon={X} onPress={onClose} />
        </View>
        <AppText variant="caption">{describeGeometry(bin)}</AppText>
      </View>
      <BinHero bin={bin} />
      {canEdit(permissions) && <BinActions bin={bin} />}
      {isAboveDry(bin, grainTypes) && (
        <Notice
          tone="warning"
          icon={Droplet}
          title="Above dry"
          message={describeAboveDry(bin, grainTypes)}
        />
      )}
      <BinNotes bin={bin} now={now} />
      <RecentEntries bin={bin} now={now} />
    </>
  )
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  title: { flex: 1 },
})
