import { shallow } from 'zustand/shallow'

import type { TaggedSnapshot } from '@/api/farms'

function reuseItems<Item extends { id: string }>(previousItems: Item[], nextItems: Item[]): Item[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]))
  const items = nextItems.map((item) => {
    const previousItem = previousById.get(item.id)
    return previousItem && shallow(previousItem, item) ? previousItem : item
  })
  return shallow(previousItems, items) ? previousItems : items
}

/** Keeps the identity of what a pull did not change, so its components do not render again. */
export function reuseUnchangedEntities(
  previous: TaggedSnapshot | undefined,
  next: TaggedSnapshot,
): TaggedSnapshot {
  if (!previous) return next
  return {
    ...next,
    yards: reuseItems(previous.yards, next.yards),
    layoutElements: reuseItems(previous.layoutElements, next.layoutElements),
    bins: reuseItems(previous.bins, next.bins),
    grainTypes: reuseItems(previous.grainTypes, next.grainTypes),
  }
}
