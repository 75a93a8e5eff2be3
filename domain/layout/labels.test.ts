import { abbreviateName } from './labels'

test.each([
  ['Bin 12', 12, 'Bin 12'],
  ['Bin 3', 6, '3'],
  ['Bin 120', 1, '120'],
  ['North hopper 3', 4, 'NH3'],
  ['Old steel bin', 4, 'OSB'],
  ['West bin by the gate', 4, 'WBB'],
  ['Quonset', 7, 'Quonset'],
  ['Quonset', 3, 'Quo'],
])('abbreviateName shortens "%s" in %d characters to "%s"', (name, maxLength, expected) => {
  expect(abbreviateName(name, maxLength)).toBe(expected)
})
