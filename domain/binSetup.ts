import { getChangedFields } from './changedFields'
import { requireById } from './collections'
import { calculateFootprint } from './footprint'
import { createElementEditChange, createNewElementChange } from './layout/changes'
import { isInsideYard } from './layout/geometry'
import { findFreePosition, findPositionAfterResize, YardFullError } from './layout/placement'
import type { Change } from './mutations/types'
import type { Bin, FarmState, LayoutElement, Schemas } from './types'

export type BinSetup = Required<Omit<Schemas['BinCreate'], 'id' | 'layoutElementId'>>

export type NewBinIds = { yardId: string; elementId: string; binId: string }

/** Moves an element clear of its neighbours when a setup has made it larger. */
function createRefitChanges(state: FarmState, element: LayoutElement, setup: BinSetup): Change[] {
  const footprint = calculateFootprint(setup)
  if (footprint.width <= element.width && footprint.height <= element.height) return []
  const yard = requireById(state.yards, element.yardId)
  const position = findPositionAfterResize(yard, state.layoutElements, element, footprint)
  if (!isInsideYard({ ...element, ...footprint, ...position }, yard)) {
    throw new YardFullError(`Element ${element.id} would be larger than yard ${yard.id}`)
  }
  if (position.x === element.x && position.y === element.y) return []
  return [createElementEditChange(element, { ...element, ...position })]
}

function createBinChange({ yardId, elementId, binId }: NewBinIds, setup: BinSetup): Change {
  return { type: 'createBin', yardId, body: { id: binId, layoutElementId: elementId, ...setup } }
}

/** Sets up the bin of a storage element that is already on the map. */
export function createElementSetupChanges(
  state: FarmState,
  ids: NewBinIds,
  setup: BinSetup,
): Change[] {
  const element = requireById(state.layoutElements, ids.elementId)
  return [createBinChange(ids, setup), ...createRefitChanges(state, element, setup)]
}

/** Adds a bin at a free position in its yard. */
export function createNewBinChanges(state: FarmState, ids: NewBinIds, setup: BinSetup): Change[] {
  const footprint = calculateFootprint(setup)
  const yard = requireById(state.yards, ids.yardId)
  const position = findFreePosition(yard, state.layoutElements, footprint)
  if (!position) throw new YardFullError(`Yard ${yard.id} has no free position`)
  const element = {
    id: ids.elementId,
    yardId: yard.id,
    rotation: 0,
    text: null,
    ...footprint,
    ...position,
  }
  return [createNewElementChange(element), createBinChange(ids, setup)]
}

/** `bin` is the bin as the form opened with it. */
export function createBinEditChanges(state: FarmState, bin: Bin, setup: BinSetup): Change[] {
  const { name, ratedCapacityBu, ...geometry } = setup
  const body = getChangedFields(bin, { name, ratedCapacityBu })
  const keepsGeometry = Object.keys(getChangedFields(bin, geometry)).length === 0
  if (keepsGeometry) return [{ type: 'updateBin', binId: bin.id, body }]

  // A dimension means nothing without its unit and shape, so they are sent together.
  return [
    { type: 'updateBin', binId: bin.id, body: { ...body, ...geometry } },
    ...state.layoutElements
      .filter((element) => element.binId === bin.id)
      .flatMap((element) => createRefitChanges(state, element, setup)),
  ]
}
