const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are written into the code as it is built. Left out of the cache's key, a changed one would be ignored.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = config;
