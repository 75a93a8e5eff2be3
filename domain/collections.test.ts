import { mergeById, sortByName } from './collections'

test('names sort by their numbers, ignoring case', () => {
  const items = ['Bin 10', 'bin 2', 'Annex'].map((name) => ({ name }))

  expect(sortByName(items).map((item) => item.name)).toEqual(['Annex', 'bin 2', 'Bin 10'])
})

test('an id in both merged lists takes the preferred item', () => {
  const preferredItem = { id: 'a', status: 'voided' }

  const items = mergeById([preferredItem], [{ id: 'a', status: 'active' }, { id: 'b' }])

  expect(items).toEqual([preferredItem, { id: 'b' }])
})
