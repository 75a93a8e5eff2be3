const { getDefaultConfig } = require('expo/metro-config')
const path = require('node:path')

// The dev server listens on PORT, and only EXPO_PUBLIC_ variables reach the app.
process.env.EXPO_PUBLIC_API_PORT = process.env.PORT || '8000'

const config = getDefaultConfig(__dirname)

config.watchFolders = [path.resolve(__dirname, '..')]
config.resolver.blockList = require('../metro.config').resolver.blockList

module.exports = config
