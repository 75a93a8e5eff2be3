import { screen } from '@testing-library/react-native'

import { BIN_ID, createElement, createYard } from '@/testing/factories'
import { openBinDetail, openFarmHome } from '@/testing/farmScreens'
import { fillField, pressButton, pressControl } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

async function openNewBinForm(snapshotOverrides = {}) {
  await openFarmHome([{}], snapshotOverrides)
  await pressButton('All bins')
  await pressButton('Add bin')
}

async function openBinEditForm(bin = {}, snapshotOverrides = {}) {
  await openBinDetail([bin], snapshotOverrides)
  await pressButton('Edit bin setup')
}

test('a new bin is offered the next number', async () => {
  await openNewBinForm()

  expect(screen.getByLabelText('Bin name')).toHaveDisplayValue('Bin 2')
})

test('a diameter chip and an eave height give the capacity', async () => {
  await openNewBinForm()

  await pressControl('radio', '30 ft wide')
  await fillField('Eave height', '20')

  expect(screen.getByText('11,361 bu')).toBeOnTheScreen()
})

test('the largest dimension is named in the chosen unit', async () => {
  await openNewBinForm()

  await pressControl('radio', 'Metres')
  await fillField('Diameter', '61')
  await pressButton('Save bin')

  expect(screen.getByText('Must be 60.96 or less')).toBeOnTheScreen()
})

test("another shape's dimension is not saved", async () => {
  await openNewBinForm()
  await fillField('Diameter', '999')

  await pressControl('radio', 'Rectangular')
  await fillField('Length', '60')
  await fillField('Width', '40')
  await fillField('Eave height', '12')
  await pressButton('Save bin')

  expect(getQueuedMutations().at(-1).body).toMatchObject({ shape: 'rectFlat', diameter: null })
})

test('on a farm with two yards, a new bin goes to the chosen one', async () => {
  await openNewBinForm({ yards: [createYard(), createYard({ id: 'yard-2', name: 'East yard' })] })

  await pressButton('East yard')
  await fillField('Diameter', '30')
  await fillField('Eave height', '20')
  await pressButton('Save bin')

  expect(getQueuedMutations().at(-1)).toMatchObject({ type: 'createBin', yardId: 'yard-2' })
})

test('a rename sends only the name', async () => {
  await openBinEditForm()

  await fillField('Bin name', 'Big steel')
  await pressButton('Save bin')

  expect(getQueuedMutations()[0].body).toEqual({ name: 'Big steel' })
})

test('a changed dimension is sent with its shape and unit', async () => {
  await openBinEditForm()

  await fillField('Eave height', '24')
  await pressButton('Save bin')

  expect(getQueuedMutations()).toMatchObject([
    { body: { shape: 'roundFlat', unit: 'ft', eaveHeight: 24 } },
  ])
})

test('a widened bin moves clear of its neighbor', async () => {
  await openBinDetail([{}, {}])
  await pressButton('Edit bin setup')

  await fillField('Diameter', '48')
  await pressButton('Save bin')

  expect(getQueuedMutations()).toMatchObject([{ type: 'updateBin' }, { type: 'updateElement' }])
})

test('a capacity below the stock is refused', async () => {
  await openBinEditForm({ currentBu: 8000 })

  await fillField("Maker's rated capacity", '7500')

  expect(screen.getByRole('alert')).toHaveTextContent(/less than the 8,000 bu in this bin/)
})

test('a change of unit converts the saved dimensions', async () => {
  await openBinEditForm()

  await pressControl('radio', 'Metres')

  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('9.144')
})

test("a change of unit converts a saved bin's edited dimension too", async () => {
  await openBinEditForm()
  await pressControl('radio', '24 ft wide')

  await pressControl('radio', 'Metres')

  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('7.3152')
})

test("a change of unit keeps a new bin's figures", async () => {
  await openNewBinForm()
  await fillField('Diameter', '10')

  await pressControl('radio', 'Metres')

  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('10')
})

test('a taller bin stays on the road that it overlaps', async () => {
  const layoutElements = [
    createElement({ binId: BIN_ID }),
    createElement({ id: 'road', kind: 'road' }),
  ]
  await openBinEditForm({}, { layoutElements })

  await fillField('Eave height', '24')
  await pressButton('Save bin')

  expect(getQueuedMutations()).toMatchObject([{ type: 'updateBin' }])
})

test('a bin that is wider than its yard is refused', async () => {
  await openBinEditForm({}, { yards: [createYard({ canvasWidth: 40 })] })

  await fillField('Diameter', '200')
  await pressButton('Save bin')

  expect(screen.getByRole('alert')).toHaveTextContent(/^No room left in this yard/)
})

test('a name in use is pointed out', async () => {
  await openNewBinForm()

  await fillField('Bin name', 'bin 1 ')

  expect(screen.getByText('Another bin on this farm has this name.')).toBeOnTheScreen()
})
