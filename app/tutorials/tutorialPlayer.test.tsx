import { act, screen } from '@testing-library/react-native'
import { useVideoPlayer } from 'expo-video'

import { TUTORIALS_KEY, writeJson } from '@/store/storage'
import { syncAccount } from '@/store/sync/runner'
import { mockApi } from '@/testing/mockApi'
import { flushUpdates, pressButton, renderApp } from '@/testing/renderApp'
import { mockTutorialsApi, openTutorials, TUTORIALS } from '@/testing/tutorials'

async function openVideo() {
  await writeJson(TUTORIALS_KEY, TUTORIALS)
  const services = await openTutorials()
  await pressButton(/^Log truckloads/)
  return services
}

function getPlayer() {
  return useVideoPlayer.mock.results.at(-1).value
}

async function emitStatus(status) {
  act(() => getPlayer().emitStatus(status))
  await flushUpdates()
}

async function runSync() {
  act(() => void syncAccount())
  await flushUpdates()
}

describe('the player', () => {
  test("plays the chosen video from the API's address", async () => {
    mockTutorialsApi()
    const { settings } = await openVideo()

    await emitStatus('readyToPlay')

    expect(getPlayer().source).toBe(`${settings.apiUrl}/tutorials/media/logging-loads.mp4`)
    expect(getPlayer().play).toHaveBeenCalled()
  })

  test('hides its spinner when the video is ready', async () => {
    mockTutorialsApi()
    await openVideo()

    await emitStatus('readyToPlay')

    expect(screen.queryByLabelText('Loading video')).not.toBeOnTheScreen()
  })

  test('opens from an empty state', async () => {
    mockTutorialsApi()
    await renderApp({ snapshots: [] })

    await pressButton('Watch how')

    expect(getPlayer().source).toMatch(/first-farm\.mp4$/)
  })

  test('does not resume after a seek', async () => {
    mockTutorialsApi()
    await openVideo()
    await emitStatus('readyToPlay')

    await emitStatus('loading')
    await emitStatus('readyToPlay')

    expect(getPlayer().play).toHaveBeenCalledTimes(1)
  })

  test('loads the video again on Retry after an error', async () => {
    mockTutorialsApi()
    await openVideo()
    await emitStatus('error')

    await pressButton('Retry')

    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen()
  })

  test('asks for a connection when offline', async () => {
    await openVideo()

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen()
  })

  test('asks for a connection when it was lost before the video loaded', async () => {
    mockTutorialsApi()
    await openVideo()
    mockApi.reset()

    await emitStatus('error')

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen()
  })

  test('loads the video when the connection returns', async () => {
    await openVideo()
    mockTutorialsApi()

    await runSync()

    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen()
  })

  test('keeps a started video when the connection drops', async () => {
    mockTutorialsApi()
    await openVideo()
    await emitStatus('readyToPlay')
    mockApi.reset()

    await runSync()

    expect(screen.queryByText('Videos need a connection')).not.toBeOnTheScreen()
  })
})
