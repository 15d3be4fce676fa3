const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { loadEnvironment } = require('./scripts/loadEnvironment.cjs');

loadEnvironment();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a change must invalidate cached transforms.
  cacheVersion: `DAWNATE_API_URL=${process.env.DAWNATE_API_URL}`,
});
