import { ErrorBoundary } from '@sentry/react-native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'

function renderCrashScreen({ resetError }: { resetError: () => void }): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <EmptyState title="Something went wrong" message="The loads you saved are not affected.">
          <Button label="Reopen Binstead" onPress={resetError} />
        </EmptyState>
      </ScreenContent>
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
