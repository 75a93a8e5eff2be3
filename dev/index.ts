import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { Platform } from 'react-native'

import { App } from '@/app/App'
import { deviceServices } from '@/services/device/deviceServices'
import type { Services } from '@/services/Services'

import { createBrowserServices } from './browser/createBrowserServices'
import { fakeBilling } from './fakeBilling'
import { getDevSettings } from './getDevSettings'

const services: Services = {
  ...(Platform.OS === 'web' ? createBrowserServices() : deviceServices),
  settings: getDevSettings(),
  billing: fakeBilling,
}

registerRootComponent(() => createElement(App, { services }))
