const { getDefaultConfig } = require('expo/metro-config')
const tsx = require('tsx/cjs/api')

const config = getDefaultConfig(__dirname)

// The browser preview reads other sites through its own server. Nothing of this is bundled.
config.server.enhanceMiddleware = (metro) => tsx.require('./scripts/preview/bridge.ts', __filename).withBridge(metro)

module.exports = config
