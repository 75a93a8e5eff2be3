import { expect, test as baseTest } from '@playwright/test'

import { getButton, getField } from '../support/app'
import { waitForBinSheet } from '../support/farmScreens'

function createTour(page) {
  return {
    /** Saves the screen once two frames in a row are equal. */
    async captureFrame(name) {
      await expect(page).toHaveScreenshot(`${name}.png`, { scale: 'device' })
    },
    /** Like `captureFrame`, after loading has ended and `expectedText` is in view. */
    async captureScreen(name, expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).last().scrollIntoViewIfNeeded()
      await expect(page.getByRole('progressbar')).toHaveCount(0)
      await expect(page.getByText(/^(Load saved|Binstead Pro is active)$/)).toBeHidden()
      await this.captureFrame(name)
    },
    /** For a confirmation whose action shows a spinner until it is answered. */
    async captureConfirmation(name) {
      await getButton(page, 'Cancel').waitFor()
      await this.captureFrame(name)
    },
    /** Taps each button in turn. A string is a whole name. */
    async tapButtons(...names) {
      for (const name of names) await getButton(page, name).first().tap()
    },
    async fillFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel))
        await getField(page, label).fill(text)
    },
    async openBin(name) {
      await this.tapButtons(name)
      await waitForBinSheet(page)
    },
    async dismissFailureToast() {
      await page.getByText("It's kept in the Failed list").tap()
    },
    discardForm() {
      return this.tapButtons('Back', 'Discard')
    },
  }
}

export const test = baseTest.extend({ tour: ({ page }, provide) => provide(createTour(page)) })
