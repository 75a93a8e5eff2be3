// A phone draws no focus ring inside a field, and selects no text during a drag.
const PREVIEW_STYLE = 'input, textarea { outline: none } body { user-select: none }'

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

/** Makes the browser preview behave as a phone does. */
export function adaptBrowser(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_STYLE}</style>`)
  // React Native's name for this method.
  Object.assign(HTMLInputElement.prototype, {
    setSelection: HTMLInputElement.prototype.setSelectionRange,
  })
  suppressDelayedMouseEvents()
}
