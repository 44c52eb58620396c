const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The web build ships its QR reader's WebAssembly, so that scanning works offline.
config.resolver.assetExts.push('wasm')

module.exports = config
