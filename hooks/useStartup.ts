import { loadAsync as loadFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { FontFiles } from '@/constants/fonts'
import { initializeStores } from '@/store/initializeStores'
import { subscribeSyncTriggers } from '@/store/sync/triggers'
import { subscribeInvitationLinks } from '@/store/useInvitationLinkStore'

import { useServices } from './useServices'

/** Loads the fonts and the stored session, with no network call. Returns true when done. */
export function useStartup(): boolean {
  const services = useServices()
  const [isReady, setIsReady] = useState(false)
  const [error, setError] = useState<unknown>(null)

  useEffect(() => {
    Promise.all([loadFonts(FontFiles), initializeStores(services)])
      .then(() => setIsReady(true))
      .catch(setError)
  }, [services])

  useEffect(() => {
    if (!isReady) return
    hideSplashScreen()
    return subscribeSyncTriggers()
  }, [isReady])

  useEffect(() => subscribeInvitationLinks(), [])

  // Starting without the stored queue would overwrite it, so the crash screen offers a retry.
  if (error) throw error
  return isReady
}
