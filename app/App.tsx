import { QueryClientProvider } from '@tanstack/react-query'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { DialogHost } from '@/components/overlays/DialogHost'
import { ToastHost } from '@/components/overlays/ToastHost'
import { ServicesContext } from '@/hooks/useServices'
import type { Services } from '@/services/Services'
import { queryClient } from '@/store/queryClient'

import { CrashBoundary } from './CrashBoundary'
import { RootNavigator } from './navigation/RootNavigator'

void preventAutoHideAsync()

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="dark" />
              <CrashBoundary>
                <RootNavigator />
                <DialogHost />
                <ToastHost />
              </CrashBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
