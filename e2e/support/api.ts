import axios from 'axios'
import { randomUUID } from 'node:crypto'

import { API_URL } from './settings'

// Factories that arrange a test's data through the real API.

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`
}

export async function readMailbox(email) {
  const response = await axios.get(`${API_URL}/dev/mailbox`, { params: { email } })
  return response.data
}

export async function readSignInCode(email) {
  const [message] = await readMailbox(email)
  return message.body.match(/\b\d{6}\b/)[0]
}

/** Returns the account's `email`, `token`, `user` and an `api` client that is signed in. */
export async function signInAccount(email) {
  await axios.post(`${API_URL}/auth/request`, { email })
  const code = await readSignInCode(email)
  const { data: session } = await axios.post(`${API_URL}/auth/verify`, { email, code })
  const headers = { Authorization: `Bearer ${session.token}` }
  return { ...session, email, api: axios.create({ baseURL: API_URL, headers }) }
}

export async function createAccount({ displayName = 'Sam', isSubscribed = false } = {}) {
  const account = await signInAccount(createEmail())
  await account.api.patch('/me', { displayName })
  if (isSubscribed) {
    const receipt = `dev:${randomUUID()}`
    await account.api.post('/subscription/verify', { platform: 'ios', receipt })
  }
  return account
}

export async function expireSubscription({ email }) {
  await axios.post(`${API_URL}/dev/subscriptions/expire`, { email })
}

/** A farm with one empty yard, owned by a new subscriber unless `owner` is given. */
export async function createFarm({ owner = null, name = 'North Place' } = {}) {
  const account = owner ?? (await createAccount({ isSubscribed: true }))
  const farm = { id: randomUUID(), yardId: randomUUID(), name, owner: account, binCount: 0 }
  await account.api.post('/farms', { id: farm.id, name })
  await account.api.post(`/farms/${farm.id}/yards`, { id: farm.yardId, name: 'Home yard' })
  return farm
}

/** Adds "Bin 1", "Bin 2" and so on, in rows of five. */
export async function addBin(
  farm,
  { capacityBu = 10_000, currentBu = 0, layoutElementId = randomUUID(), ...load } = {},
) {
  const index = farm.binCount++
  const bin = { id: randomUUID(), layoutElementId, name: `Bin ${index + 1}` }
  await farm.owner.api.put(`/layout-elements/${bin.layoutElementId}`, {
    yardId: farm.yardId,
    kind: 'roundBin',
    x: 10 + 11 * (index % 5),
    y: 10 + 11 * Math.floor(index / 5),
    rotation: 0,
    width: 9,
    height: 9,
  })
  await farm.owner.api.post(`/yards/${farm.yardId}/bins`, {
    ...bin,
    shape: 'roundFlat',
    unit: 'ft',
    diameter: 30,
    eaveHeight: 18,
    ratedCapacityBu: capacityBu,
  })
  if (currentBu > 0) await logLoad(farm.owner, bin, { bushels: currentBu, ...load })
  return bin
}

/** A subscriber's farm whose only bin is "Bin 1". `binOptions` are those of `addBin`. */
export async function createFarmWithBin(binOptions = {}) {
  const farm = await createFarm()
  await addBin(farm, binOptions)
  return farm
}

export async function logLoad(account, bin, fields) {
  const response = await account.api.post(`/bins/${bin.id}/truckloads`, {
    id: randomUUID(),
    direction: 'in',
    grainType: 'wheat',
    moisturePct: 14,
    occurredAt: new Date().toISOString(),
    ...fields,
  })
  return response.data
}

export async function inviteMember(farm, email, role) {
  const response = await farm.owner.api.post('/invitations', { farmId: farm.id, email, role })
  return response.data
}

export async function addMember(farm, role, displayName = 'Dana') {
  const member = await createAccount({ displayName })
  const invitation = await inviteMember(farm, member.email, role)
  await member.api.post(`/invitations/${invitation.id}/accept`)
  return member
}

export async function setStock(account, bin, fields) {
  await account.api.post(`/bins/${bin.id}/adjustments`, {
    id: randomUUID(),
    kind: 'setStock',
    grainType: 'wheat',
    occurredAt: new Date().toISOString(),
    ...fields,
  })
}

export async function fetchSnapshot(farm) {
  const response = await farm.owner.api.get(`/farms/${farm.id}/snapshot`)
  return response.data
}

export async function fetchFirstBin(farm) {
  return (await fetchSnapshot(farm)).bins[0]
}
