const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const { version } = require('./package.json');

// The root that Expo was started in: this folder, or dev/.
const config = getDefaultConfig(process.cwd());

// The web bundle inlines the app config, and Metro would otherwise serve an earlier one.
config.cacheVersion = `${version} ${process.env.FEED_URL}`;

module.exports = withNativewind(config, {
  disableTypeScriptGeneration: true,
  // Only our own primitives take classes, so libraries' views skip the styling runtime.
  globalClassNamePolyfill: false,
});
