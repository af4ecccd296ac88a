const { getDefaultConfig } = require('expo/metro-config');

const { subsetIcons } = require('./scripts/subsetIcons');

module.exports = subsetIcons().then(() => {
  const config = getDefaultConfig(__dirname);

  // Metro leaves one core free, which on a small machine is half of it.
  return { ...config, maxWorkers: Math.max(2, config.maxWorkers) };
});
