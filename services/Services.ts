import type { Billing } from './Billing'
import type { DatePicker } from './DatePicker'
import type { FileSharing } from './FileSharing'
import type { TokenStorage } from './TokenStorage'

export type AppSettings = { apiUrl: string; termsUrl: string; privacyUrl: string }

/** Everything that an entry point passes to `App`. */
export type Services = {
  settings: AppSettings
  billing: Billing
  tokenStorage: TokenStorage
  fileSharing: FileSharing
  DatePicker: DatePicker
}
