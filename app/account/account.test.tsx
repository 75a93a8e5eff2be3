import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { getUserKey, readJson } from '@/store/storage'
import { createPermissions, createUser, USER_ID } from '@/testing/factories'
import { createReply, mockApi } from '@/testing/mockApi'
import { createUnsentQueue } from '@/testing/queues'
import { fillField, pressButton, pressControl, renderApp } from '@/testing/renderApp'
import { ACTIVE_STATUS, LAPSED_STATUS } from '@/testing/subscription'

async function openAccount(options) {
  await renderApp(options)
  await pressControl('tab', 'Account')
}

test.each([
  ['Active until Jun 15, 2999', ACTIVE_STATUS],
  ['Binstead Pro ended on Jun 15, 2020', LAPSED_STATUS],
])('the subscription status reads "%s"', async (expectedText, status) => {
  await openAccount({ user: createUser(status) })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('an edited name shows on the account', async () => {
  mockApi.onPatch('/me').reply(({ data }) => createReply(createUser(JSON.parse(data))))
  await openAccount()

  await pressButton('Edit name')
  await fillField('Your name', ' Sam Friesen ')
  await pressButton('Save name')

  expect(screen.getByText('Sam Friesen')).toBeOnTheScreen()
})

test.each([
  [/^Manage subscription/, 'https://example.com/subscriptions'],
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('%s opens %s', async (name, expectedUrl) => {
  Linking.openURL.mockResolvedValue(true)
  await openAccount()

  await pressButton(name)

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl)
})

test('signing out warns about unsent work', async () => {
  await openAccount({ queue: createUnsentQueue() })

  await pressButton('Sign out')

  expect(screen.getByText('Sign out with 1 unsent change?')).toBeOnTheScreen()
})

test('signing out keeps unsent work for its user', async () => {
  const queue = createUnsentQueue()
  await openAccount({ queue })

  await pressButton('Sign out')
  await pressButton('Sign out now')

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen()
  expect(await readJson(getUserKey(USER_ID, 'queue'))).toMatchObject(queue)
})

test('the deletion confirmation names the owned farms, downloaded or not', async () => {
  const farms = [
    { name: 'North Place', permissions: createPermissions() },
    { name: 'River Quarter', permissions: createPermissions({ role: 'editor' }) },
  ]
  mockApi.onGet('/farms').reply(() => createReply(farms))
  await openAccount({ snapshots: [] })

  await pressButton('Delete account')
  await pressButton('Delete my account')

  expect(screen.getByText(/^This also deletes North Place for every member/)).toBeOnTheScreen()
})

test('a subscriber is told to cancel in the store before deleting', async () => {
  await openAccount()

  await pressButton('Delete account')

  expect(screen.getByText('Cancel your subscription in the store')).toBeOnTheScreen()
})

test('a deletion without a connection keeps the user signed in', async () => {
  await openAccount()
  await pressButton('Delete account')

  await pressButton('Delete my account')

  expect(screen.getByText('No connection')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled()
})
