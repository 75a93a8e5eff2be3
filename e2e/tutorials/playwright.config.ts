import { createToolConfig } from '../support/createToolConfig'
import { PIXEL_RATIO, VIEWPORT } from './recorder/format'

export default createToolConfig('tutorials', {
  use: { viewport: VIEWPORT, deviceScaleFactor: PIXEL_RATIO },
})
