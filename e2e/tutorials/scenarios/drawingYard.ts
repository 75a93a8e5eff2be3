import { expect } from '@playwright/test'

import { createFarm } from '../../support/api'
import { getButton } from '../../support/app'
import { openLayout } from '../../support/layout'
import { recordTutorial } from '../recorder/recordTutorial'

recordTutorial('drawing-a-yard', async (page, recorder) => {
  const roundBins = getButton(page, 'Round bin, Set up')
  await openLayout(page, await createFarm())

  await recorder.showCaption('In Layout, drag a bin onto the map.')
  await recorder.dragControl(getButton(page, 'Add round bin'), { x: 116, y: 215 })

  await recorder.showCaption('Add roads and sheds, so it looks like your yard.')
  await recorder.dragControl(getButton(page, 'Add road'), { x: 196, y: 285 })
  await recorder.dragControl(getButton(page, 'Add shed'), { x: 130, y: 372 })
  await recorder.dragControl(getButton(page, 'Add dryer'), { x: 310, y: 430 })

  await recorder.showCaption('Drag anything to move it. It saves as you drop.')
  await recorder.dragControl(getButton(page, 'Dryer'), { x: 245, y: 345 })

  await recorder.showCaption('Press and hold to rotate, duplicate or delete.')
  await recorder.longPressControl(roundBins)

  await recorder.showCaption('Duplicate makes a row of bins in a few taps.')
  await recorder.tapControl(getButton(page, 'Duplicate'))
  await recorder.tapControl(getButton(page, 'Duplicate'))
  await expect(roundBins).toHaveCount(3)

  await recorder.showCaption('Pinch to zoom. Tap a bin to enter its size.')
  await recorder.captureThumbnail(getButton(page, 'Road'), 8)
})
