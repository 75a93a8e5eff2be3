import { screen } from '@testing-library/react-native'

import { createServices, createTokenStorage } from '@/testing/createServices'
import { pressButton, renderApp } from '@/testing/renderApp'

async function crashAtLaunch() {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => undefined)
  const tokenStorage = createTokenStorage('token')
  jest.spyOn(tokenStorage, 'getToken').mockRejectedValueOnce(new Error('The keychain is locked'))
  await renderApp({ services: createServices({ tokenStorage }) })
}

test('a crash shows a message in place of the app', async () => {
  await crashAtLaunch()

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
})

test('the app reopens after a crash', async () => {
  await crashAtLaunch()

  await pressButton('Reopen Binstead')

  expect(screen.getByRole('heading', { name: 'Your farms' })).toBeOnTheScreen()
})
