import { getButton, openFarm } from './app'

export async function openMembers(page, farm, account = farm.owner) {
  await openFarm(page, farm, account)
  await getButton(page, 'Members').tap()
}

/** Returns every key and value that the app has stored. */
export function readStoredText(page) {
  return page.evaluate(() => JSON.stringify(localStorage))
}
