import {
  addMember,
  createAccount,
  createEmail,
  createFarm,
  expireSubscription,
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

test('a lapsed owner', async ({ page, context, tour }) => {
  const { owner } = await createFarm()
  const extraFarm = await createFarm({ owner, name: 'River Quarter' })
  await expireSubscription(owner)
  await openFarm(page, extraFarm)
  await tour.captureScreen('11-lapsed', 'This farm is read-only')
  await context.setOffline(true)
  await tour.tapButtons('Subscribe')
  await tour.captureScreen('12-paywall-offline', 'needs a connection')
})

test('a viewer', async ({ page, tour }) => {
  await openDemoFarmAs(page, 'viewer')
  await tour.captureScreen('13-viewer-home', 'Synced just now')
  await tour.tapButtons('Layout')
  await tour.captureScreen('14-viewer-layout', 'Quonset')
  await tour.tapButtons(/^Quonset/)
  await tour.captureScreen('15-viewer-bin', 'Room left')
})
