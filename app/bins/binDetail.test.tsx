import { screen } from '@testing-library/react-native'

import { createLoad, createPermissions } from '@/testing/factories'
import { openBinAction, openBinDetail } from '@/testing/farmScreens'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

test('a bin shows its room left', async () => {
  await openBinDetail([{ currentBu: 3100 }])

  expect(screen.getByText('6,900 bu')).toBeOnTheScreen()
})

test('a viewer sees no edit control', async () => {
  await openBinDetail([{}], { permissions: createPermissions({ role: 'viewer' }) })

  expect(screen.getByRole('heading', { name: 'Bin 1' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Edit|Load in|Load out|More|Set/ })).toBeNull()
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

test('a test weight names its grain', async () => {
  await openBinAction('Notes and test weight', [{ currentBu: 1000 }])

  await fillField('Test weight', '62')
  await pressButton('Save')

  expect(getQueuedMutations()[0].body).toEqual({
    testWeightLbPerBu: 62,
    expectedGrainType: 'wheat',
  })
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
