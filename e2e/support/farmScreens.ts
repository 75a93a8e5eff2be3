import { expect } from '@playwright/test'

import { getButton, getField, openFarm } from './app'

export function getRow(page, name) {
  return page.getByRole('button', { name })
}

/** The sheet rests off screen until it is measured. A tap would scroll to it there, and miss. */
export async function waitForBinSheet(page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 })
}

export async function openFirstBin(page, farm, account = farm.owner) {
  await openFarm(page, farm, account)
  await getButton(page, 'All bins').tap()
  await getRow(page, /^Bin 1/).tap()
  await waitForBinSheet(page)
}

export async function chooseGrain(page, grainName) {
  await getRow(page, /^Grain:/).tap()
  await getButton(page, grainName).tap()
}

/** From Farm home, on a farm with one bin. An empty bin needs `grainName`. */
export async function saveNewLoad(page, bushels, grainName = null) {
  await getButton(page, 'New load').tap()
  await getField(page, 'Bushels').fill(bushels)
  if (grainName) await chooseGrain(page, grainName)
  await getButton(page, 'Save load').tap()
}
