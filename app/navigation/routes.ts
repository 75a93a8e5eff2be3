import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { Direction, Truckload } from '@/domain/types'

type FarmParams = { farmId: string }
type BinParams = FarmParams & { binId: string }
type LoadParams = FarmParams & { load: Truckload }
/** Set when a form edits a mutation from the Failed list. */
type RetryParams = { failedMutationId?: string }

export type AuthStackParams = {
  SignIn: undefined
  VerifyCode: { email: string }
}

export type FarmsStackParams = {
  FarmList: undefined
  FarmHome: FarmParams & { yardId?: string }
}

export type TabParams = {
  Farms: NavigatorScreenParams<FarmsStackParams>
  Tutorials: undefined
  Account: undefined
}

export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams>
  NewFarm: undefined
  SyncQueue: undefined
  Paywall: undefined
  EditName: undefined
  DeleteAccount: undefined
  Invitation: { invitationId: string }
  TutorialPlayer: { tutorialId: string }

  FarmSettings: FarmParams
  RenameFarm: FarmParams
  DeleteFarm: FarmParams
  Members: FarmParams
  InviteMember: FarmParams
  GrainTypes: FarmParams
  GrainTypeForm: FarmParams & { grainTypeId?: string }
  Calculator: FarmParams & { yardId?: string }

  YardForm: FarmParams & { yardId?: string }
  YardLayout: FarmParams & { yardId: string }
  ElementForm: FarmParams & { elementId: string }

  BinList: FarmParams & { grainName?: string }
  /** Without `elementId`, the new bin is placed at a free position in the yard. */
  BinSetup: FarmParams & { yardId: string; elementId?: string }
  BinEdit: BinParams & { isFixingCapacity?: boolean }
  BinNotes: BinParams
  BinAmount: BinParams & RetryParams & { isBeforeLoad?: boolean }
  BinMeasure: BinParams
  BinHistory: BinParams

  LoadLog: FarmParams
  NewLoad: FarmParams &
    RetryParams & { initialBinId?: string; direction?: Direction; isRepeat?: boolean }
  LoadDetail: LoadParams
  CorrectLoad: LoadParams & RetryParams
  VoidLoad: LoadParams
  Transfer: BinParams & RetryParams
}

type AllParams = AuthStackParams & FarmsStackParams & MainStackParams

export type ScreenProps<Name extends keyof AllParams> = NativeStackScreenProps<AllParams, Name>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParams {}
  }
}
