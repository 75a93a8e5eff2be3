import { AppState, Platform } from 'react-native'

import { StoreBilling } from '@/modules/store-billing'

import { createStoreBilling } from './createStoreBilling'

jest.mock('@/modules/store-billing', () => ({
  StoreBilling: {
    getProduct: jest.fn(),
    getPurchases: jest.fn(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  },
}))

const PRODUCT_ID = 'binstead.yearly'
const PURCHASE = { platform: 'android', receipt: 'receipt-1', transactionId: '1' }
const TRANSIENT_ERROR = Object.assign(new Error('disconnected'), { code: 'ERR_STORE_TRANSIENT' })

function createNativePurchase(fields = {}) {
  const { receipt, transactionId } = PURCHASE
  return { productIds: [PRODUCT_ID], receipt, transactionId, state: 'purchased', ...fields }
}

function createBilling(platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform)
  return createStoreBilling(PRODUCT_ID)
}

beforeEach(() => {
  for (const method of Object.values(StoreBilling)) method.mockReset()
})

describe('getProduct', () => {
  test.each([
    ['P1M', 'month'],
    ['P1Y', 'year'],
  ])('reads the period %s as a %s', async (billingPeriod, period) => {
    StoreBilling.getProduct.mockResolvedValue({ displayPrice: '$99.99', billingPeriod })

    expect(await createBilling().getProduct()).toEqual({ displayPrice: '$99.99', period })
  })

  test('rejects any other period', async () => {
    StoreBilling.getProduct.mockResolvedValue({ displayPrice: '$29.99', billingPeriod: 'P3M' })

    await expect(createBilling().getProduct()).rejects.toThrow('got P3M')
  })
})

describe('getStatus', () => {
  test.each([
    ['a duplicate', createNativePurchase()],
    ['a pending purchase', createNativePurchase({ transactionId: '2', state: 'pending' })],
    ['another product', createNativePurchase({ transactionId: '2', productIds: ['other'] })],
  ])('omits %s', async (_name, omittedPurchase) => {
    StoreBilling.getPurchases.mockResolvedValue([createNativePurchase(), omittedPurchase])

    expect(await createBilling().getStatus()).toEqual([PURCHASE])
  })

  test.each([
    ['transient', 3, TRANSIENT_ERROR],
    ['permanent', 1, new Error('billing is unavailable')],
  ])('rejects with a %s error on attempt %i', async (_name, attemptCount, error) => {
    StoreBilling.getPurchases.mockRejectedValue(error)

    await expect(createBilling().getStatus()).rejects.toBe(error)
    expect(StoreBilling.getPurchases).toHaveBeenCalledTimes(attemptCount)
  })
})

describe('purchase', () => {
  test('passes the billing account id to the store', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue({ status: 'cancelled', purchases: [] })

    await createBilling().purchase('account-1')

    expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID, 'account-1')
  })

  test.each([
    ['completed', 'unacknowledged', { status: 'purchased', purchase: PURCHASE }],
    ['completed', 'pending', { status: 'pending' }],
    ['pending', null, { status: 'pending' }],
    ['cancelled', null, { status: 'cancelled' }],
  ])('maps status %s with purchase state %s', async (status, state, expected) => {
    const purchases = state ? [createNativePurchase({ state })] : []
    StoreBilling.purchaseProduct.mockResolvedValue({ status, purchases })

    expect(await createBilling().purchase('account-1')).toEqual(expected)
  })

  test('returns the purchase that the store account already owns', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned', purchases: [] })
    StoreBilling.getPurchases.mockResolvedValue([createNativePurchase()])

    expect(await createBilling().purchase('account-1')).toMatchObject({ purchase: PURCHASE })
  })

  test('rejects when the store completes without a purchase', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue({ status: 'completed', purchases: [] })

    await expect(createBilling().purchase('account-1')).rejects.toThrow('no purchase')
  })
})

describe.each([
  ['ios', 1],
  ['android', 0],
])('on %s', (platform, callCount) => {
  test(`restore returns the purchases after ${callCount} sync calls`, async () => {
    StoreBilling.getPurchases.mockResolvedValue([createNativePurchase()])

    expect(await createBilling(platform).restore()).toEqual([{ ...PURCHASE, platform }])
    expect(StoreBilling.syncPurchases).toHaveBeenCalledTimes(callCount)
  })

  test(`finishTransaction makes ${callCount} native calls`, async () => {
    await createBilling(platform).finishTransaction({ ...PURCHASE, platform })

    expect(StoreBilling.finishTransaction).toHaveBeenCalledTimes(callCount)
  })
})

describe('addPurchaseListener', () => {
  function startListening() {
    const subscription = { remove: jest.fn() }
    const addAppStateListener = jest.spyOn(AppState, 'addEventListener')
    addAppStateListener.mockReturnValue(subscription)
    StoreBilling.addListener.mockReturnValue(subscription)
    const listener = jest.fn()
    const removeListener = createBilling().addPurchaseListener(listener)

    async function enterForeground() {
      addAppStateListener.mock.lastCall[1]('active')
      await new Promise(setImmediate)
    }

    return { listener, removeListener, enterForeground, subscription }
  }

  test('reports a purchase from a store event', () => {
    const { listener } = startListening()

    StoreBilling.addListener.mock.lastCall[1]({ purchases: [createNativePurchase()] })

    expect(listener.mock.calls).toEqual([[PURCHASE]])
  })

  test('reports only unacknowledged purchases on entering the foreground', async () => {
    const { listener, enterForeground } = startListening()
    StoreBilling.getPurchases.mockResolvedValue([
      createNativePurchase({ state: 'unacknowledged' }),
      createNativePurchase({ transactionId: '2' }),
    ])

    await enterForeground()

    expect(listener.mock.calls).toEqual([[PURCHASE]])
  })

  test('reports nothing from a query that finishes after the removal', async () => {
    const { listener, removeListener, enterForeground } = startListening()
    StoreBilling.getPurchases.mockResolvedValue([createNativePurchase({ state: 'unacknowledged' })])

    const foregroundQuery = enterForeground()
    removeListener()
    await foregroundQuery

    expect(listener).not.toHaveBeenCalled()
  })

  test('removes the store and app state subscriptions', () => {
    const { removeListener, subscription } = startListening()

    removeListener()

    expect(subscription.remove).toHaveBeenCalledTimes(2)
  })
})
