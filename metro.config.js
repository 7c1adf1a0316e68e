const config = require('expo/metro-config').getDefaultConfig(__dirname);

// A DOM component is compiled with its absolute path, so checkouts must not share a cache.
config.cacheVersion = __dirname;
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/].flat();

module.exports = config;
