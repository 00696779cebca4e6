const { createMetroConfig } = require('../createMetroConfig');

const config = createMetroConfig(__dirname);
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
