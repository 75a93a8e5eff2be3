import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen'
import { EditNameScreen } from '@/app/account/EditNameScreen'
import { DeleteFarmScreen } from '@/app/farms/DeleteFarmScreen'
import { FarmSettingsScreen } from '@/app/farms/FarmSettingsScreen'
import { NewFarmScreen } from '@/app/farms/NewFarmScreen'
import { RenameFarmScreen } from '@/app/farms/RenameFarmScreen'
import { InvitationScreen } from '@/app/members/InvitationScreen'
import { InviteMemberScreen } from '@/app/members/InviteMemberScreen'
import { MembersScreen } from '@/app/members/MembersScreen'
import { PaywallScreen } from '@/app/subscription/PaywallScreen'
import { SyncQueueScreen } from '@/app/sync/SyncQueueScreen'
import { useInvitationLink } from '@/hooks/useInvitationLink'
import { useSubscriptionSync } from '@/hooks/useSubscriptionSync'

import type { MainStackParams } from './routes'
import {
  renderEditorLayout,
  renderFarmLayout,
  renderFarmLimitLayout,
  renderSheetLayout,
} from './screenLayouts'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<MainStackParams>()

/** No screen is a native modal, which on iOS would cover the toasts. */
export function MainNavigator(): ReactNode {
  useInvitationLink()
  useSubscriptionSync()

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} layout={renderSheetLayout} />
      <Stack.Screen name="NewFarm" component={NewFarmScreen} layout={renderFarmLimitLayout} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />

      <Stack.Group screenLayout={renderFarmLayout}>
        <Stack.Screen name="FarmSettings" component={FarmSettingsScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="DeleteFarm" component={DeleteFarmScreen} />
      </Stack.Group>

      <Stack.Group screenLayout={renderEditorLayout}>
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="RenameFarm" component={RenameFarmScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
