import Big from 'big.js'

import { roundHalfUp, subtractDecimals } from './decimal'
import { throwRejection } from './rejection'
import type { Schemas, WeightUnit } from './types'
import { KILOGRAMS_PER_POUND } from './units'

export const NO_WEIGHTS = {
  grossLb: null,
  tareLb: null,
  netLb: null,
  grossKg: null,
  tareKg: null,
  netKg: null,
  testWeightLbPerBu: null,
}

/** Bushels, or scale weights with a test weight. */
export type LoadAmount = Pick<Schemas['TruckloadCreate'], 'bushels' | keyof typeof NO_WEIGHTS>

/** `gross` and `tare` are null on a ticket that gives the net weight alone. */
export type ScaleTicket = {
  unit: WeightUnit
  gross: number | null
  tare: number | null
  net: number
}

export const WEIGHT_FIELDS = {
  lb: { gross: 'grossLb', tare: 'tareLb', net: 'netLb' },
  kg: { gross: 'grossKg', tare: 'tareKg', net: 'netKg' },
} as const

export function getScaleTicket(amount: LoadAmount): ScaleTicket | null {
  const unit = (amount.grossKg ?? amount.netKg ?? null) === null ? 'lb' : 'kg'
  const fields = WEIGHT_FIELDS[unit]
  const gross = amount[fields.gross] ?? null
  const tare = amount[fields.tare] ?? null
  if (gross !== null && tare !== null) {
    return { unit, gross, tare, net: subtractDecimals(gross, tare) }
  }
  const net = amount[fields.net] ?? null
  return net === null ? null : { unit, gross: null, tare: null, net }
}

function convertTicketToBushels(ticket: ScaleTicket, testWeightLbPerBu: number): number {
  if (ticket.tare !== null && (ticket.tare < 0 || ticket.net <= 0)) {
    const field = WEIGHT_FIELDS[ticket.unit].tare
    throwRejection('invalidField', `${field} ${ticket.tare} is outside 0 to the gross`, { field })
  }
  if (ticket.net <= 0) {
    const field = WEIGHT_FIELDS[ticket.unit].net
    throwRejection('invalidField', `${field} ${ticket.net} is not positive`, { field })
  }
  if (testWeightLbPerBu <= 0) {
    throwRejection('invalidField', `testWeightLbPerBu ${testWeightLbPerBu} is not positive`, {
      field: 'testWeightLbPerBu',
    })
  }
  const weightPerBushel = Big(testWeightLbPerBu).times(
    ticket.unit === 'kg' ? KILOGRAMS_PER_POUND : 1,
  )
  return roundHalfUp(Big(ticket.net).div(weightPerBushel), 1)
}

export function calculateBushels(amount: LoadAmount): number {
  const ticket = getScaleTicket(amount)
  const bushels = ticket
    ? convertTicketToBushels(ticket, amount.testWeightLbPerBu ?? 0)
    : (amount.bushels ?? 0)
  if (bushels <= 0) {
    throwRejection('invalidField', `bushels ${bushels} is not positive`, { field: 'bushels' })
  }
  return bushels
}
