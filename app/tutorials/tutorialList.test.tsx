import { screen } from '@testing-library/react-native'

import { readJson, TUTORIALS_KEY } from '@/store/storage'
import { createErrorReply } from '@/testing/mockApi'
import { pressButton, renderApp } from '@/testing/renderApp'
import { mockTutorialsApi, openTutorials, TUTORIALS } from '@/testing/tutorials'

describe('the list', () => {
  test('groups the videos by topic, with their durations', async () => {
    mockTutorialsApi()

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
    mockTutorialsApi()

    await renderApp({ snapshots: [] })

    expect(await readJson(TUTORIALS_KEY)).toEqual(TUTORIALS)
  })

  test('shows a skeleton during its first load', async () => {
    mockTutorialsApi(() => new Promise(() => {}))

    await openTutorials()

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  test('loads on Retry after a server error', async () => {
    mockTutorialsApi(() => createErrorReply(500, 'internalError'))
    await openTutorials()
    mockTutorialsApi()

    await pressButton('Retry')

    expect(screen.getByRole('button', { name: /^Draw a yard/ })).toBeOnTheScreen()
  })

  test('asks for a connection when offline with nothing stored', async () => {
    await openTutorials()

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen()
  })
})
