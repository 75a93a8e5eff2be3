import { createLoad } from '@/testing/factories'

import { sumHauledBushels } from './entries'

test('a total leaves out voided loads and moves', () => {
  const loads = [
    createLoad({ bushels: 900 }),
    createLoad({ status: 'voided' }),
    createLoad({ transferId: 'transfer-1' }),
  ]

  expect(sumHauledBushels(loads, 'in')).toBe(900)
})
