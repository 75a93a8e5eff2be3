import type { ReactNode } from 'react'

import { TutorialList } from '@/components/tutorials/TutorialList'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { TabHeader } from '@/components/ui/TabHeader'
import { refreshAll } from '@/store/sync/runner'

export function TutorialsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader caption="Short videos, no sound needed" title="Tutorials" />
      <ScreenContent onRefresh={refreshAll}>
        <TutorialList />
      </ScreenContent>
    </Screen>
  )
}
