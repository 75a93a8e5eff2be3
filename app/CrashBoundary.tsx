import { ErrorBoundary } from '@sentry/react-native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import type { ReactElement, ReactNode } from 'react'

import { BinGroupDrawing } from '@/components/drawings/BinGroupDrawing'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'

function renderCrashScreen({ resetError }: { resetError: () => void }): ReactElement {
  return (
    <Screen>
      <ScreenContent isCentered>
        <EmptyState
          title="Something went wrong"
          message="The loads you saved are not affected."
          drawing={<BinGroupDrawing height={104} />}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button label="Reopen Binstead" onPress={resetError} />
      </ScreenFooter>
    </Screen>
  )
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary fallback={renderCrashScreen} onError={hideSplashScreen}>
      {children}
    </ErrorBoundary>
  )
}
