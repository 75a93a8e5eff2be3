import { act, screen } from '@testing-library/react-native'
import { useVideoPlayer } from 'expo-video'

import { readJson, TUTORIALS_KEY, writeJson } from '@/store/storage'
import { syncAccount } from '@/store/sync/runner'
import { createUser } from '@/testing/factories'
import { createErrorReply, createReply, mockApi } from '@/testing/mockApi'
import { flushUpdates, pressButton, pressControl, renderApp } from '@/testing/renderApp'

const USER = createUser()
const TUTORIALS = [
  ['first-farm', 'First farm', 'Getting started'],
  ['drawing-a-yard', 'Draw a yard', 'Getting started'],
  ['logging-loads', 'Log truckloads', 'At harvest'],
].map(([id, title, topic], index) => ({
  id,
  title,
  topic,
  durationSec: 30 + index,
  videoUrl: `/tutorials/media/${id}.mp4`,
  thumbUrl: `/tutorials/media/${id}.jpg`,
  order: index + 1,
}))

function connectApi(getTutorialsReply = () => createReply(TUTORIALS)) {
  mockApi.onGet('/me').reply(() => createReply(USER))
  mockApi.onGet(/^\/(farms|invitations)$/).reply(() => createReply([]))
  mockApi.onGet('/tutorials').reply(getTutorialsReply)
}

async function openTutorials() {
  const services = await renderApp({ user: USER, snapshots: [] })
  await pressControl('tab', 'Tutorials')
  return services
}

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

describe('the list', () => {
  test('groups the videos by topic, with their durations', async () => {
    connectApi()

    await openTutorials()

    const texts = screen.getAllByText(/Getting started|At harvest|seconds/)
    expect(texts.map((text) => text.props.children)).toEqual([
      'Getting started',
      '30 seconds',
      '31 seconds',
      'At harvest',
      '32 seconds',
    ])
  })

  test('is stored before its tab is opened', async () => {
    connectApi()

    await renderApp({ user: USER, snapshots: [] })

    expect(await readJson(TUTORIALS_KEY)).toEqual(TUTORIALS)
  })

  test('shows a skeleton during its first load', async () => {
    connectApi(() => new Promise(() => {}))

    await openTutorials()

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  test('loads on Retry after a server error', async () => {
    connectApi(() => createErrorReply(500, 'internalError'))
    await openTutorials()
    connectApi()

    await pressButton('Retry')

    expect(screen.getByRole('button', { name: /^Draw a yard/ })).toBeOnTheScreen()
  })

  test('asks for a connection when offline with nothing stored', async () => {
    await openTutorials()

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen()
  })
})

describe('the player', () => {
  test("plays the chosen video from the API's address", async () => {
    connectApi()
    const { settings } = await openVideo()

    await emitStatus('readyToPlay')

    expect(getPlayer().source).toBe(`${settings.apiUrl}/tutorials/media/logging-loads.mp4`)
    expect(getPlayer().play).toHaveBeenCalled()
    expect(screen.queryByLabelText('Loading video')).not.toBeOnTheScreen()
  })

  test('opens from an empty state', async () => {
    connectApi()
    await renderApp({ user: USER, snapshots: [] })

    await pressButton('Watch how')

    expect(getPlayer().source).toMatch(/first-farm\.mp4$/)
  })

  test('does not resume after a seek', async () => {
    connectApi()
    await openVideo()
    await emitStatus('readyToPlay')

    await emitStatus('loading')
    await emitStatus('readyToPlay')

    expect(getPlayer().play).toHaveBeenCalledTimes(1)
  })

  test('loads the video again on Retry after an error', async () => {
    connectApi()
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
    connectApi()
    await openVideo()
    mockApi.reset()

    await emitStatus('error')

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen()
  })

  test('loads the video when the connection returns', async () => {
    await openVideo()
    connectApi()

    await runSync()

    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen()
  })

  test('keeps a started video when the connection drops', async () => {
    connectApi()
    await openVideo()
    await emitStatus('readyToPlay')
    mockApi.reset()

    await runSync()

    expect(screen.queryByText('Videos need a connection')).not.toBeOnTheScreen()
  })
})
