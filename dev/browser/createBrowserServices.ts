import type { FileSharing } from '@/services/FileSharing'
import type { Services } from '@/services/Services'
import type { TokenStorage } from '@/services/TokenStorage'

import { adaptBrowser } from './adaptBrowser'
import { BrowserDatePicker } from './BrowserDatePicker'

const TOKEN_KEY = 'binstead.sessionToken'

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
}

const fileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }))
    link.download = fileName
    link.click()
  },
}

/** Stand-ins for what the browser preview lacks. */
export function createBrowserServices(): Omit<Services, 'settings' | 'billing'> {
  adaptBrowser()
  return { tokenStorage, fileSharing, DatePicker: BrowserDatePicker }
}
