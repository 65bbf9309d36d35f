const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const STORES = ['root', 'file', 'database', 'sharedpref'];
const DOMAINS = [...STORES, ...STORES.map((store) => `device_${store}`), 'external'];
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES = { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } };

/** From Android 12, a transfer to a new phone ignores `allowBackup` and obeys only these rules. */
module.exports = function withNoBackup(config) {
  config = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      await XML.writeXMLAsync({ path: path.join(folder, 'no_extraction.xml'), xml: RULES });
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/no_extraction',
    });
    return mod;
  });
};
