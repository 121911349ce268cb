module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as name from`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
