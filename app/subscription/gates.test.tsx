import { screen } from '@testing-library/react-native'

import { createPermissions, createSnapshot, createUser } from '@/testing/factories'
import { pressButton, renderApp, renderFarm } from '@/testing/renderApp'
import { createFreeSnapshot, createFreeUser, LAPSED_STATUS } from '@/testing/subscription'

function renderReadOnlyFarm(role) {
  return renderFarm(createFreeSnapshot({ role, isReadOnly: true }), { user: createFreeUser() })
}

test.each(['Truckloads', 'Calculator'])('%s shows the paywall on the free plan', async (name) => {
  await renderFarm(createFreeSnapshot(), { user: createFreeUser() })

  await pressButton(name)

  expect(screen.getByText('Binstead Pro')).toBeOnTheScreen()
})

test("the owner's subscription unlocks paid features for an editor", async () => {
  const snapshot = createSnapshot({ permissions: createPermissions({ role: 'editor' }) })
  await renderFarm(snapshot, { user: createFreeUser() })

  await pressButton('Calculator')

  expect(screen.getByRole('heading', { name: 'Bin space' })).toBeOnTheScreen()
})

test("the user's subscription unlocks paid features before the snapshot has it", async () => {
  await renderFarm(createFreeSnapshot(), { user: createUser() })

  await pressButton('Calculator')

  expect(screen.getByRole('heading', { name: 'Bin space' })).toBeOnTheScreen()
})

test("another user's farm does not count toward the farm limit", async () => {
  await renderApp({ user: createFreeUser(), snapshots: [createFreeSnapshot({ role: 'editor' })] })

  await pressButton('New farm')

  expect(screen.getByLabelText('Farm name')).toBeOnTheScreen()
})

test('a cached subscription ends at its expiry without a connection', async () => {
  await renderApp({ user: createUser({ ...LAPSED_STATUS, subscriptionActive: true }) })

  await pressButton('New farm')

  expect(screen.getByText('The free plan has one farm.')).toBeOnTheScreen()
})

test('a read-only farm offers its owner a subscription', async () => {
  await renderReadOnlyFarm('owner')

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen()
})

test('a read-only farm offers an editor no subscription', async () => {
  await renderReadOnlyFarm('editor')

  expect(screen.getByText('This farm is read-only')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull()
})

test("a read-only farm's paywall warns an editor that paying logs no load", async () => {
  await renderReadOnlyFarm('editor')

  await pressButton('Truckloads')

  expect(screen.getByText(/Your own plan can't log loads on it/)).toBeOnTheScreen()
})
