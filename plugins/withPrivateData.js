const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const DEVICE_DOMAINS = ['device_root', 'device_file', 'device_database', 'device_sharedpref'];
const everything = { exclude: [...DOMAINS, ...DEVICE_DOMAINS].map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, allowBackup="false" still lets the system copy an app's data to another device. */
const withNoTransfer = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });

const STARTUP_PROVIDER = 'androidx.startup.InitializationProvider';

/** AppCompat brings emoji2, which at every launch asks Play services to download a font. */
const withNoEmojiFont = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const provider = {
      $: {
        'android:name': STARTUP_PROVIDER,
        'android:authorities': '${applicationId}.androidx-startup',
        'android:exported': 'false',
        'tools:node': 'merge',
      },
      'meta-data': [{ $: { 'android:name': 'androidx.emoji2.text.EmojiCompatInitializer', 'tools:node': 'remove' } }],
    };
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== STARTUP_PROVIDER),
      provider,
    ];
    return mod;
  });

/** A debug build needs INTERNET to reach Metro. Its own manifest outranks the main one, which removes it. */
async function allowMetro(manifestPath) {
  const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const name = 'android.permission.INTERNET';
  const others = (xml.manifest['uses-permission'] ?? []).filter((item) => item.$['android:name'] !== name);
  xml.manifest['uses-permission'] = [...others, { $: { 'android:name': name, 'tools:node': 'replace' } }];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, xml);
}

const withFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const source = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({
        path: path.join(source, 'main/res/xml/data_extraction_rules.xml'),
        xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
      });
      for (const variant of fs.readdirSync(source).filter((name) => name.startsWith('debug'))) {
        await allowMetro(path.join(source, variant, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);

module.exports = (config) => withFiles(withNoEmojiFont(withNoTransfer(config)));
