import { expect } from '@playwright/test'

import { readSignInCode } from './api'
import { API_PORT, API_URL } from './settings'

// Covered screens stay in the page, so each locator keeps only what is visible.

export function getByRole(page, role, name) {
  return page.getByRole(role, { name, exact: true })
}

export function getButton(page, name) {
  return getByRole(page, 'button', name)
}

export function getField(page, name) {
  return getByRole(page, 'textbox', name)
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

export async function launchApp(page, path = '/') {
  await page.goto(`${path}?apiPort=${API_PORT}`)
}

/** Waits until the mounted views have received `onLayout`, on which their gestures depend. */
export async function waitForLayoutEvents(page) {
  await page.evaluate(async () => {
    // React Native for Web measures in a ResizeObserver, and calls `onLayout` from a timer.
    await new Promise((resolve) => new ResizeObserver(resolve).observe(document.body))
    await new Promise((resolve) => setTimeout(resolve))
    await new Promise(requestAnimationFrame)
  })
}

export async function signInWithCode(page, email) {
  await getField(page, 'Email address').fill(email)
  await getButton(page, 'Email me a code').tap()
  await expect(getField(page, '6-digit code')).toBeVisible()
  await getField(page, '6-digit code').fill(await readSignInCode(email))
}

/** Starts the app with `account` signed in, as on a phone that was used before. */
export async function openApp(page, account) {
  const { data: user } = await account.api.get('/me')
  await page.goto('/metadata.json')
  await page.evaluate(
    (session) => {
      localStorage.setItem('binstead.sessionToken', session.token)
      localStorage.setItem('binstead/v1/user', JSON.stringify(session.user))
    },
    { token: account.token, user },
  )
  await launchApp(page)
}

export async function openFarm(page, farm, account = farm.owner) {
  await openApp(page, account)
  await page.getByRole('button', { name: farm.name }).tap()
  await expect(getButton(page, 'Farm settings')).toBeVisible()
}

/** Cuts the API off but not the bundle, so the app can restart with no connection. */
export async function blockApi(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort())
}

export async function unblockApi(page) {
  await page.unroute(`${API_URL}/**`)
}

/** The server handles the next such request, but the app gets no response. */
export async function dropNextResponse(page, method, urlPattern) {
  let hasDropped = false
  await page.route(urlPattern, async (route) => {
    if (hasDropped || route.request().method() !== method) return route.fallback()
    hasDropped = true
    await route.fetch()
    await route.abort()
  })
}
