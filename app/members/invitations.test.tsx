import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createUser } from '@/testing/factories'
import { createInvitation, INVITATION_ID } from '@/testing/invitations'
import { createErrorReply, createReply, mockApi } from '@/testing/mockApi'
import { flushUpdates, pressButton, pressControl, renderApp } from '@/testing/renderApp'
import { signInWithCode } from '@/testing/signIn'

const INVITATION_PATH = `/invitations/${INVITATION_ID}`
const INVITATION_TITLE = 'Dana invited you to Coulee Acres'

function mockInvitation(reply = createReply(createInvitation())) {
  mockApi.onGet(INVITATION_PATH).reply(() => reply)
}

async function openLink(url = `binstead://invitations/${INVITATION_ID}`) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener)
  act(() => listeners.forEach((listener) => listener({ url })))
  await flushUpdates()
}

test('the Farm list shows a pending invitation with its sender and expiry', async () => {
  mockApi.onGet('/invitations').reply(() => createReply([createInvitation()]))

  await renderApp()

  expect(await screen.findByText('Join Coulee Acres as an editor')).toBeOnTheScreen()
  expect(screen.getByText('From Dana · expires in 6 days')).toBeOnTheScreen()
})

test('a declined invitation is removed from the Farm list', async () => {
  const invitations = [createInvitation()]
  mockApi.onGet('/invitations').reply(() => createReply(invitations))
  mockApi.onPost(`${INVITATION_PATH}/decline`).reply(() => createReply(invitations.pop()))
  await renderApp()

  await pressButton('Decline')
  await pressButton('Decline invitation')

  expect(screen.queryByText(/^Join Coulee Acres/)).toBeNull()
})

test('a link opens its invitation after sign-in', async () => {
  mockInvitation()
  await renderApp({ user: null })

  await openLink()
  await signInWithCode(createUser())

  expect(await screen.findByText(INVITATION_TITLE)).toBeOnTheScreen()
})

test('a handled link does not open at the next sign-in', async () => {
  await renderApp()
  await openLink()
  await pressButton('Back')

  await pressControl('tab', 'Account')
  await pressButton('Sign out')
  await pressButton('Sign out now')
  await signInWithCode(createUser())

  expect(screen.getByRole('heading', { name: 'Your farms' })).toBeOnTheScreen()
})

test('the same link opens each time that it is tapped', async () => {
  mockInvitation()
  await renderApp()
  await openLink()
  await pressButton('Back')

  await openLink()

  expect(await screen.findByText(INVITATION_TITLE)).toBeOnTheScreen()
})

test('a link whose id is not a UUID is ignored', async () => {
  await renderApp()

  await openLink('binstead://invitations/../me')

  expect(screen.getByRole('heading', { name: 'Your farms' })).toBeOnTheScreen()
})

test.each([
  ['invitationExpired', 409, 'This invitation has expired'],
  ['invitationRevoked', 409, 'This invitation was withdrawn'],
  ['invitationAnswered', 409, 'This invitation was already answered'],
  ['invitationWrongAccount', 403, 'This invitation is for another email'],
  ['notFound', 404, 'No longer available'],
])('a link refused with %s has its own message', async (reason, status, expectedTitle) => {
  mockInvitation(createErrorReply(status, reason))
  await renderApp()

  await openLink()

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
})

test('the invitation opens again after switching account', async () => {
  mockInvitation(createErrorReply(403, 'invitationWrongAccount'))
  await renderApp()
  await openLink()

  await pressButton('Sign out and switch')
  await pressButton('Sign out now')
  mockInvitation()
  await signInWithCode(createUser({ id: 'user-2', email: 'lee@example.com' }))

  expect(await screen.findByText(INVITATION_TITLE)).toBeOnTheScreen()
})

test('the link of an accepted invitation leads to the farm', async () => {
  mockInvitation(createReply(createInvitation({ status: 'accepted' })))
  await renderApp()
  await openLink()

  await pressButton('Open farm')

  expect(screen.getByRole('button', { name: 'Farm settings' })).toBeOnTheScreen()
})
