import { screen } from '@testing-library/react-native'

import { createBins, createPermissions } from '@/testing/factories'
import { openBinAction } from '@/testing/farmScreens'
import { fillField, pressButton, receiveSnapshot } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

const SET_AMOUNT = 'Set amount, grain or moisture'

test('an amount is set without a subscription', async () => {
  const permissions = createPermissions({ hasPaidFeatures: false, paidFeaturesExpireAt: null })
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000 }], { permissions })

  await fillField('Amount in the bin', '950')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([
    { body: { kind: 'setStock', expectedCurrentBu: 1000, currentBu: 950 } },
  ])
})

test('a new amount keeps an untouched moisture', async () => {
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000, moisturePct: 14.0323 }])

  await fillField('Amount in the bin', '950')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([{ body: { keepsMoisture: true } }])
})

test('a new moisture alone does not set the amount', async () => {
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000 }])

  await fillField('Moisture', '13.2')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([{ body: { kind: 'setMoisture', moisturePct: 13.2 } }])
})

test('a repeated moisture reading does not set the amount', async () => {
  await openBinAction(SET_AMOUNT, [{ currentBu: 1000 }])

  await fillField('Moisture', '14.0')
  await pressButton('Save amount')

  expect(getQueuedMutations()).toMatchObject([{ body: { kind: 'setMoisture' } }])
})

describe('when another member changes the bin', () => {
  async function fillFieldBeforeChange(label, text) {
    await openBinAction(SET_AMOUNT, [{ currentBu: 5000 }])
    await fillField(label, text)
    await receiveSnapshot({
      bins: createBins({ currentBu: 6000, grainType: 'corn', moisturePct: 18 }),
    })
  }

  test('a typed moisture applies to the new stock', async () => {
    await fillFieldBeforeChange('Moisture', '15')

    await pressButton('Save amount')

    expect(getQueuedMutations()[0].body).toMatchObject({
      kind: 'setMoisture',
      moisturePct: 15,
      expectedCurrentBu: 6000,
      expectedGrainType: 'corn',
    })
  })

  test('a typed amount keeps the new grain and moisture', async () => {
    await fillFieldBeforeChange('Amount in the bin', '5500')

    await pressButton('Save amount')

    expect(getQueuedMutations()[0].body).toMatchObject({
      currentBu: 5500,
      grainType: 'corn',
      keepsMoisture: true,
    })
  })

  test('a typed amount outlasts a second change', async () => {
    await fillFieldBeforeChange('Amount in the bin', '5500')

    await receiveSnapshot({ bins: createBins({ currentBu: 7000 }) })

    expect(screen.getByLabelText('Amount in the bin')).toHaveDisplayValue('5500')
  })

  test('an unedited amount follows a second change', async () => {
    await fillFieldBeforeChange('Moisture', '15')

    await receiveSnapshot({ bins: createBins({ currentBu: 7000 }) })

    expect(screen.getByLabelText('Amount in the bin')).toHaveDisplayValue('7000')
  })

  test('leaving still asks first', async () => {
    await fillFieldBeforeChange('Moisture', '15')

    await pressButton('Back')

    expect(screen.getByRole('heading', { name: 'Discard what you entered?' })).toBeOnTheScreen()
  })
})
