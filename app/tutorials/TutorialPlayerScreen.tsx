import { useQuery } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import type { ScreenProps } from '@/app/navigation/routes'
import { TutorialPlayback } from '@/components/tutorials/TutorialPlayback'
import { AppText } from '@/components/ui/AppText'
import { IconButton } from '@/components/ui/IconButton'
import { Colors } from '@/constants/colors'
import { Spacing } from '@/constants/layout'
import { findById } from '@/domain/collections'
import { tutorialsQuery } from '@/store/tutorials'

/** The page is dark, so the screens in a video are not mistaken for the app's own. */
export function TutorialPlayerScreen({
  navigation,
  route,
}: ScreenProps<'TutorialPlayer'>): ReactNode {
  const { data: tutorials = [], isFetching } = useQuery(tutorialsQuery)
  const tutorial = findById(tutorials, route.params.tutorialId)

  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="section"
          color={Colors.textOnDark}
          numberOfLines={2}
          style={styles.title}
        >
          {tutorial?.title ?? 'Tutorial'}
        </AppText>
        <IconButton label="Close video" icon={X} onPress={() => navigation.goBack()} />
      </View>
      <View style={styles.content}>
        <TutorialPlayback tutorial={tutorial} isFetchingList={isFetching} />
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    gap: Spacing.md,
    paddingHorizontal: Spacing.page,
    paddingVertical: Spacing.md,
    backgroundColor: Colors.primaryDeepest,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  title: { flex: 1 },
  content: { flex: 1, justifyContent: 'center' },
})
