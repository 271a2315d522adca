const { withGradleProperties } = require('expo/config-plugins')

const key = 'AsyncStorage_db_size_in_MB'

/** On Android, AsyncStorage holds 6 MB by default, which a few hundred runs would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.key !== key)
    gradle.modResults = [...others, { type: 'property', key, value: '512' }]
    return gradle
  })
