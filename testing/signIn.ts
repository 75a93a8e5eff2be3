import { createReply, mockApi } from './mockApi'
import { fillField, pressButton } from './renderApp'

// Both start on the sign-in screen.

export async function requestCode(email = 'sam@example.com') {
  mockApi.onPost('/auth/request').reply(204)
  await fillField('Email address', email)
  await pressButton('Email me a code')
}

export async function signInWithCode(user, code = '123456') {
  mockApi.onPost('/auth/verify').reply(() => createReply({ token: 'token', user }))
  await requestCode(user.email)
  await fillField('6-digit code', code)
}
