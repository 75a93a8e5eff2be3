import { screen } from '@testing-library/react-native'

import { createSetMoistureChange, createSetStockChange } from '@/domain/adjustments'
import { usePreferencesStore } from '@/store/usePreferencesStore'
import {
  createBin,
  createBins,
  createLoad,
  createLoadChange,
  createSnapshot,
} from '@/testing/factories'
import { openFailedList } from '@/testing/failedList'
import { createTransferChange } from '@/testing/ledgerChanges'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

const KNOWN_BIN = createBin({ currentBu: 1000 })
const SET_AMOUNT = createSetStockChange('entry-1', KNOWN_BIN, { ...KNOWN_BIN, currentBu: 950 })

function openStaleAmount(change = SET_AMOUNT) {
  const recentEntries = [createLoad({ bushels: 500, resultingBu: 1500 })]
  const snapshot = createSnapshot({ bins: [createBin({ currentBu: 1500 })], recentEntries })
  return openFailedList(change, 'stockChanged', { snapshots: [snapshot] })
}

test('an edited load keeps its id and its time', async () => {
  const original = { id: 'load-1', occurredAt: '2026-09-01T12:00:00.000Z' }
  await openFailedList(createLoadChange(original), 'overCapacity')

  await pressButton('Edit')
  await fillField('Bushels', '500')
  await pressButton('Save load')

  expect(getQueuedMutations()).toMatchObject([{ body: { ...original, bushels: 500 } }])
})

test('an edited load does not become the last load', async () => {
  await openFailedList(createLoadChange({ occurredAt: '2026-09-01T12:00:00Z' }), 'overCapacity')

  await pressButton('Edit')
  await pressButton('Save load')

  expect(usePreferencesStore.getState().lastSavedLoadId).toBeUndefined()
})

test('an edited move keeps its grain', async () => {
  const snapshots = [createSnapshot({ bins: createBins({ currentBu: 1000 }, {}) })]
  await openFailedList(createTransferChange({ grainType: 'corn' }), 'grainMismatch', { snapshots })

  await pressButton('Edit')

  expect(screen.getByRole('button', { name: 'Save move' })).toBeDisabled()
})

test('an amount reopens with its figure while the bin is unchanged', async () => {
  await openFailedList(SET_AMOUNT, 'roleForbidden', {
    snapshots: [createSnapshot({ bins: [KNOWN_BIN] })],
  })

  await pressButton('Edit')

  expect(screen.getByLabelText('Amount in the bin')).toHaveDisplayValue('950')
})

test('an amount that missed a load shows that load', async () => {
  await openStaleAmount()

  await pressButton('Edit')

  expect(screen.getByText('+500.0 bu')).toBeOnTheScreen()
})

test('an amount that missed a load must be entered again', async () => {
  await openStaleAmount()

  await pressButton('Edit')

  expect(screen.getByLabelText('Amount in the bin')).toHaveDisplayValue('')
})

test('an amount that missed a load keeps its chosen grain', async () => {
  await openStaleAmount(
    createSetStockChange('entry-1', KNOWN_BIN, { ...KNOWN_BIN, grainType: 'corn' }),
  )

  await pressButton('Edit')

  expect(screen.getByRole('button', { name: 'Grain: Corn' })).toBeOnTheScreen()
})

test('a moisture that missed a load reopens with its reading', async () => {
  await openStaleAmount(createSetMoistureChange('entry-1', KNOWN_BIN, 13.2))

  await pressButton('Edit')

  expect(screen.getByLabelText('Moisture')).toHaveDisplayValue('13.2')
})
