const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Android ignores the authorities that a company installs unless the app trusts `user` ones.
 * @param {boolean} cleartext
 * @returns {string}
 */
const networkSecurity = (cleartext) => `<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
const DATA_EXTRACTION = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>`;

const RESOURCES = {
  'main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION,
  'main/res/xml/network_security_config.xml': networkSecurity(false),
  // Metro serves the code over plain HTTP.
  'debug/res/xml/network_security_config.xml': networkSecurity(true),
  'debugOptimized/res/xml/network_security_config.xml': networkSecurity(true),
};

// ML Kit finds the uploader of its usage statistics through this service.
const REMOVED_SERVICES = [
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
];

// These two claim the same authority, and the app shares files through neither.
const REMOVED_PROVIDERS = [
  'com.ReactNativeBlobUtil.Utils.FileProvider',
  'com.reactnative.ivpusic.imagepicker.IvpusicImagePickerFileProvider',
];

/** @type {(name: string) => object} */
const removal = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, {
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    Object.assign(application, {
      service: REMOVED_SERVICES.map(removal),
      provider: REMOVED_PROVIDERS.map(removal),
    });
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, xml] of Object.entries(RESOURCES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);
};
