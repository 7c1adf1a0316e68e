const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.watchFolders = [require('node:path').resolve(__dirname, '../..')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/].flat();

module.exports = config;
