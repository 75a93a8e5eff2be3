import { screen } from '@testing-library/react-native'

import { createUser } from '@/testing/factories'
import { createErrorReply, mockApi } from '@/testing/mockApi'
import { fillField, pressButton, renderApp } from '@/testing/renderApp'
import { requestCode, signInWithCode } from '@/testing/signIn'

beforeEach(() => renderApp({ user: null }))

test('an invalid email is named beside its field', async () => {
  await requestCode('sam@example')

  expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid email/)
})

test('the email is trimmed and lowercased', async () => {
  await requestCode(' Sam@Example.com ')

  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ email: 'sam@example.com' })
})

test('a pasted code with a space signs in', async () => {
  await signInWithCode(createUser(), '123 456')

  expect(screen.getByRole('heading', { name: 'Your farms' })).toBeOnTheScreen()
})

test('a first sign-in asks for a name', async () => {
  await signInWithCode(createUser({ displayName: null }))

  expect(screen.getByLabelText('Your name')).toBeOnTheScreen()
})

test('a refused code reads as expired', async () => {
  mockApi.onPost('/auth/verify').reply(() => createErrorReply(400, 'codeExpired'))
  await requestCode()

  await fillField('6-digit code', '123456')

  expect(screen.getByRole('alert')).toHaveTextContent(/The code has expired/)
})

test('a new code can be requested', async () => {
  await requestCode()

  await pressButton('Send a new code')

  expect(mockApi.history.post).toHaveLength(2)
})
