const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro serves watched directories over HTTP, so the server's directory must stay out.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines HOLEWARD_API_URL, so a cached transform is valid for one value only.
  cacheVersion: process.env.HOLEWARD_API_URL ?? '',
  resolver: { resolveRequest },
});
