import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { convertToScreenPoint, getInitialCamera } from '@/domain/layout/camera'
import { getContentBounds } from '@/domain/layout/elements'

import { createSnapshot } from './factories'
import { flushUpdates, pressButton, renderFarm } from './renderApp'

const VIEWPORT = { left: 0, top: 0, right: 390, bottom: 450 }

/** Opens the layout of the first yard, and returns the camera that it starts with. */
export async function renderLayout(snapshot = createSnapshot(), options = {}) {
  await renderFarm(snapshot, options)
  await pressButton('Layout')
  const layout = { x: 0, y: 0, width: VIEWPORT.right, height: VIEWPORT.bottom }
  fireEvent(screen.getByTestId('map-viewport'), 'layout', { nativeEvent: { layout } })
  await flushUpdates()
  return getInitialCamera(snapshot.yards[0], getContentBounds(snapshot.layoutElements), VIEWPORT)
}

/** Performs a screen reader's action on an element of the map. */
export async function performElementAction(name, actionName) {
  const element = screen.getByLabelText(name)
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
  await flushUpdates()
}

/** Drags one finger between two points of the yard. */
export async function dragOnMap(camera, startPoint, endPoint) {
  const start = convertToScreenPoint(startPoint, camera)
  const end = convertToScreenPoint(endPoint, camera)
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  )
  await flushUpdates()
}
