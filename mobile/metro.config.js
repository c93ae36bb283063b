const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../schemas'));
// Both are inlined into cached modules, so a change to either would otherwise be ignored.
config.cacheVersion = JSON.stringify([
	require('./app.json'),
	process.env.EXPO_PUBLIC_API_URL || '',
]);

module.exports = withNativeWind(config, {
	input: './global.css',
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
