const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  IOSConfig,
  withAppDelegate,
  withFinalizedMod,
  withXcodeProject,
} = require('expo/config-plugins');
const replaceOnce = require('./replaceOnce');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const DEBUG_PLIST = 'Info-Debug.plist';

const NO_URL_CACHE = `    // The shared cache would write requests to disk, with their tokens and passwords.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)

`;

/** @type {ConfigPlugin} */
const withoutUrlCache = (config) =>
  withAppDelegate(config, (mod) => {
    const swift = mod.modResults;
    swift.contents = replaceOnce(swift.contents, /(?= {4}let delegate = )/, NO_URL_CACHE);
    return mod;
  });

/**
 * Metro serves the code over plain HTTP. Only a copy of Info.plist for debug builds allows that.
 * @type {ConfigPlugin}
 */
const withCleartextInDebugOnly = (config) => {
  config = withXcodeProject(config, (mod) => {
    const { projectName } = mod.modRequest;
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
      buildConfiguration: 'Debug',
    });
    buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_PLIST}"`;
    return mod;
  });
  return withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const folder = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const plist = replaceOnce(
        await readFile(path.join(folder, 'Info.plist'), 'utf8'),
        /( *)<key>NSAllowsArbitraryLoads<\/key>/,
        '$1<key>NSAllowsLocalNetworking</key>\n$1<true/>\n$&',
      );
      await writeFile(path.join(folder, DEBUG_PLIST), plist);
      return mod;
    },
  ]);
};

/** @type {ConfigPlugin} */
module.exports = (config) => withCleartextInDebugOnly(withoutUrlCache(config));
