// gifted-charts' LinearGradient module throws on evaluation; defer it until first use.
const isLazyImport = specifier => specifier.endsWith('/common/LinearGradient');

module.exports = {
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: isLazyImport }]],
  plugins: [
    ['transform-inline-environment-variables', { include: ['HOLEWARD_API_URL'] }],
    'react-native-worklets/plugin',
  ],
};
