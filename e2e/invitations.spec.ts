import { expect, test } from '@playwright/test'

import {
  createAccount,
  createEmail,
  createFarm,
  createFarmWithBin,
  fetchSnapshot,
  inviteMember,
  readMailbox,
} from './support/api'
import {
  getButton,
  getByRole,
  getField,
  getText,
  launchApp,
  openApp,
  openFarm,
  signInWithCode,
} from './support/app'
import { showLayout } from './support/layout'
import { openMembers } from './support/members'
import { dragFinger, getCenter, offsetPoint } from './support/touch'

const EDIT_BUTTON_NAMES =
  /^((Add|Edit) .+|Select|Undo|Yard settings|Load (in|out)|More bin actions)$/

/** Follows the email's link to the server's page, and that page's link into the preview. */
async function openEmailedLink(page, email) {
  const [message] = await readMailbox(email)
  await page.goto(message.body.match(/http\S+\/join\/[\w-]+/)[0])
  const appUrl = await getByRole(page, 'link', 'Open in Binstead').getAttribute('href')
  await launchApp(page, appUrl.replace('binstead://', '/'))
}

async function inviteViewer(page, farm, email) {
  await openMembers(page, farm)
  await getButton(page, 'Invite someone').tap()
  await getField(page, 'Their email address').fill(email)
  await getByRole(page, 'radio', 'Viewer').tap()
  await getButton(page, 'Send invitation').tap()
  await expect(getButton(page, `Revoke the invitation to ${email}`)).toBeVisible()
}

test(
  'an invited viewer has a Viewer badge and cannot edit the layout',
  { tag: '@acceptance' },
  async ({ page }) => {
    const farm = await createFarmWithBin({ currentBu: 1200 })
    const { layoutElements } = await fetchSnapshot(farm)
    const viewer = await createAccount({ displayName: 'Dana' })
    await inviteViewer(page, farm, viewer.email)
    const requestMethods = []
    page.on('request', (request) => requestMethods.push(request.method()))

    await openApp(page, viewer)
    await getButton(page, 'Accept').tap()
    await getButton(page, /^North Place Viewer/).tap()
    await showLayout(page)
    const bin = getButton(page, /^Bin 1,/)
    const center = await getCenter(bin)
    await dragFinger(page, center, offsetPoint(center, 0, -40))
    await bin.tap()

    await expect(getByRole(page, 'heading', 'Bin 1')).toBeVisible()
    await expect(getText(page, 'View only')).toBeVisible()
    await expect(getButton(page, EDIT_BUTTON_NAMES)).toHaveCount(0)
    expect(requestMethods).not.toContain('PUT')
    expect(await fetchSnapshot(farm)).toMatchObject({ layoutElements })
  },
)

test('an emailed link opens its invitation after sign-in and the name step', async ({ page }) => {
  const email = createEmail()
  await inviteMember(await createFarm(), email, 'editor')

  await openEmailedLink(page, email)
  await signInWithCode(page, email)
  await getField(page, 'Your name').fill('Dana')
  await getButton(page, 'Continue').tap()
  await expect(getText(page, 'Sam invited you to North Place')).toBeVisible()
  await getButton(page, 'Accept').tap()

  await expect(getByRole(page, 'heading', 'North Place')).toBeVisible()
})

test("another account's link opens again after switching account", async ({ page }) => {
  const farm = await createFarm()
  const { email } = await createAccount({ displayName: 'Dana' })
  await inviteMember(farm, email, 'editor')
  await openFarm(page, farm)

  await openEmailedLink(page, email)
  await getButton(page, 'Sign out and switch').tap()
  await getButton(page, 'Sign out now').tap()
  await signInWithCode(page, email)

  await expect(getText(page, 'Sam invited you to North Place')).toBeVisible()
})

test('the link of a revoked invitation says that it was withdrawn', async ({ page }) => {
  const farm = await createFarm()
  const invitee = await createAccount({ displayName: 'Dana' })
  const invitation = await inviteMember(farm, invitee.email, 'editor')
  await openMembers(page, farm)

  await getButton(page, /^Revoke the invitation/).tap()
  await getButton(page, 'Revoke invitation').tap()
  await expect(getText(page, /^No one is waiting to join/)).toBeVisible()
  await openApp(page, invitee)
  await launchApp(page, `/invitations/${invitation.id}`)

  await expect(getText(page, 'This invitation was withdrawn')).toBeVisible()
})
