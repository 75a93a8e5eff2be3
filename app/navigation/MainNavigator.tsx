import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen'
import { EditNameScreen } from '@/app/account/EditNameScreen'
import { BinAmountScreen } from '@/app/bins/BinAmountScreen'
import { BinEditScreen } from '@/app/bins/BinEditScreen'
import { BinHistoryScreen } from '@/app/bins/BinHistoryScreen'
import { BinListScreen } from '@/app/bins/BinListScreen'
import { BinMeasureScreen } from '@/app/bins/BinMeasureScreen'
import { BinNotesScreen } from '@/app/bins/BinNotesScreen'
import { BinSetupScreen } from '@/app/bins/BinSetupScreen'
import { CalculatorScreen } from '@/app/calculator/CalculatorScreen'
import { DeleteFarmScreen } from '@/app/farms/DeleteFarmScreen'
import { FarmSettingsScreen } from '@/app/farms/FarmSettingsScreen'
import { NewFarmScreen } from '@/app/farms/NewFarmScreen'
import { RenameFarmScreen } from '@/app/farms/RenameFarmScreen'
import { GrainTypeFormScreen } from '@/app/grainTypes/GrainTypeFormScreen'
import { GrainTypesScreen } from '@/app/grainTypes/GrainTypesScreen'
import { InvitationScreen } from '@/app/members/InvitationScreen'
import { InviteMemberScreen } from '@/app/members/InviteMemberScreen'
import { MembersScreen } from '@/app/members/MembersScreen'
import { PaywallScreen } from '@/app/subscription/PaywallScreen'
import { SyncQueueScreen } from '@/app/sync/SyncQueueScreen'
import { CorrectLoadScreen } from '@/app/truckloads/CorrectLoadScreen'
import { LoadDetailScreen } from '@/app/truckloads/LoadDetailScreen'
import { LoadLogScreen } from '@/app/truckloads/LoadLogScreen'
import { NewLoadScreen } from '@/app/truckloads/NewLoadScreen'
import { TransferScreen } from '@/app/truckloads/TransferScreen'
import { VoidLoadScreen } from '@/app/truckloads/VoidLoadScreen'
import { TutorialPlayerScreen } from '@/app/tutorials/TutorialPlayerScreen'
import { ElementFormScreen } from '@/app/yards/ElementFormScreen'
import { YardFormScreen } from '@/app/yards/YardFormScreen'
import { YardLayoutScreen } from '@/app/yards/YardLayoutScreen'
import { useInvitationLink } from '@/hooks/useInvitationLink'
import { useSubscriptionSync } from '@/hooks/useSubscriptionSync'

import type { MainStackParams } from './routes'
import {
  renderEditorLayout,
  renderFarmLayout,
  renderFarmLimitLayout,
  renderFarmSheetLayout,
  renderPaidEditorLayout,
  renderPaidLayout,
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
      <Stack.Screen name="TutorialPlayer" component={TutorialPlayerScreen} />

      <Stack.Group screenLayout={renderFarmLayout}>
        <Stack.Screen name="FarmSettings" component={FarmSettingsScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="DeleteFarm" component={DeleteFarmScreen} />
        <Stack.Screen name="GrainTypes" component={GrainTypesScreen} />
        <Stack.Screen name="BinHistory" component={BinHistoryScreen} />
        <Stack.Screen name="LoadDetail" component={LoadDetailScreen} />
        <Stack.Screen name="BinList" component={BinListScreen} layout={renderFarmSheetLayout} />
        <Stack.Screen
          name="YardLayout"
          component={YardLayoutScreen}
          layout={renderFarmSheetLayout}
          // The iOS swipe-back would take over a drag to the right.
          options={{ gestureEnabled: false }}
        />
      </Stack.Group>

      <Stack.Group screenLayout={renderEditorLayout}>
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="RenameFarm" component={RenameFarmScreen} />
        <Stack.Screen name="GrainTypeForm" component={GrainTypeFormScreen} />
        <Stack.Screen name="YardForm" component={YardFormScreen} />
        <Stack.Screen name="ElementForm" component={ElementFormScreen} />
        <Stack.Screen name="BinSetup" component={BinSetupScreen} />
        <Stack.Screen name="BinEdit" component={BinEditScreen} />
        <Stack.Screen name="BinNotes" component={BinNotesScreen} />
        <Stack.Screen name="BinAmount" component={BinAmountScreen} />
        <Stack.Screen name="BinMeasure" component={BinMeasureScreen} />
      </Stack.Group>

      <Stack.Group screenLayout={renderPaidLayout}>
        <Stack.Screen name="LoadLog" component={LoadLogScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
      </Stack.Group>

      <Stack.Group screenLayout={renderPaidEditorLayout}>
        <Stack.Screen name="NewLoad" component={NewLoadScreen} />
        <Stack.Screen name="CorrectLoad" component={CorrectLoadScreen} />
        <Stack.Screen name="VoidLoad" component={VoidLoadScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
