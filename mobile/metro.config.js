const { getDefaultConfig } = require('expo/metro-config');

const { subsetIcons } = require('./scripts/subsetIcons');

module.exports = subsetIcons().then(() => getDefaultConfig(__dirname));
