import { screen } from '@testing-library/react-native'

import { createLoad, createPermissions } from '@/testing/factories'
import { openBinAction, openBinDetail } from '@/testing/farmScreens'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

const SET_AMOUNT = 'Set amount, grain or moisture'

test('a bin shows its room left', async () => {
  await openBinDetail([{ currentBu: 3100 }])

  expect(screen.getByText('6,900 bu')).toBeOnTheScreen()
})

test('a viewer sees no edit control', async () => {
  await openBinDetail([{}], { permissions: createPermissions({ role: 'viewer' }) })

  expect(screen.getByRole('heading', { name: 'Bin 1' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Edit|Load in|Load out|More|Set/ })).toBeNull()
})

test('an amount is set without a subscription', async () => {
  const permissions = createPermissions({ hasPaidFeatures: false, paidFeaturesExpireAt: null })
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000 }], { permissions })

  await fillField('Amount in the bin', '950')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([
    { body: { kind: 'setStock', expectedCurrentBu: 1000, currentBu: 950 } },
  ])
})

test('a new amount keeps every decimal of an untouched moisture', async () => {
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000, moisturePct: 14.0323 }])

  await fillField('Amount in the bin', '950')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([{ body: { moisturePct: 14.0323 } }])
})

test('a new moisture alone does not set the amount', async () => {
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000 }])

  await fillField('Moisture', '13.2')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([{ body: { kind: 'setMoisture', moisturePct: 13.2 } }])
})

test('marking a bin empty shows in its history', async () => {
  await openBinAction('Mark empty', [{ currentBu: 12 }])

  await pressButton('Mark it empty')

  expect(screen.getByText('Marked empty')).toBeOnTheScreen()
})

test('a deleted bin leaves the list', async () => {
  await openBinAction('Delete')

  await pressButton('Delete bin')

  expect(screen.getByRole('heading', { name: 'No bins yet' })).toBeOnTheScreen()
})

test('a note is saved without the test weight', async () => {
  await openBinAction('Notes and test weight', [{ currentBu: 1000 }])

  await fillField('Notes', 'Fan on')
  await pressButton('Save')

  expect(getQueuedMutations()[0].body).toEqual({ notes: 'Fan on' })
})

test('a measurement is compared with the book', async () => {
  await openBinAction('Measure the bin', [{ currentBu: 9900 }])

  await fillField('Eave down to the grain', '3')

  expect(screen.getByText('243.5 bu less than the 9,900 bu on the book')).toBeOnTheScreen()
})

test('a measurement is saved as the amount', async () => {
  await openBinAction('Measure the bin', [{ currentBu: 9900 }])

  await fillField('Eave down to the grain', '3')
  await pressButton("Save as the bin's amount")

  expect(getQueuedMutations()).toMatchObject([{ body: { kind: 'setStock', currentBu: 9656.5 } }])
})

test('the history shows the balance after each load', async () => {
  await openBinDetail([{ currentBu: 3100 }], { recentEntries: [createLoad({ resultingBu: 3100 })] })

  await pressButton('History')

  expect(screen.getByText('3,100 in bin')).toBeOnTheScreen()
})
