import { openURL } from 'expo-linking'

import { showToast } from './toast'

export function openExternalUrl(url: string): void {
  openURL(url).catch(() => showToast('error', "Couldn't open the page", `Visit ${url}`))
}
