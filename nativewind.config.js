/** Options of `withNativeWind`, shared by the phone build and the browser preview. */
module.exports = {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
