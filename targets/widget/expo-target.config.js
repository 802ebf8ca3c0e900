// The app's config has already loaded tsx, and set the App Group that the target inherits.
const { PALETTES } = require('../../src/shared/styles/palette');

const colour = (token) => ({ light: PALETTES.light[token], dark: PALETTES.dark[token] });

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'StramashTable',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: { ...config.ios.entitlements },
  colors: { $accent: colour('accent'), $widgetBackground: colour('card') },
});
