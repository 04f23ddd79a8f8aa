const { withAppBuildGradle } = require('expo/config-plugins');

// The template signs releases with the public debug key. Android updates an app only under the same key, and
// uninstalling erases the diary, so a release is signed with the maintainer's own key or not at all.
const SIGNING = `
android {
    if (project.hasProperty('DIARY_KEYSTORE')) {
        signingConfigs.create('diary') {
            storeFile file(project.property('DIARY_KEYSTORE'))
            storePassword project.property('DIARY_KEYSTORE_PASSWORD')
            keyAlias 'diary'
            keyPassword project.property('DIARY_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('diary')
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });
