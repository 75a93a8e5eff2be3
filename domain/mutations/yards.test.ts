import { createBin, createSnapshot, createYard, YARD_ID } from '@/testing/factories'
import { applyChanges, getRejection } from '@/testing/rules'

const yardCreation = { type: 'createYard', body: { id: 'new-yard', name: 'East yard' } }
const yardDeletion = { type: 'deleteYard', yardId: YARD_ID }
const elementDeletion = { type: 'deleteElement', elementId: 'element-1' }
const elementUpdate = {
  type: 'updateElement',
  elementId: 'element-1',
  body: { x: 50, y: 60, rotation: 90, width: 3, height: 3 },
}

test('a new yard sorts last', () => {
  const snapshot = createSnapshot({ yards: [createYard({ sortOrder: 4 })] })

  expect(applyChanges(snapshot, yardCreation).yards[1].sortOrder).toBe(5)
})

test('the 51st yard is rejected', () => {
  const yards = Array.from({ length: 50 }, (_, index) => createYard({ id: `yard-${index}` }))

  const rejection = getRejection(createSnapshot({ yards }), yardCreation)

  expect(rejection).toMatchObject({ reason: 'limitExceeded', limitName: 'yards', limit: 50 })
})

test("an update of a bin's element changes only its position and rotation", () => {
  const { layoutElements } = applyChanges(createSnapshot(), elementUpdate)

  expect(layoutElements).toMatchObject([
    { x: 50, y: 60, rotation: 90, kind: 'roundBin', width: 9.14 },
  ])
})

test('a move does not restore a deleted element', () => {
  expect(getRejection(createSnapshot(), elementDeletion, elementUpdate)).toMatchObject({
    reason: 'deleted',
  })
})

describe.each([
  ['a yard', yardDeletion, 'yardNotEmpty'],
  ['an element', elementDeletion, 'binNotEmpty'],
])('deleting %s', (_, change, reason) => {
  test('deletes its empty bin', () => {
    expect(applyChanges(createSnapshot(), change)).toMatchObject({ bins: [], layoutElements: [] })
  })

  test('is rejected while its bin holds grain', () => {
    const snapshot = createSnapshot({ bins: [createBin({ currentBu: 0.1 })] })

    expect(getRejection(snapshot, change)).toMatchObject({ reason })
  })
})
