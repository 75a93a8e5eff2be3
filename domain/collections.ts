import { MAX_COUNT_PER_FARM } from './limits'
import { throwRejection } from './rejection'
import type { FarmState } from './types'

type Entity = { id: string }

export function findById<Item extends Entity>(
  items: Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id)
}

export function requireById<Item extends Entity>(items: Item[], id: string): Item {
  return findById(items, id) ?? throwRejection('deleted', `No entity has the id ${id}`)
}

export function replaceById<Item extends Entity>(items: Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item))
}

export function removeById<Item extends Entity>(items: Item[], id: string | null): Item[] {
  return items.filter((item) => item.id !== id)
}

/** Both lists as one. An id that is in both takes the item from `preferredItems`. */
export function mergeById<Item extends Entity>(preferredItems: Item[], otherItems: Item[]): Item[] {
  const preferredIds = new Set(preferredItems.map((item) => item.id))
  return [...preferredItems, ...otherItems.filter((item) => !preferredIds.has(item.id))]
}

export function checkUnusedId(items: Entity[], id: string): void {
  if (findById(items, id)) throwRejection('duplicateId', `The id ${id} exists`)
}

export function checkNewEntity(
  state: FarmState,
  limitName: keyof typeof MAX_COUNT_PER_FARM,
  id: string,
): void {
  checkUnusedId(state[limitName], id)
  const limit = MAX_COUNT_PER_FARM[limitName]
  if (state[limitName].length >= limit) {
    throwRejection('limitExceeded', `The farm has ${limit} ${limitName}`, { limitName, limit })
  }
}

/** Sorts as people count: "Bin 2" comes before "Bin 10". */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item)
}

// Intl.Collator would cross into native code for every comparison on Hermes.
function getSortKey(name: string): string {
  return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0'))
}
