import { createNumberSchema } from '@/components/form/fieldSchemas'
import vectors from '@/test-vectors/stock-ledger.json'
import {
  BIN_ID,
  createBin,
  createGrainType,
  createLoadChange,
  createSnapshot,
} from '@/testing/factories'
import {
  createAdjustmentChange,
  createCorrectionChange,
  createVoidChange,
} from '@/testing/ledgerChanges'
import { applyChanges, evaluateVector } from '@/testing/rules'

import { findById } from './collections'
import { LOAD_BUSHELS_RANGE, MOISTURE_RANGE } from './limits'

const GRAIN_TYPES = ['wheat', 'corn', 'barley'].map((name) => createGrainType({ name }))
const RANGE_BY_FIELD = { bushels: LOAD_BUSHELS_RANGE, moisturePct: MOISTURE_RANGE }

function createChange(state, { action, loadId, ...fields }) {
  switch (action) {
    case 'loadIn':
    case 'loadOut':
      return createLoadChange({ direction: action === 'loadIn' ? 'in' : 'out', ...fields })
    case 'voidLoad':
      return createVoidChange(findById(state.recentEntries, loadId))
    case 'correctLoad':
      return createCorrectionChange(findById(state.recentEntries, loadId), fields)
    case 'setCapacity':
      return { type: 'updateBin', binId: BIN_ID, body: { ratedCapacityBu: fields.capacityBu } }
    default:
      return createAdjustmentChange({ kind: action, ...fields })
  }
}

function runVector({ initialState, history, input }) {
  // A repeated step is a retry of one mutation, which the queue holds once.
  const stepByJson = new Map([...history, input].map((step) => [JSON.stringify(step), step]))
  const steps = [...stepByJson.values()]
  const snapshot = createSnapshot({ bins: [createBin(initialState)], grainTypes: GRAIN_TYPES })
  const applyStep = (state, step) => applyChanges(state, createChange(state, step))
  const state = steps.slice(0, -1).reduce(applyStep, snapshot)
  return evaluateVector(() => applyStep(state, steps.at(-1)).bins[0])
}

function getCategory({ history, input, expected }) {
  if (expected.field in RANGE_BY_FIELD) return 'field'
  return [...history, input].some((step) => 'loadId' in step) ? 'replay' : 'append'
}

function selectVectors(category) {
  return vectors.filter((vector) => getCategory(vector) === category)
}

describe('a new entry', () => {
  test.each(selectVectors('append'))('$name', (vector) => {
    expect(runVector(vector)).toMatchObject(vector.expected)
  })
})

describe('a void or correction, apart from the moisture that only a replay gives', () => {
  test.each(selectVectors('replay'))('$name', (vector) => {
    const { moisturePct, ...expected } = vector.expected

    expect(runVector(vector)).toMatchObject(expected)
  })
})

describe('a form field', () => {
  test.each(selectVectors('field'))('$name', ({ input, expected }) => {
    const invalidFields = Object.entries(RANGE_BY_FIELD)
      .filter(([field, range]) => !createNumberSchema(range).safeParse(`${input[field]}`).success)
      .map(([field]) => field)

    expect(invalidFields).toEqual([expected.field])
  })
})
