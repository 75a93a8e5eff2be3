import NetInfo from '@react-native-community/netinfo'
import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { pollOpenFarm, syncAccount } from './runner'

const POLL_INTERVAL_MS = 5000

/** NetInfo probes a Google address unless it is given another before its first listener. */
export function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  })
}

/** Syncs when the connection changes or the app returns, and polls. Returns the unsubscriber. */
export function subscribeSyncTriggers(): () => void {
  let lastConnection: string | undefined
  const unsubscribeNetInfo = NetInfo.addEventListener(
    ({ type, isConnected, isInternetReachable }) => {
      // Android also reports every change of signal strength.
      const connection = `${type}:${isConnected}:${isInternetReachable}`
      if (connection !== lastConnection) void syncAccount()
      lastConnection = connection
    },
  )
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active')
    if (appState === 'active') void syncAccount()
  })
  const pollTimer = setInterval(() => {
    if (AppState.currentState === 'active') pollOpenFarm()
  }, POLL_INTERVAL_MS)

  return () => {
    unsubscribeNetInfo()
    appStateSubscription.remove()
    clearInterval(pollTimer)
  }
}
