import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { TextButton } from '@/components/ui/TextButton'
import { Spacing } from '@/constants/layout'
import { useServices } from '@/hooks/useServices'
import { openExternalUrl } from '@/utils/openExternalUrl'

export function RenewalTerms(): ReactNode {
  const { termsUrl, privacyUrl } = useServices().settings

  return (
    <View style={styles.terms}>
      <AppText variant="caption" align="center">
        Your store account is charged now and at each renewal. To stop, cancel in the store at least
        24 hours before it renews.
      </AppText>
      <View style={styles.links}>
        <TextButton label="Terms of use" onPress={() => openExternalUrl(termsUrl)} />
        <TextButton label="Privacy policy" onPress={() => openExternalUrl(privacyUrl)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  terms: { gap: Spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: Spacing.xl },
})
