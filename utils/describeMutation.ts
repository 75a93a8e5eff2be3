import { findById } from '@/domain/collections'
import { calculateBushels } from '@/domain/loadAmount'
import type { Mutation } from '@/domain/mutations/types'
import type { Rejection, RejectionReason } from '@/domain/rejection'
import type { AdjustmentCreate } from '@/domain/stock'
import type { Bin } from '@/domain/types'

import { describeTicket } from './describeLoad'
import { formatBushels, formatMoisture } from './formatNumber'
import { joinDetails } from './formatText'

const SUBJECTS: Partial<Record<Mutation['type'], string>> = {
  createLoad: 'Load',
  createTransfer: 'Move',
  voidLoad: 'Void',
  correctLoad: 'Correction',
}

const CAUSES: Partial<Record<RejectionReason, string>> = {
  overCapacity: 'bin would overflow',
  insufficientStock: 'not enough in the bin',
  grainMismatch: 'bin holds another grain',
  stockChanged: "bin's amount has changed",
  predatesAdjustment: 'it may already be counted',
  subscriptionRequired: 'subscription has ended',
  farmReadOnly: 'farm is read-only',
  roleForbidden: 'you can only view this farm',
}

/** "Load not saved: bin would overflow". */
export function describeFailure(mutation: Mutation, { reason }: Rejection): string {
  const subject = SUBJECTS[mutation.type] ?? 'Change'
  if (reason === 'duplicateId') return `${subject} already saved`
  return CAUSES[reason] ? `${subject} not saved: ${CAUSES[reason]}` : `${subject} not saved`
}

export function formatAdjustmentValue(adjustment: AdjustmentCreate): string {
  return adjustment.kind === 'setStock'
    ? formatBushels(adjustment.currentBu)
    : formatMoisture(adjustment.moisturePct)
}

/** "1,010 bu wheat into Bin 6". */
export function describeMutation(mutation: Mutation, bins: Bin[]): string {
  function getBinName(binId: string): string {
    return findById(bins, binId)?.name ?? 'a bin'
  }

  switch (mutation.type) {
    case 'updateFarm':
      return `Rename the farm to ${mutation.body.name}`
    case 'createYard':
    case 'createGrainType':
      return `Add ${mutation.body.name}`
    case 'updateYard':
      return 'Edit a yard'
    case 'deleteYard':
      return `Delete ${mutation.name}`
    case 'createElement':
      return 'Add to the yard map'
    case 'updateElement':
      return 'Change the yard map'
    case 'deleteElement':
      return `Delete ${mutation.name} from the map`
    case 'createBin':
      return `Set up ${mutation.body.name}`
    case 'updateBin': {
      const name = getBinName(mutation.binId)
      return mutation.body.testWeightLbPerBu ? `Edit the test weight of ${name}` : `Edit ${name}`
    }
    case 'updateGrainType':
      return 'Edit a grain type'
    case 'deleteGrainType':
      return 'Delete a grain type'
    case 'createAdjustment':
      return `Set ${getBinName(mutation.binId)} to ${formatAdjustmentValue(mutation.body)}`
    case 'createLoad': {
      const { body, binId } = mutation
      const preposition = body.direction === 'in' ? 'into' : 'out of'
      const amount = formatBushels(calculateBushels(body))
      return `${amount} ${body.grainType} ${preposition} ${getBinName(binId)}`
    }
    case 'createTransfer': {
      const { body, binId } = mutation
      const route = `from ${getBinName(binId)} to ${getBinName(body.destinationBinId)}`
      const amount = `${formatBushels(body.bushels)} ${body.grainType ?? ''}`.trim()
      return `Move ${amount} ${route}`
    }
    case 'voidLoad':
      return `Void ${formatBushels(mutation.load.bushels)} at ${mutation.load.binName}`
    case 'correctLoad':
      return `Correct ${formatBushels(mutation.load.bushels)} at ${mutation.load.binName}`
  }
}

/** The typed values that `describeMutation` leaves out. */
export function describeMutationValues(mutation: Mutation): string {
  if (mutation.type === 'createLoad') return describeTicket(mutation.body, mutation.body.direction)
  if (mutation.type !== 'correctLoad') return ''
  const { body, load } = mutation
  const amount = body.bushels ? formatBushels(body.bushels) : null
  return `Change to ${joinDetails([amount, describeTicket(body, load.direction)])}`
}
