module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl uses static class blocks, which the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, so import() has to become require().
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
