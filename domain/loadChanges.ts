import { getAvailableBu, getTestWeight } from './bins'
import { requireById } from './collections'
import { subtractDecimals } from './decimal'
import { addInclusionAnswer } from './inclusion'
import { MAX_NOTE_LENGTH } from './limits'
import { calculateBushels, getScaleTicket, type LoadAmount } from './loadAmount'
import type { ChangeOf } from './mutations/types'
import type { FarmState, Truckload } from './types'

/** A load as the form gives it. Its `amount` has no test weight yet. */
export type LoadDraft = Pick<
  Truckload,
  'direction' | 'binId' | 'grainType' | 'moisturePct' | 'ticketNo' | 'counterparty' | 'note'
> & {
  amount: LoadAmount
  occurredAt: string | null
  isIncludedInAdjustment: boolean | null
  overflowBinId: string | null
}

export type LoadIds = { loadId: string; overflowLoadId: string }

type LoadPart = LoadAmount & { id: string; note?: string }

/** The load that a draft corrects, edits or logs again. */
type OriginalLoad = Pick<Truckload, 'binId' | 'grainType'> & Pick<LoadAmount, 'testWeightLbPerBu'>

/** The bin's test weight can have been reset since `original` was weighed. */
function addTestWeight(state: FarmState, draft: LoadDraft, original?: OriginalLoad): LoadAmount {
  if (!getScaleTicket(draft.amount)) return draft.amount
  const bin = requireById(state.bins, draft.binId)
  const isSameGrain = original?.binId === bin.id && original.grainType === draft.grainType
  const originalTestWeight = isSameGrain ? original.testWeightLbPerBu : null
  const testWeightLbPerBu =
    originalTestWeight ?? getTestWeight(bin, draft.grainType, state.grainTypes)
  return { ...draft.amount, testWeightLbPerBu }
}

/** The parts of a split load are in bushels, so their note keeps the whole load's figures. */
function addSplitNote(note: string, amount: LoadAmount): string {
  const ticket = getScaleTicket(amount)
  const weights = (['gross', 'tare', 'net'] as const).flatMap((name) =>
    ticket && ticket[name] !== null ? `${name} ${ticket[name]} ${ticket.unit}` : [],
  )
  const splitNote = [`Part of a load of ${calculateBushels(amount)} bu`, ...weights].join(', ')
  const fullNote = `${note}\n${splitNote}`.trim()
  return fullNote.length > MAX_NOTE_LENGTH ? note : fullNote
}

/** One load, or two when the draft names a bin for the part that does not fit. */
export function createLoadChanges(
  state: FarmState,
  ids: LoadIds,
  draft: LoadDraft,
  original?: OriginalLoad,
): ChangeOf<'createLoad'>[] {
  const { binId, overflowBinId, amount: _amount, ...fields } = draft
  const occurredAt = draft.occurredAt ?? new Date().toISOString()

  function createChange(targetBinId: string, part: LoadPart): ChangeOf<'createLoad'> {
    return addInclusionAnswer(
      { type: 'createLoad', binId: targetBinId, body: { ...fields, occurredAt, ...part } },
      draft.isIncludedInAdjustment,
      state.bins,
    )
  }

  const amount = addTestWeight(state, draft, original)
  const availableBu = getAvailableBu(requireById(state.bins, binId))
  const overflowBu = subtractDecimals(calculateBushels(amount), availableBu)
  if (overflowBinId === null || overflowBu <= 0 || availableBu === 0) {
    return [createChange(binId, { ...amount, id: ids.loadId })]
  }

  const note = addSplitNote(draft.note, amount)
  return [
    createChange(binId, { id: ids.loadId, bushels: availableBu, note }),
    createChange(overflowBinId, { id: ids.overflowLoadId, bushels: overflowBu, note }),
  ]
}

export function createCorrectionChange(
  state: FarmState,
  load: Truckload,
  replacementId: string,
  draft: LoadDraft,
): ChangeOf<'correctLoad'> {
  const { moisturePct, ticketNo, counterparty, note } = draft
  const amount = addTestWeight(state, draft, load)
  const occurredAt = draft.occurredAt ?? load.occurredAt
  const details = { moisturePct, ticketNo, counterparty, note, occurredAt }
  return addInclusionAnswer(
    { type: 'correctLoad', load, body: { id: replacementId, ...amount, ...details } },
    draft.isIncludedInAdjustment,
    state.bins,
  )
}
