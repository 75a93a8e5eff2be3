import { useNavigation } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { Spacing } from '@/constants/layout'
import { useScreenSize } from '@/hooks/useScreenSize'

import { PaidFeatureList } from './PaidFeatureList'
import { PurchaseControls } from './PurchaseControls'
import { RenewalTerms } from './RenewalTerms'

type Props = {
  /** Why the paywall replaced the screen that the user was opening. */
  reason?: string
}

export function Paywall({ reason }: Props): ReactNode {
  const navigation = useNavigation()
  const { isShort } = useScreenSize()

  return (
    <Screen>
      <View style={styles.body}>
        <View style={styles.closeButton}>
          <IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />
        </View>
        <ScreenContent isCentered>
          <BinGroupDrawing height={isShort ? 64 : 140} />
          <View style={styles.heading}>
            <AppText variant="overline" align="center">
              Binstead Pro
            </AppText>
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              Keep every bin true all harvest long
            </AppText>
            {reason ? (
              <AppText variant="paragraph" align="center">
                {reason}
              </AppText>
            ) : null}
          </View>
          <PaidFeatureList />
          <RenewalTerms />
        </ScreenContent>
      </View>
      <ScreenFooter>
        <PurchaseControls />
      </ScreenFooter>
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  closeButton: { position: 'absolute', top: Spacing.sm, right: Spacing.page, zIndex: 1 },
  heading: { alignItems: 'center', gap: Spacing.xs },
  title: { maxWidth: 300 },
})
