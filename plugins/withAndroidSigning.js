const { rm } = require('node:fs/promises');
const path = require('node:path');
const { withAppBuildGradle, withDangerousMod } = require('expo/config-plugins');
const replaceOnce = require('./replaceOnce');

const SIGNING_CONFIGS = `    // The builder's own key, from Gradle properties. Without one, a release is left unsigned.
    signingConfigs {
        if (findProperty('FIELD_CAPTURE_KEYSTORE')) {
            release {
                storeFile file(findProperty('FIELD_CAPTURE_KEYSTORE'))
                storePassword findProperty('FIELD_CAPTURE_KEYSTORE_PASSWORD')
                keyAlias findProperty('FIELD_CAPTURE_KEY_ALIAS')
                keyPassword findProperty('FIELD_CAPTURE_KEY_PASSWORD')
            }
        }
    }`;

/**
 * The template signs releases with a debug key that everyone has. That key goes altogether: debug
 * builds then use the one that Android's tools make for each builder.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  config = withAppBuildGradle(config, (mod) => {
    const gradle = mod.modResults;
    gradle.contents = replaceOnce(
      gradle.contents,
      /(?<= {8}release \{\n)[^}]*?signingConfig signingConfigs\.debug/,
      "            signingConfig signingConfigs.findByName('release')",
    );
    gradle.contents = replaceOnce(
      gradle.contents,
      / {4}signingConfigs \{[^}]*\}\s*\}/,
      SIGNING_CONFIGS,
    );
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      await rm(path.join(mod.modRequest.platformProjectRoot, 'app/debug.keystore'));
      return mod;
    },
  ]);
};
