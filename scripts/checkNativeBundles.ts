import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BUNDLE_BYTES = 6_500_000
const DEV_SOURCE = /^\/?(dev|e2e|testing)\//

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform)
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'))
  if (!fileName) throw new Error(`${directory} has no Hermes bundle`)
  const bundlePath = path.join(directory, fileName)

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  if (!sourceMap.sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`)
  }
  const devSources = sourceMap.sources.filter((source) => DEV_SOURCE.test(source))
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}`)
  }

  const { size } = statSync(bundlePath)
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`)
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no development file`)
}

checkBundle('ios')
checkBundle('android')
