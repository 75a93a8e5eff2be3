import { screen } from '@testing-library/react-native'

import { createBin, createElement, createSnapshot, YARD_ID } from '@/testing/factories'
import { fillField, pressButton } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'
import { performElementAction, renderLayout } from '@/testing/yardLayout'

async function openYardSettings(snapshot) {
  await renderLayout(snapshot)
  await pressButton('Yard settings')
}

async function openRoadForm() {
  const road = createElement({ kind: 'road', width: 20, height: 4 })
  await renderLayout(createSnapshot({ bins: [], layoutElements: [road] }))
  await performElementAction('Road', 'activate')
  await pressButton('Edit')
}

describe('the yard form', () => {
  test('saves a new name and size', async () => {
    await openYardSettings()

    await fillField('Yard name', ' East yard ')
    await fillField('Width', '25')
    await pressButton('Save yard')

    expect(getQueuedMutations()).toMatchObject([{ body: { name: 'East yard', canvasWidth: 25 } }])
  })

  test('sends a new name without the size', async () => {
    await openYardSettings()

    await fillField('Yard name', 'East yard')
    await pressButton('Save yard')

    expect(getQueuedMutations()[0].body).toEqual({ name: 'East yard' })
  })

  test('refuses a size that would leave an element outside', async () => {
    await openYardSettings()

    await fillField('Width', '24')
    await pressButton('Save yard')

    expect(screen.getByText(/left outside. Use 25 m or more/)).toBeOnTheScreen()
    expect(getQueuedMutations()).toEqual([])
  })

  test('deletes a yard with no grain and returns to Farm home', async () => {
    await openYardSettings()

    await pressButton('Delete yard')
    await pressButton('Yes, delete')

    expect(screen.getByRole('button', { name: 'Farm settings' })).toBeOnTheScreen()
    expect(getQueuedMutations()).toMatchObject([{ type: 'deleteYard', yardId: YARD_ID }])
  })

  test('says how to empty a yard that holds grain', async () => {
    await openYardSettings(createSnapshot({ bins: [createBin({ currentBu: 100 })] }))

    await pressButton('Delete yard')

    expect(screen.getByText(/open each one and choose Mark empty/)).toBeOnTheScreen()
    expect(getQueuedMutations()).toEqual([])
  })
})

describe('the element form', () => {
  test('names and lengthens a road, and keeps it inside the yard', async () => {
    await openRoadForm()

    await fillField('Name (optional)', 'Grid road')
    await fillField('Length', '100')
    await pressButton('Save road')

    expect(getQueuedMutations()).toMatchObject([{ body: { text: 'Grid road', width: 100, x: 50 } }])
  })

  test('sends a name without the position', async () => {
    await openRoadForm()

    await fillField('Name (optional)', 'Grid road')
    await pressButton('Save road')

    expect(getQueuedMutations()[0].body).toEqual({ text: 'Grid road' })
  })

  test('refuses a road that is longer than the yard', async () => {
    await openRoadForm()

    await fillField('Length', '121')
    await pressButton('Save road')

    expect(screen.getByText('Too big for this yard, which is 120 by 120 m')).toBeOnTheScreen()
  })
})
