import Big from 'big.js'

import { roundHalfUp, subtractDecimals, sumDecimals } from './decimal'
import { throwRejection } from './rejection'
import type { Bin, Schemas, Truckload } from './types'

export type Stock = Pick<Bin, 'currentBu' | 'grainType' | 'moisturePct'>
export type AdjustmentCreate = Schemas['SetStockCreate'] | Schemas['SetMoistureCreate']
type Load = Pick<Truckload, 'direction' | 'bushels' | 'grainType' | 'moisturePct'>

export const EMPTY_STOCK: Stock = { currentBu: 0, grainType: null, moisturePct: null }

function checkGrain(bin: Bin, grainType: string): void {
  if (bin.grainType === null || bin.grainType === grainType) return
  throwRejection('grainMismatch', `grainType ${grainType} differs from ${bin.grainType}`, {
    binId: bin.id,
    binGrainType: bin.grainType,
  })
}

export function checkAmount(bin: Bin, currentBu: number): void {
  if (currentBu < 0) {
    throwRejection('insufficientStock', `currentBu would be ${currentBu}`, {
      binId: bin.id,
      shortfallBu: -currentBu,
    })
  }
  if (currentBu > bin.capacityBu) {
    throwRejection('overCapacity', `${currentBu} bu exceeds capacityBu ${bin.capacityBu}`, {
      binId: bin.id,
      overflowBu: subtractDecimals(currentBu, bin.capacityBu),
    })
  }
}

function validateStock(bin: Bin, stock: Stock): Stock {
  checkAmount(bin, stock.currentBu)
  return stock.currentBu === 0 ? EMPTY_STOCK : stock
}

/** The bushel-weighted average. An unknown side takes the other side's value. */
function blendMoisture(stock: Stock, load: Load): number | null {
  if (stock.moisturePct === null || load.moisturePct === null) {
    return stock.moisturePct ?? load.moisturePct
  }
  const weightedSum = Big(stock.currentBu)
    .times(stock.moisturePct)
    .plus(Big(load.bushels).times(load.moisturePct))
  return roundHalfUp(weightedSum.div(sumDecimals([stock.currentBu, load.bushels])), 4)
}

export function getSignedBushels(load: Pick<Truckload, 'direction' | 'bushels'>): number {
  return load.direction === 'in' ? load.bushels : -load.bushels
}

export function applyTruckload(bin: Bin, load: Load): Stock {
  checkGrain(bin, load.grainType)
  return validateStock(bin, {
    currentBu: sumDecimals([bin.currentBu, getSignedBushels(load)]),
    grainType: load.grainType,
    moisturePct: load.direction === 'in' ? blendMoisture(bin, load) : bin.moisturePct,
  })
}

/** Whether `bin` still holds what the user saw when they made `adjustment`. */
export function hasExpectedStock(bin: Bin, adjustment: AdjustmentCreate): boolean {
  const expectedBu = adjustment.expectedCurrentBu ?? bin.currentBu
  const expectedGrainType = adjustment.expectedGrainType ?? bin.grainType
  return expectedBu === bin.currentBu && expectedGrainType === bin.grainType
}

function checkExpectedStock(bin: Bin, adjustment: AdjustmentCreate): void {
  if (hasExpectedStock(bin, adjustment)) return
  const { id: binId, currentBu, grainType } = bin
  const message = `${currentBu} bu of ${grainType} is not the expected stock of bin ${binId}`
  throwRejection('stockChanged', message, { binId, currentBu })
}

export function applyAdjustment(bin: Bin, adjustment: AdjustmentCreate): Stock {
  const { id: binId, currentBu, grainType } = bin
  if (adjustment.kind === 'setMoisture') {
    if (currentBu === 0) throwRejection('binEmpty', `Bin ${binId} is empty`, { binId })
    checkExpectedStock(bin, adjustment)
    return { currentBu, grainType, moisturePct: adjustment.moisturePct }
  }
  if (adjustment.currentBu > 0 && !adjustment.grainType) {
    throwRejection('invalidField', 'grainType is required when currentBu is above 0', {
      field: 'grainType',
    })
  }
  checkExpectedStock(bin, adjustment)
  return validateStock(bin, {
    currentBu: adjustment.currentBu,
    grainType: adjustment.grainType ?? null,
    moisturePct: adjustment.keepsMoisture ? bin.moisturePct : (adjustment.moisturePct ?? null),
  })
}

/**
 * The stock after a void or correction changes an earlier load by `differenceBu`.
 * Moisture is kept: its exact value needs the server's replay of the ledger.
 */
export function estimateReplay(bin: Bin, grainType: string, differenceBu: number): Stock {
  const { currentBu, moisturePct } = bin
  if (differenceBu === 0) return { currentBu, grainType: bin.grainType, moisturePct }
  if (differenceBu > 0) checkGrain(bin, grainType)
  const sameGrainBu = bin.grainType === grainType ? currentBu : 0
  return validateStock(bin, {
    currentBu: sumDecimals([sameGrainBu, differenceBu]),
    grainType,
    moisturePct,
  })
}
