import { randomUUID } from 'node:crypto'

import { NO_WEIGHTS } from '@/domain/loadAmount'

export const FARM_ID = 'farm-1'
export const YARD_ID = 'yard-1'
export const BIN_ID = 'bin-1'
export const USER_ID = 'user-1'

const PAST_TIME = '2026-09-01T12:00:00Z'
const FUTURE_TIME = '2999-01-01T00:00:00Z'

export function createUser(overrides = {}) {
  return {
    id: USER_ID,
    email: 'sam@example.com',
    displayName: 'Sam',
    createdAt: PAST_TIME,
    billingAccountId: 'billing-1',
    subscriptionActive: true,
    subscriptionExpiresAt: FUTURE_TIME,
    ...overrides,
  }
}

export function createPermissions(overrides = {}) {
  return {
    role: 'owner',
    isReadOnly: false,
    hasPaidFeatures: true,
    paidFeaturesExpireAt: FUTURE_TIME,
    ...overrides,
  }
}

export function createMember(overrides = {}) {
  const { id, email, displayName } = createUser()
  return { userId: id, email, displayName, role: 'owner', joinedAt: PAST_TIME, ...overrides }
}

export function createYard(overrides = {}) {
  const size = { canvasWidth: 120, canvasHeight: 120 }
  return { id: YARD_ID, farmId: FARM_ID, name: 'Home yard', sortOrder: 0, ...size, ...overrides }
}

export function createElement(overrides = {}) {
  return {
    id: 'element-1',
    yardId: YARD_ID,
    kind: 'roundBin',
    x: 20,
    y: 20,
    rotation: 0,
    width: 9.14,
    height: 9.14,
    text: null,
    binId: null,
    ...overrides,
  }
}

/** A bin with a `currentBu` holds wheat at 14% unless the overrides say otherwise. */
export function createBin({ currentBu = 0, lastSetStockAt = null, ...overrides } = {}) {
  return {
    id: BIN_ID,
    farmId: FARM_ID,
    yardId: YARD_ID,
    name: 'Bin 1',
    shape: 'roundFlat',
    unit: 'ft',
    diameter: 30,
    length: null,
    width: null,
    eaveHeight: 20,
    coneHeight: null,
    ratedCapacityBu: 10_000,
    capacityBu: 10_000,
    currentBu,
    grainType: currentBu > 0 ? 'wheat' : null,
    moisturePct: currentBu > 0 ? 14 : null,
    testWeightLbPerBu: 60,
    notes: '',
    updatedAt: PAST_TIME,
    updatedBy: USER_ID,
    updatedByName: 'Sam',
    lastSetStockIndex: 0,
    lastSetStockAt,
    lastSetStockClientTime: lastSetStockAt,
    ...overrides,
  }
}

/** Gives the bins the ids "bin-1", "bin-2" and the names "Bin 1", "Bin 2", and so on. */
export function createBins(...overridesList) {
  return overridesList.map((overrides, index) =>
    createBin({ id: `bin-${index + 1}`, name: `Bin ${index + 1}`, ...overrides }),
  )
}

export function createGrainType({ name = 'wheat', ...overrides } = {}) {
  const limits = { defaultTestWeight: 60, dryLimitPct: 14.5 }
  return { id: `grain-${name}`, name, isBuiltIn: true, ...limits, ...overrides }
}

export function createLoad({ direction = 'in', ...overrides } = {}) {
  const now = new Date().toISOString()
  return {
    ...NO_WEIGHTS,
    id: randomUUID(),
    farmId: FARM_ID,
    binId: BIN_ID,
    binName: 'Bin 1',
    kind: direction === 'in' ? 'loadIn' : 'loadOut',
    direction,
    ledgerIndex: 1,
    bushels: 1200,
    grainType: 'wheat',
    moisturePct: 14,
    resultingBu: 1200,
    affectsStock: true,
    ticketNo: null,
    note: '',
    counterparty: null,
    status: 'active',
    voidReason: null,
    replacedById: null,
    transferId: null,
    transferCounterpart: null,
    occurredAt: now,
    createdAt: now,
    loggedBy: USER_ID,
    loggedByName: 'Sam',
    ...overrides,
  }
}

/** Every bin gets a layout element unless `layoutElements` is given. */
export function createSnapshot({ bins = [createBin()], farm = {}, ...overrides } = {}) {
  const times = { createdAt: PAST_TIME, updatedAt: PAST_TIME }
  return {
    revision: 1,
    farm: { id: FARM_ID, name: 'North Place', ownerId: USER_ID, ...times, ...farm },
    permissions: createPermissions(),
    yards: [createYard()],
    layoutElements: bins.map((bin, index) =>
      createElement({ id: `element-${index + 1}`, binId: bin.id, x: 20 + 11 * index }),
    ),
    bins,
    grainTypes: [
      createGrainType(),
      createGrainType({ name: 'corn', defaultTestWeight: 56, dryLimitPct: 15.5 }),
    ],
    members: [createMember()],
    recentEntries: [],
    ...overrides,
  }
}

export function createLoadChange({ binId = BIN_ID, ...body } = {}) {
  const occurredAt = new Date().toISOString()
  const defaults = { direction: 'in', grainType: 'wheat', bushels: 1000, moisturePct: 14 }
  return { type: 'createLoad', binId, body: { id: randomUUID(), occurredAt, ...defaults, ...body } }
}

export function createMutation(change) {
  const author = { userId: USER_ID, userName: 'Sam' }
  return { id: randomUUID(), farmId: FARM_ID, createdAt: PAST_TIME, ...author, ...change }
}
