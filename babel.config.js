module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // A locale file is evaluated only when its language is first used.
      {
        lazyImportExportTransform: specifier =>
          specifier.startsWith('./locales/'),
      },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
