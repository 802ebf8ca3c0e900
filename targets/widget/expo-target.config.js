// The app's config has already loaded tsx, and set the App Group that the target inherits.
const { PALETTES } = require('../../src/shared/styles/palette');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'StramashTable',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: { ...config.ios.entitlements },
  colors: { $accent: { light: PALETTES.light.accent, dark: PALETTES.dark.accent } },
});
