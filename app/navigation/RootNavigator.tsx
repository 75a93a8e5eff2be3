import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { WelcomeScreen } from '@/app/auth/WelcomeScreen'
import { Colors } from '@/constants/colors'
import { useStartup } from '@/hooks/useStartup'
import { useFarmStore } from '@/store/useFarmStore'
import { usePreferencesStore } from '@/store/usePreferencesStore'
import { useSessionStore } from '@/store/useSessionStore'

import { AuthNavigator } from './AuthNavigator'
import { MainNavigator } from './MainNavigator'

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: Colors.primary, background: Colors.page },
}

function createFarmHomeState(farmId: string): InitialState {
  const farmsState = { routes: [{ name: 'FarmList' }, { name: 'FarmHome', params: { farmId } }] }
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Farms', state: farmsState }] } }] }
}

export function RootNavigator(): ReactNode {
  const isReady = useStartup()
  const user = useSessionStore((state) => state.user)
  const lastFarmId = usePreferencesStore((state) => state.lastFarmId)
  const startFarmId = useFarmStore((state) => state.farmIds?.find((id) => id === lastFarmId))

  if (!isReady) return null
  if (user && user.displayName === null) return <WelcomeScreen />

  return (
    <NavigationContainer
      key={user?.id}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={user && startFarmId ? createFarmHomeState(startFarmId) : undefined}
    >
      {user ? <MainNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  )
}
