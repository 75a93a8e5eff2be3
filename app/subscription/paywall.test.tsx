import { screen } from '@testing-library/react-native'

import { createServices } from '@/testing/createServices'
import { createErrorReply, createReply, mockApi, mockSync } from '@/testing/mockApi'
import { pressButton, renderApp } from '@/testing/renderApp'
import {
  createFreeSnapshot,
  createFreeUser,
  LAPSED_STATUS,
  mockVerification,
  PURCHASE,
} from '@/testing/subscription'

/** A store that approves a payment and then reports it as an existing purchase. */
function createApprovingBilling() {
  const purchases = []
  return {
    getStatus: async () => [...purchases],
    purchase: jest.fn(async () => {
      purchases.push(PURCHASE)
      return { status: 'purchased', purchase: PURCHASE }
    }),
  }
}

/** Asks for a second farm on the free plan, and returns the billing service. */
async function openPaywall(billing = {}) {
  const user = createFreeUser()
  const snapshot = createFreeSnapshot()
  mockSync(user, snapshot)
  const services = createServices({ billing })
  await renderApp({ user, snapshots: [snapshot], services })
  await pressButton('New farm')
  return services.billing
}

test("the paywall shows the store's price and period", async () => {
  await openPaywall({
    getProduct: async () => ({ displayPrice: '9,99 €', period: 'month' }),
  })

  expect(await screen.findByText('9,99 € a month. Renews until you cancel.')).toBeOnTheScreen()
})

test("a purchase is made for the user's billing account", async () => {
  const billing = await openPaywall(createApprovingBilling())

  await pressButton('Subscribe')

  expect(billing.purchase).toHaveBeenCalledWith('billing-1')
})

test('a verified purchase opens the gated form', async () => {
  mockVerification()
  await openPaywall(createApprovingBilling())

  await pressButton('Subscribe')

  expect(screen.getByLabelText('Farm name')).toBeOnTheScreen()
})

test('a cancelled purchase shows no message', async () => {
  await openPaywall({ purchase: async () => ({ status: 'cancelled' }) })

  await pressButton('Subscribe')

  expect(screen.queryByRole('alert')).toBeNull()
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled()
})

test.each([
  ['pending', async () => ({ status: 'pending' }), /^Waiting for your payment/],
  ['failed', () => Promise.reject(new Error('declined')), /^The store couldn't finish that/],
])('a %s payment has its own message', async (_status, purchase, expectedText) => {
  await openPaywall({ purchase })

  await pressButton('Subscribe')

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText)
})

test('a verification timeout says that there is no second charge', async () => {
  mockApi.onPost('/subscription/verify').timeout()
  await openPaywall(createApprovingBilling())

  await pressButton('Subscribe')

  expect(screen.getByRole('alert')).toHaveTextContent(/You won't be charged twice/)
})

test('a verification timeout leaves the transaction unfinished', async () => {
  mockApi.onPost('/subscription/verify').timeout()
  const billing = await openPaywall(createApprovingBilling())

  await pressButton('Subscribe')

  expect(billing.finishTransaction).not.toHaveBeenCalled()
})

test('retrying a verification starts no second payment', async () => {
  mockVerification(createErrorReply(503, 'storeUnavailable'))
  const billing = await openPaywall(createApprovingBilling())
  await pressButton('Subscribe')

  await pressButton('Try again')
  mockVerification()
  await pressButton('Try again')

  expect(billing.purchase).toHaveBeenCalledTimes(1)
  expect(screen.getByLabelText('Farm name')).toBeOnTheScreen()
})

test.each([
  ["another account's", createErrorReply(409, 'accountMismatch'), /belongs to another account/],
  ['an invalid', createErrorReply(422, 'invalidReceipt'), /^The store didn't confirm/],
  ['an expired', createReply(LAPSED_STATUS), /^No active subscription found/],
])('restoring %s purchase says why it unlocks nothing', async (_kind, reply, expectedText) => {
  mockVerification(reply)
  await openPaywall({ restore: async () => [PURCHASE] })

  await pressButton('Restore purchase')

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText)
})

test('the price loads on Retry after a store failure', async () => {
  const getProduct = jest.fn().mockRejectedValue(new Error('unavailable'))
  await openPaywall({ getProduct })
  getProduct.mockResolvedValue({ displayPrice: '$5', period: 'month' })

  await pressButton('Retry')

  expect(await screen.findByText(/^\$5 a month/)).toBeOnTheScreen()
})

test('no payment can start without a connection', async () => {
  await renderApp({ user: createFreeUser(), snapshots: [createFreeSnapshot()] })

  await pressButton('New farm')

  expect(screen.getByRole('alert')).toHaveTextContent(/^Subscribing needs a connection/)
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull()
})
