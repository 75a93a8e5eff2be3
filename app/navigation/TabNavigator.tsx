import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import CirclePlay from 'lucide-react-native/icons/circle-play'
import User from 'lucide-react-native/icons/user'
import Warehouse from 'lucide-react-native/icons/warehouse'
import type { ReactNode } from 'react'

import { AccountScreen } from '@/app/account/AccountScreen'
import { TutorialsScreen } from '@/app/tutorials/TutorialsScreen'
import { Dock } from '@/components/navigation/Dock'

import { FarmsNavigator } from './FarmsNavigator'
import type { TabParams } from './routes'

const Tab = createBottomTabNavigator<TabParams>()

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> }
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <Dock {...props} />}>
      <Tab.Screen name="Farms" component={FarmsNavigator} options={createTabOptions(Warehouse)} />
      <Tab.Screen
        name="Tutorials"
        component={TutorialsScreen}
        options={createTabOptions(CirclePlay)}
      />
      <Tab.Screen name="Account" component={AccountScreen} options={createTabOptions(User)} />
    </Tab.Navigator>
  )
}
