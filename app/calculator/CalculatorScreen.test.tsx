import { screen } from '@testing-library/react-native'

import { createYard } from '@/testing/factories'
import { openFarmHome } from '@/testing/farmScreens'
import { fillField, pressButton, pressControl } from '@/testing/renderApp'

async function enterIntake(bins, text) {
  await openFarmHome(bins)
  await pressButton('Calculator')
  await fillField('What if I bring in', text)
}

test('an intake that is too large names the amount that does not fit', async () => {
  await enterIntake([{ currentBu: 9000 }], '1,500')

  expect(screen.getByText('500 bu does not fit')).toBeOnTheScreen()
})

test('an unreadable intake gets a message', async () => {
  await enterIntake([{}], '1.2.3')

  expect(screen.getByText("That doesn't read as a number")).toBeOnTheScreen()
})

test('in a mixed yard, picking the grain counts only the bins that can take it', async () => {
  await enterIntake([{ currentBu: 1000 }, { currentBu: 4000, grainType: 'corn' }, {}], '500')

  await pressButton('Pick the grain')
  await pressButton('Corn')

  expect(screen.getByText('16,000 bu free')).toBeOnTheScreen()
})

test("choosing a yard counts only that yard's bins", async () => {
  const yards = [createYard(), createYard({ id: 'yard-2', name: 'East yard' })]
  await openFarmHome([{}, { yardId: 'yard-2' }, { yardId: 'yard-2', currentBu: 4000 }], { yards })
  await pressButton('Calculator')

  await pressControl('radio', 'East yard')

  expect(screen.getByText('16,000 bu free')).toBeOnTheScreen()
})

test('a yard with no bins leads to adding one', async () => {
  await openFarmHome([])

  await pressButton('Calculator')

  expect(screen.getByRole('button', { name: 'Add bin' })).toBeOnTheScreen()
})
