import { screen } from '@testing-library/react-native'

import { createMember, createPermissions, createSnapshot, createUser } from '@/testing/factories'
import { createInvitation, INVITATION_ID } from '@/testing/invitations'
import { createErrorReply, createReply, mockApi, mockSync } from '@/testing/mockApi'
import { createUnsentQueue } from '@/testing/queues'
import { fillField, pressButton, pressControl, renderFarm } from '@/testing/renderApp'
import { getQueuedMutations } from '@/testing/session'

/** The farm has the current user, with `role`, and Dana. One of the two is its owner. */
async function openMembers({ role = 'owner', isReadOnly = false, isOnline = true, queue } = {}) {
  const otherMember = createMember({
    userId: 'user-2',
    displayName: 'Dana',
    email: 'dana@example.com',
    role: role === 'owner' ? 'editor' : 'owner',
  })
  const snapshot = createSnapshot({
    permissions: createPermissions({ role, isReadOnly }),
    members: [createMember({ role }), otherMember],
  })
  if (isOnline) mockSync(createUser(), snapshot)
  mockApi.onGet('/farms/farm-1/invitations').reply(() => createReply([createInvitation()]))
  await renderFarm(snapshot, { queue })
  await pressButton('Members')
}

test('the list is readable offline', async () => {
  await openMembers({ isOnline: false })

  expect(screen.getByText('dana@example.com')).toBeOnTheScreen()
})

test('inviting needs a connection', async () => {
  await openMembers({ isOnline: false })

  expect(screen.getByText('Changing members needs a connection')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled()
})

test('an editor cannot invite or manage members', async () => {
  await openMembers({ role: 'editor' })

  expect(screen.getByText('dana@example.com')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Invite|Manage|Revoke)/ })).toBeNull()
})

test('an invitation has the normalized email and the selected role', async () => {
  mockApi.onPost('/invitations').reply(201)
  await openMembers()

  await pressButton('Invite someone')
  await fillField('Their email address', ' Kim@Example.com ')
  await pressControl('radio', 'Viewer')
  await pressButton('Send invitation')

  const body = JSON.parse(mockApi.history.post[0].data)
  expect(body).toEqual({ farmId: 'farm-1', email: 'kim@example.com', role: 'viewer' })
})

test('a refused invitation keeps the email and names the cause', async () => {
  mockApi.onPost('/invitations').reply(() => createErrorReply(409, 'selfInvitation'))
  await openMembers()

  await pressButton('Invite someone')
  await fillField('Their email address', 'sam@example.com')
  await pressButton('Send invitation')

  const [fieldError] = screen.getAllByRole('alert')
  expect(fieldError).toHaveTextContent("You can't invite yourself")
  expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen()
})

test('the owner revokes a pending invitation', async () => {
  mockApi.onDelete().reply(204)
  await openMembers()

  await pressButton('Revoke the invitation to lee@example.com')
  await pressButton('Revoke invitation')

  expect(mockApi.history.delete).toMatchObject([{ url: `/invitations/${INVITATION_ID}` }])
})

test('cancelling a removal sends no request', async () => {
  await openMembers()

  await pressButton(/^Manage Dana/)
  await pressButton('Remove from farm')
  await pressButton('Cancel')

  expect(mockApi.history.delete).toEqual([])
})

test('on a read-only farm, a member can only be removed', async () => {
  await openMembers({ isReadOnly: true })

  await pressButton(/^Manage Dana/)

  expect(screen.getByRole('button', { name: 'Remove from farm' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Viewer/ })).toBeNull()
})

test('leaving warns about unsent work', async () => {
  await openMembers({ role: 'editor', queue: createUnsentQueue() })

  await pressButton('Leave farm')

  expect(screen.getByText(/^You have 1 unsent change for this farm/)).toBeOnTheScreen()
})

test("leaving discards only that farm's unsent work", async () => {
  mockApi.onDelete('/farms/farm-1/members/user-1').reply(204)
  const queue = [...createUnsentQueue(), ...createUnsentQueue('farm-2')]
  await openMembers({ role: 'editor', queue })

  await pressButton('Leave farm')
  await pressButton('Leave')

  expect(getQueuedMutations().map(({ farmId }) => farmId)).toEqual(['farm-2'])
})

test('a failed attempt to leave keeps the unsent work', async () => {
  await openMembers({ role: 'editor', isOnline: false, queue: createUnsentQueue() })

  await pressButton('Leave farm')
  await pressButton('Leave')

  expect(getQueuedMutations()).toHaveLength(1)
})
