// A phone draws no focus ring inside a field, and selects no text during a drag.
const PREVIEW_STYLE = 'input, textarea { outline: none } body { user-select: none }'
const MAX_CLICK_DISTANCE_PX = 20

/** A browser follows a tap with mouse events, which would land on the screen that the tap opened. */
function suppressDelayedMouseEvents(): void {
  let touchedPath: EventTarget[] = []

  function suppressIfRetargeted(event: MouseEvent): void {
    const isFromPointer = event.detail > 0
    if (!isFromPointer || touchedPath.some((target) => target === event.target)) return
    event.preventDefault()
    event.stopPropagation()
  }

  addEventListener('pointerdown', (event) => (touchedPath = event.composedPath()), true)
  addEventListener('mousedown', suppressIfRetargeted, true)
  addEventListener('click', suppressIfRetargeted, true)
}

/** A mouse drag ends in a click, which would also press the dragged control. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 }

  function suppressIfDragged(event: MouseEvent): void {
    const distance = Math.hypot(event.x - start.x, event.y - start.y)
    if (event.detail > 0 && distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation()
  }

  addEventListener('pointerdown', (event) => (start = event), true)
  addEventListener('click', suppressIfDragged, true)
}

/** Makes the browser preview behave as a phone does. */
export function adaptBrowser(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_STYLE}</style>`)
  // React Native's name for this method.
  Object.assign(HTMLInputElement.prototype, {
    setSelection: HTMLInputElement.prototype.setSelectionRange,
  })
  suppressDelayedMouseEvents()
  suppressClickAfterDrag()
}
