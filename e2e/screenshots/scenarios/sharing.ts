import {
  addBin,
  addMember,
  createAccount,
  createEmail,
  createFarm,
  inviteMember,
} from '../../support/api'
import { getByRole, launchApp, openApp, openFarm } from '../../support/app'
import { openDemoFarmAs } from '../../support/demoFarm'
import { test } from '../tour'

test('an owner with a crew', async ({ page, context, tour }) => {
  const farm = await createFarm()
  await addMember(farm, 'editor')
  await inviteMember(farm, createEmail(), 'viewer')
  await openFarm(page, farm)
  await tour.tapButtons('Members')
  await tour.captureScreen('01-members', 'Invite someone')
  await tour.tapButtons('Invite someone')
  await tour.captureScreen('02-invite', 'Send invitation')
  await tour.tapButtons('Back')
  await context.setOffline(true)
  await tour.captureScreen('03-members-offline', 'needs a connection')
  await context.setOffline(false)
  await tour.tapButtons('Back')
  await getByRole(page, 'tab', 'Account').tap()
  await tour.captureScreen('04-account', 'Profile and subscription')
  await tour.tapButtons('Edit name')
  await tour.captureScreen('05-edit-name', 'Save name')
  await tour.tapButtons('Back', /^Delete account/)
  await tour.captureScreen('06-delete-account', 'Delete my account')
})

test('an invited editor who is later removed', async ({ page, tour }) => {
  const farm = await createFarm({ name: 'Coulee Acres' })
  const guest = await createAccount({ displayName: 'Dana' })
  const invitation = await inviteMember(farm, guest.email, 'editor')
  const otherInvitation = await inviteMember(farm, createEmail(), 'editor')
  await openApp(page, guest)
  await tour.captureScreen('07-invitation-card', 'Decline')
  await launchApp(page, `/invitations/${otherInvitation.id}`)
  await tour.captureScreen('08-wrong-account', 'for another email')
  await launchApp(page, `/invitations/${invitation.id}`)
  await tour.captureScreen('09-invitation', /^Invitation$/)
  await tour.tapButtons(/^Accept/, 'Members')
  await farm.owner.api.delete(`/farms/${farm.id}/members/${guest.user.id}`)
  await tour.captureScreen('10-removed', 'This farm is gone')
})

test('a viewer', async ({ page, tour }) => {
  await openDemoFarmAs(page, 'viewer')
  await tour.captureScreen('11-viewer-home', 'Synced just now')
  await tour.tapButtons('Layout')
  await tour.captureScreen('12-viewer-layout', 'Quonset')
  await tour.openBin(/^Quonset/)
  await tour.captureScreen('13-viewer-bin', 'Room left')
})

test('managing a member', async ({ page, tour }) => {
  const farm = await createFarm()
  const editor = await addMember(farm, 'editor')
  await openFarm(page, farm)
  await tour.tapButtons('Members')
  await tour.captureScreen('14-no-invitations', 'No one is waiting')
  await tour.tapButtons(/^Manage Dana/)
  await tour.captureScreen('15-member-menu', 'Remove from farm')
  await tour.tapButtons('Remove from farm')
  await tour.captureConfirmation('16-remove-member')
  await tour.tapButtons('Cancel', 'Invite someone')
  await tour.fillFields({ 'Their email address': editor.email })
  await tour.tapButtons('Send invitation')
  await tour.captureScreen('17-already-a-member', 'Already a member')
})

test('an editor who becomes a viewer', async ({ page, tour }) => {
  const farm = await createFarm()
  await addBin(farm)
  const editor = await addMember(farm, 'editor')
  await openFarm(page, farm, editor)
  await tour.tapButtons('Members')
  await tour.captureScreen('18-editor-members', 'Leave farm')
  await tour.tapButtons('Back', 'New load')
  await farm.owner.api.patch(`/farms/${farm.id}/members/${editor.user.id}`, { role: 'viewer' })
  await tour.captureScreen('19-view-only', 'You can only view this farm')
})

test('invitations that are closed', async ({ page, tour }) => {
  const farm = await createFarm({ name: 'Coulee Acres' })
  const guest = await createAccount({ displayName: 'Dana' })
  const revokedInvitation = await inviteMember(farm, guest.email, 'viewer')
  await farm.owner.api.delete(`/invitations/${revokedInvitation.id}`)
  const acceptedInvitation = await inviteMember(farm, guest.email, 'editor')
  await guest.api.post(`/invitations/${acceptedInvitation.id}/accept`)
  await openApp(page, guest)
  await launchApp(page, `/invitations/${revokedInvitation.id}`)
  await tour.captureScreen('20-withdrawn', 'was withdrawn')
  await launchApp(page, `/invitations/${acceptedInvitation.id}`)
  await tour.captureScreen('21-accepted', 'Open farm')
})
