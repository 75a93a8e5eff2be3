import { randomUUID } from 'node:crypto'

import { BIN_ID } from './factories'

function createEntryFields() {
  return { id: randomUUID(), occurredAt: new Date().toISOString() }
}

export function createAdjustmentChange({ binId = BIN_ID, ...body }) {
  return {
    type: 'createAdjustment',
    binId,
    body: { ...createEntryFields(), kind: 'setStock', ...body },
  }
}

/** Moves 400 bu from "bin-1" to "bin-2" unless `body` overrides it. */
export function createTransferChange(body = {}) {
  const defaults = { destinationLoadId: randomUUID(), destinationBinId: 'bin-2', bushels: 400 }
  return {
    type: 'createTransfer',
    binId: BIN_ID,
    body: { ...createEntryFields(), ...defaults, ...body },
  }
}

export function createVoidChange(load) {
  return { type: 'voidLoad', load, body: { voidReason: 'Wrong bin' } }
}

export function createCorrectionChange(load, body) {
  return { type: 'correctLoad', load, body: { id: randomUUID(), ...body } }
}
