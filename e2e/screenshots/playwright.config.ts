import { createToolConfig } from '../support/createToolConfig'

export default createToolConfig('screenshots', {
  updateSnapshots: 'all',
  snapshotPathTemplate: '../../screenshots/{projectName}/{testFileBaseName}-{arg}{ext}',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: '390x844', use: { viewport: { width: 390, height: 844 } } },
    { name: '320x568', use: { viewport: { width: 320, height: 568 } } },
    { name: '430x932', use: { viewport: { width: 430, height: 932 } } },
  ],
})
