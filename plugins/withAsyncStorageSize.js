const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * Raises AsyncStorage's 6 MB limit on Android, which the farm cache and the queue share.
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    )
    return gradleConfig
  })
}
