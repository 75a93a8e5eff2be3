import { calculateMeasuredBushels } from './measurement'

const FLAT_BIN = { shape: 'roundFlat', unit: 'ft', diameter: 30, eaveHeight: 20 }
const HOPPER_BIN = { ...FLAT_BIN, shape: 'roundHopper', coneHeight: 6 }
const METRIC_BIN = { ...FLAT_BIN, unit: 'm', diameter: 9.144, eaveHeight: 6.096 }

test.each([
  ['17 ft of level grain', FLAT_BIN, [3, 'level', null], 9656.5],
  ['the same grain in metres', METRIC_BIN, [0.9144, 'level', null], 9656.5],
  ['a peak, which adds a third of its height', FLAT_BIN, [5, 'peaked', 6], 9656.5],
  ['a hollow, which removes a third of its depth', FLAT_BIN, [1, 'drawnDown', 6], 9656.5],
  ['a full hopper cone under 15 ft of grain', HOPPER_BIN, [5, 'level', null], 9656.5],
  ['half the height of a hopper cone, an eighth of it', HOPPER_BIN, [23, 'level', null], 142],
  ['a hollow deeper than the grain', FLAT_BIN, [20, 'drawnDown', 6], 0],
])('measures %s', (_name, bin, [headspace, surface, surfaceConeHeight], expectedBushels) => {
  const bushels = calculateMeasuredBushels(bin, { headspace, surface, surfaceConeHeight })

  expect(bushels).toBe(expectedBushels)
})

test('a level-full bin measures its capacity, not 3,067.4 bu', () => {
  const bin = { ...FLAT_BIN, diameter: 18, eaveHeight: 15 }

  const bushels = calculateMeasuredBushels(bin, { headspace: 0, surface: 'level' })

  expect(bushels).toBe(3067)
})
