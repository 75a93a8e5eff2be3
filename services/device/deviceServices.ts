import { Platform } from 'react-native'

import type { Services } from '../Services'
import { AndroidDatePicker } from './AndroidDatePicker'
import { IosDatePicker } from './IosDatePicker'
import { secureTokenStorage } from './secureTokenStorage'
import { shareSheet } from './shareSheet'

/** The services that need no native code beyond Expo's. */
export const deviceServices: Omit<Services, 'settings' | 'billing'> = {
  tokenStorage: secureTokenStorage,
  fileSharing: shareSheet,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
}
