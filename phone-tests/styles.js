// Stands in for Metro's CSS step, so that the tests run with the styles that a phone gets.
const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { Platform } = require('react-native');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

require('react-native-css-interop/dist/runtime/components');

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--no-autoprefixer', '--input', 'src/theme/global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  },
);

const compiled = cssToReactNativeRuntime(css.toString(), { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
injectData(compiled);

module.exports = { compiled };
