import { createBins, createLoad, createLoadChange } from '@/testing/factories'
import {
  createAdjustmentChange,
  createTransferChange,
  createVoidChange,
} from '@/testing/ledgerChanges'

import { describeFailure, describeMutation } from './describeMutation'

test.each([
  ['1,000\u00a0bu wheat into Bin 1', createLoadChange()],
  [
    '1,000\u00a0bu wheat out of a bin',
    createLoadChange({ direction: 'out', binId: 'deleted-bin' }),
  ],
  [
    '900\u00a0bu wheat into Bin 1',
    createLoadChange({ bushels: null, netLb: 54_000, testWeightLbPerBu: 60 }),
  ],
  ['Move 400\u00a0bu from Bin 1 to Bin 2', createTransferChange()],
  ['Void 1,200\u00a0bu at Bin 1', createVoidChange(createLoad())],
  ['Set Bin 1 to 0\u00a0bu', createAdjustmentChange({ currentBu: 0 })],
  ['Set Bin 1 to 13.0%', createAdjustmentChange({ kind: 'setMoisture', moisturePct: 13 })],
])('a mutation is summarized as %j', (expected, change) => {
  expect(describeMutation(change, createBins({}, {}))).toBe(expected)
})

test.each([
  ['createLoad', 'overCapacity', 'Load not saved: bin would overflow'],
  ['createTransfer', 'duplicateId', 'Move already saved'],
  ['updateYard', 'reasonOfNewerServer', 'Change not saved'],
])('%s rejected as %s reads %j', (type, reason, expected) => {
  expect(describeFailure({ type }, { reason })).toBe(expected)
})
