import { createBins, createLoad, createLoadChange } from '@/testing/factories'
import { createCorrectionChange, createTransferChange } from '@/testing/ledgerChanges'

import { addInclusionAnswer } from './inclusion'

const TIMES = ['2026-09-01T12:00:00Z', '2026-09-02T12:00:00Z']
const BINS = createBins(...TIMES.map((lastSetStockAt) => ({ lastSetStockAt })))

test.each([
  ['a load', createLoadChange(), [TIMES[0]]],
  ['a correction', createCorrectionChange(createLoad({ binId: 'bin-2' })), [TIMES[1]]],
  ['a transfer', createTransferChange(), TIMES],
])('a "No" for %s names the set amounts of its bins', (_, change, expectedTimes) => {
  expect(addInclusionAnswer(change, false, BINS).body.answeredSetStockTimes).toEqual(expectedTimes)
})
