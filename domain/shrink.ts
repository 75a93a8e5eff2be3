import Big from 'big.js'

import { roundHalfUp } from './decimal'
import { throwRejection } from './rejection'

type Drying = { bushels: number; moisturePct: number | null; targetMoisturePct: number }

/** The bushels left after drying, which removes water and keeps the dry matter. */
export function calculateDriedBushels({ bushels, moisturePct, targetMoisturePct }: Drying): number {
  if (moisturePct === null || targetMoisturePct > moisturePct) {
    throwRejection(
      'invalidField',
      `targetMoisturePct ${targetMoisturePct} cannot be reached from moisturePct ${moisturePct}`,
      { field: 'targetMoisturePct' },
    )
  }
  const dryMatter = Big(bushels).times(Big(100).minus(moisturePct))
  return roundHalfUp(dryMatter.div(Big(100).minus(targetMoisturePct)), 1)
}
