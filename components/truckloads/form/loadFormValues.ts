import { getScaleTicket, type LoadAmount } from '@/domain/loadAmount'
import type { Bin, Direction, Truckload, WeightUnit } from '@/domain/types'
import { formatFieldValue } from '@/utils/formatNumber'

export type AmountMode = 'bushels' | 'grossAndTare' | 'net'

export type LoadFormValues = {
  direction: Direction
  binId: string
  grainType: string
  amountMode: AmountMode
  weightUnit: WeightUnit
  bushels: string
  gross: string
  tare: string
  net: string
  moisturePct: string
  ticketNo: string
  counterparty: string
  note: string
  /** Null stands for the moment of saving. */
  occurredAt: string | null
  isIncludedInAdjustment: boolean | null
  /** The bin that takes the part of the load that does not fit. */
  overflowBinId: string | null
}

type LoadFields = LoadAmount &
  Pick<Truckload, 'direction' | 'binId' | 'grainType'> &
  Partial<Pick<Truckload, 'moisturePct' | 'ticketNo' | 'counterparty' | 'note' | 'occurredAt'>>

function getAmountMode(amount: LoadAmount): AmountMode {
  const ticket = getScaleTicket(amount)
  if (!ticket) return 'bushels'
  return ticket.gross === null ? 'net' : 'grossAndTare'
}

/** Reopens a load with the figures and the unit that were typed. */
export function createLoadValues(load: LoadFields, preferredUnit: WeightUnit): LoadFormValues {
  const ticket = getScaleTicket(load)
  const amountMode = getAmountMode(load)
  return {
    direction: load.direction,
    binId: load.binId,
    grainType: load.grainType,
    amountMode,
    weightUnit: ticket?.unit ?? preferredUnit,
    bushels: amountMode === 'bushels' ? formatFieldValue(load.bushels) : '',
    gross: formatFieldValue(ticket?.gross),
    tare: formatFieldValue(ticket?.tare),
    net: amountMode === 'net' ? formatFieldValue(ticket?.net) : '',
    moisturePct: formatFieldValue(load.moisturePct),
    ticketNo: load.ticketNo ?? '',
    counterparty: load.counterparty ?? '',
    note: load.note ?? '',
    occurredAt: load.occurredAt ?? null,
    isIncludedInAdjustment: null,
    overflowBinId: null,
  }
}

type NewLoadContext = {
  bin: Bin | undefined
  direction: Direction | undefined
  lastLoad: Truckload | undefined
  isRepeat: boolean
}

/** Carries over from the user's last load whatever still applies to the next one. */
export function createNewLoadValues(
  context: NewLoadContext,
  preferredUnit: WeightUnit,
): LoadFormValues {
  const { bin, lastLoad, isRepeat } = context
  const target = {
    direction: context.direction ?? lastLoad?.direction ?? 'in',
    binId: bin?.id ?? '',
    grainType: (isRepeat ? lastLoad : bin)?.grainType ?? lastLoad?.grainType ?? '',
  }
  const isSameHaul =
    target.direction === lastLoad?.direction && target.grainType === lastLoad.grainType
  return {
    ...createLoadValues({ ...lastLoad, ...target }, preferredUnit),
    ...(!isRepeat && { bushels: '', gross: '', net: '' }),
    ...(!isSameHaul && { moisturePct: '', counterparty: '' }),
    ticketNo: '',
    note: '',
    occurredAt: null,
  }
}
