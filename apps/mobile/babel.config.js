// gifted-charts' LinearGradient module throws on evaluation; defer it until first use.
const isLazyImport = specifier => specifier.endsWith('/common/LinearGradient');

const isPhoneBuild = api => !api.env('test') && api.caller(caller => caller?.platform) !== 'web';

module.exports = api => ({
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: isLazyImport }]],
  plugins: [
    ['transform-inline-environment-variables', { include: ['HOLEWARD_API_URL'] }],
    // Worklet source maps double the plugin's cost, and only a phone's runtime reads them.
    ['react-native-worklets/plugin', { disableSourceMaps: !isPhoneBuild(api) }],
  ],
});
