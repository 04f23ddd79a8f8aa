const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

// Android 15 measures text by its glyphs' bounds and React Native does not, which can clip a label's last word.
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return mod;
  });
