import { screen } from '@testing-library/react-native'

import { createPermissions, createSnapshot, createUser } from '@/testing/factories'
import { pressButton, renderApp, renderFarm } from '@/testing/renderApp'
import { createFreeSnapshot, createFreeUser, LAPSED_STATUS } from '@/testing/sharing'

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

test.each([
  ['owner', 1],
  ['editor', 0],
])('a read-only farm shows its %s %i Subscribe buttons', async (role, expectedCount) => {
  await renderFarm(createFreeSnapshot({ role, isReadOnly: true }), { user: createFreeUser() })

  expect(screen.getByText('This farm is read-only')).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: 'Subscribe' })).toHaveLength(expectedCount)
})
