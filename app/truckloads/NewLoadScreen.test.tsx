import { fireEvent, screen } from '@testing-library/react-native'

import { createLoad } from '@/testing/factories'
import { openFarmHome, openLoadForm } from '@/testing/farmScreens'
import { fillField, flushUpdates, pressButton, pressControl } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

const WHEAT_BIN = { currentBu: 1000 }
const CORN_BIN = { currentBu: 1000, grainType: 'corn' }

function createScaleHistory(overrides = {}) {
  const weights = { grossLb: 88_400, tareLb: 28_400, testWeightLbPerBu: 60, bushels: 1000 }
  return { recentEntries: [createLoad({ ...weights, moisturePct: 14.1, ...overrides })] }
}

test('numbers are read as they were typed', async () => {
  await openLoadForm([WHEAT_BIN])

  await fillField('Bushels', '1,200')
  await fillField('Moisture', '14,5')
  await pressButton('Save load')

  expect(getQueuedMutations()).toMatchObject([{ body: { bushels: 1200, moisturePct: 14.5 } }])
})

test('unreadable text gets a message', async () => {
  await openLoadForm([WHEAT_BIN])

  await fillField('Bushels', '12oo')
  await pressButton('Save load')

  expect(screen.getByRole('alert')).toHaveTextContent("That doesn't read as a number")
})

test('a double tap on Save logs one load', async () => {
  await openLoadForm([WHEAT_BIN])
  await fillField('Bushels', '900')
  const saveButton = screen.getByRole('button', { name: 'Save load' })

  fireEvent.press(saveButton)
  fireEvent.press(saveButton)
  await flushUpdates()

  expect(getQueuedMutations()).toHaveLength(1)
  expect(screen.getByRole('alert')).toHaveTextContent(/^Load saved/)
})

test('the form shows what the bin will hold', async () => {
  await openLoadForm([WHEAT_BIN])

  await fillField('Bushels', '1000')
  await fillField('Moisture', '16')

  expect(screen.getByText('Bin 1 will hold 2,000 bu at 15.0%, 20% full')).toBeOnTheScreen()
})

test('a load into an empty bin needs its grain', async () => {
  await openLoadForm()

  await fillField('Bushels', '900')
  await pressButton('Save load')

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a grain')
})

test("a weighed load is divided by the bin's own test weight", async () => {
  await openLoadForm([{ ...WHEAT_BIN, testWeightLbPerBu: 62 }], createScaleHistory())

  await fillField('Gross', '84260')

  expect(screen.getByText('55,860 lb ÷ 62 lb/bu')).toBeOnTheScreen()
})

test('a tare above the gross gets a message', async () => {
  await openLoadForm([WHEAT_BIN], createScaleHistory())

  await fillField('Gross', '8426')
  await pressButton('Save load')

  expect(screen.getByRole('alert')).toHaveTextContent('Must be less than the gross')
})

test('a net weight in kilograms is converted to bushels', async () => {
  await openLoadForm([WHEAT_BIN])
  await pressControl('radio', 'Scale weight')
  await pressButton('Use kg')
  await pressButton('Use net weight')

  await fillField('Net weight', '27,400')

  expect(screen.getByText('1,006.8 bu')).toBeOnTheScreen()
})

test('a change of unit clears the remembered tare', async () => {
  await openLoadForm([WHEAT_BIN], createScaleHistory())

  await pressButton('Use kg')

  expect(screen.getByLabelText('Tare')).toHaveDisplayValue('')
})

test('a bin with another grain clears the remembered moisture', async () => {
  await openLoadForm([WHEAT_BIN, CORN_BIN], createScaleHistory())

  await pressButton(/^Bin 1/)
  await pressButton(/^Bin 2/)

  expect(screen.getByLabelText('Moisture')).toHaveDisplayValue('')
})

test('a bin with another grain keeps a typed moisture', async () => {
  await openLoadForm([WHEAT_BIN, CORN_BIN], createScaleHistory())
  await fillField('Moisture', '18')

  await pressButton(/^Bin 1/)
  await pressButton(/^Bin 2/)

  expect(screen.getByLabelText('Moisture')).toHaveDisplayValue('18')
})

test('a bin with another grain blocks a chosen grain', async () => {
  await openLoadForm([WHEAT_BIN, {}])
  await fillField('Bushels', '800')
  await pressButton('Grain: Choose')
  await pressButton('Corn')

  await pressButton(/^Which bin/)
  await pressButton(/^Bin 1/)

  expect(screen.getByRole('alert')).toHaveTextContent(/^Grain doesn't match/)
})

test("a back-dated load's bin is remembered", async () => {
  await openLoadForm([WHEAT_BIN, CORN_BIN])
  await pressButton(/^Which bin/)
  await pressButton(/^Bin 2/)
  await fillField('Bushels', '800')
  await pressButton('When: Now')
  await fillField('Date and time', '2026-09-01T08:00')

  await pressButton('Save load')

  expect(screen.getByRole('button', { name: /^Repeat/ })).toHaveTextContent(/Corn into Bin 2/)
})

test('a repeat is blocked once its bin holds another grain', async () => {
  await openFarmHome([CORN_BIN], createScaleHistory())

  await pressButton(/^Repeat last load/)

  expect(screen.getByRole('alert')).toHaveTextContent(/^Grain doesn't match/)
})

test('a repeat copies the weights but not the ticket number', async () => {
  await openFarmHome([WHEAT_BIN], createScaleHistory({ ticketNo: '20417' }))

  await pressButton(/^Repeat last load/)
  await pressButton('Save load')

  expect(getQueuedMutations()).toMatchObject([
    { body: { grossLb: 88_400, tareLb: 28_400, ticketNo: null } },
  ])
})

test('a recent field is chosen with one tap', async () => {
  await openLoadForm([WHEAT_BIN], {
    recentEntries: [createLoad({ counterparty: 'Creek field', loggedBy: 'user-2' })],
  })
  await pressButton('Add the field')

  await pressButton('Creek field')

  expect(screen.getByLabelText('From (field)')).toHaveDisplayValue('Creek field')
})

test('leaving a filled form asks first', async () => {
  await openLoadForm([WHEAT_BIN])
  await fillField('Bushels', '900')

  await pressButton('Back')

  expect(screen.getByRole('heading', { name: 'Discard what you entered?' })).toBeOnTheScreen()
})

test('a grain that is added from the form is selected', async () => {
  await openLoadForm()
  await pressButton('Grain: Choose')

  await pressButton('Add another grain…')
  await pressControl('radio', 'Flax')
  await pressButton('Save grain')

  expect(screen.getByRole('button', { name: 'Grain: Flax' })).toBeOnTheScreen()
})
