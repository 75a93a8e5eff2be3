import { createLoad } from '@/testing/factories'

import { PENDING_LEDGER_INDEX } from './mutations/pendingEntries'
import { createStockSeries } from './stockSeries'

test('a voided load is not a point', () => {
  const entries = [createLoad({ status: 'voided' }), createLoad({ resultingBu: 900 })]

  expect(createStockSeries(entries)).toMatchObject([{ bushels: 900 }])
})

test('a back-dated load takes the time of the entry before it', () => {
  const entries = ['2026-09-01', '2026-09-02'].map((occurredAt) => createLoad({ occurredAt }))

  expect(createStockSeries(entries)[1].time).toBe(Date.parse('2026-09-02'))
})

test('the series stops at entries that have not been fetched', () => {
  const entries = [PENDING_LEDGER_INDEX, 230, 229, 3].map((ledgerIndex, index) =>
    createLoad({ ledgerIndex, resultingBu: index }),
  )

  expect(createStockSeries(entries).map((point) => point.bushels)).toEqual([2, 1, 0])
})
