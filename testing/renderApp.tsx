import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '@/app/App'
import { saveSnapshot } from '@/store/useFarmStore'

import { createServices } from './createServices'
import { createSnapshot, createUser } from './factories'
import { storeSession, terminateApp } from './session'
import './mockApi'

// 20:00 on September 14 at UTC−6, so the local day is not the UTC day.
const START_TIME = new Date('2026-09-15T02:00:00Z')

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))

afterEach(async () => {
  cleanup()
  await terminateApp()
  jest.clearAllTimers()
})

/** Runs the promises and zero-delay timers that an interaction started. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0))
  await act(() => jest.advanceTimersByTimeAsync(1))
}

/** Starts the whole app from its stored session. It is offline unless `mockApi` has handlers. */
export async function renderApp({
  user = createUser(),
  snapshots = [createSnapshot()],
  queue = [],
  services = createServices(),
} = {}) {
  if (user) await storeSession({ user, snapshots, queue })
  render(<App services={services} />)
  await flushUpdates()
  return services
}

/** Starts the app and opens the Farm home of `snapshot`. */
export async function renderFarm(snapshot = createSnapshot(), options = {}) {
  const services = await renderApp({ snapshots: [snapshot], ...options })
  await pressButton(new RegExp(`^${snapshot.farm.name}`))
  return services
}

/** Replaces the cached farm, as a pull does after another member's change. */
export async function receiveSnapshot(overrides) {
  await act(() => saveSnapshot(createSnapshot({ revision: 2, ...overrides })))
  await flushUpdates()
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function fillField(label, text) {
  const controls = await screen.findAllByLabelText(label)
  fireEvent.changeText(
    controls.find((control) => control.type === 'TextInput'),
    text,
  )
  await flushUpdates()
}
