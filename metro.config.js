const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so launch pays for the Day view alone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Russian text is a third of the size as UTF-8 than as escapes.
config.transformer.minifierConfig.output.ascii_only = false;

// Without inlineRem, phones would be spaced 12% tighter than the browser.
module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
