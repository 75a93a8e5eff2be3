import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { requireUser } from '@/store/useSessionStore'
import { createServices } from '@/testing/createServices'
import { createErrorReply, createReply, mockApi } from '@/testing/mockApi'
import { flushUpdates, renderApp } from '@/testing/renderApp'
import { createFreeUser, LAPSED_STATUS, mockVerification, PURCHASE } from '@/testing/subscription'

async function launchApp(billing = { getStatus: async () => [PURCHASE] }) {
  const services = await renderApp({
    user: createFreeUser(),
    services: createServices({ billing }),
  })
  await flushUpdates()
  return services.billing
}

async function enterForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener)
  act(() => listeners.forEach((listener) => listener('active')))
  await flushUpdates()
}

test('an unfinished purchase is verified and finished on launch', async () => {
  mockVerification()

  const billing = await launchApp()

  expect(requireUser().subscriptionActive).toBe(true)
  expect(billing.finishTransaction).toHaveBeenCalledWith(PURCHASE)
})

test('an expired purchase is finished and unlocks nothing', async () => {
  mockVerification(createReply(LAPSED_STATUS))

  const billing = await launchApp()

  expect(requireUser().subscriptionActive).toBe(false)
  expect(billing.finishTransaction).toHaveBeenCalledWith(PURCHASE)
})

test('an unconfirmed purchase is sent again on the next foreground', async () => {
  mockVerification(createErrorReply(503, 'storeUnavailable'))
  await launchApp()
  mockVerification()

  await enterForeground()

  expect(requireUser().subscriptionActive).toBe(true)
})

test.each([
  ['accountMismatch', 409],
  ['invalidReceipt', 422],
])('a purchase refused with %s is not resent, finished or announced', async (reason, status) => {
  mockVerification(createErrorReply(status, reason))
  const billing = await launchApp()

  await enterForeground()

  expect(mockApi.history.post).toHaveLength(1)
  expect(billing.finishTransaction).not.toHaveBeenCalled()
  expect(screen.queryByText(/purchase/)).toBeNull()
})

test('a pending payment is verified when the store reports it', async () => {
  mockVerification()
  const billing = await launchApp({ addPurchaseListener: jest.fn(() => () => undefined) })
  const [reportPurchase] = billing.addPurchaseListener.mock.lastCall

  await act(() => reportPurchase(PURCHASE))

  expect(requireUser().subscriptionActive).toBe(true)
})
