import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { FarmHomeScreen } from '@/app/farms/FarmHomeScreen'
import { FarmListScreen } from '@/app/farms/FarmListScreen'

import type { FarmsStackParams } from './routes'
import { renderFarmLayout } from './screenLayouts'

const Stack = createNativeStackNavigator<FarmsStackParams>()

export function FarmsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FarmList" component={FarmListScreen} />
      <Stack.Screen name="FarmHome" component={FarmHomeScreen} layout={renderFarmLayout} />
    </Stack.Navigator>
  )
}
