const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/**
 * The preset's own transformer, but with one cache for both platforms, since Babel needs half a
 * minute for each. Outside a release build, the platform changes only `process.env.EXPO_OS`.
 */
exports.createTransformer = ({ transformer, options }) => {
  const { createTransformer } = require(transformer);
  const own = createTransformer(options);
  const shared = createTransformer({ ...options, caller: { ...options.caller, platform: 'ios' } });
  return {
    getCacheKey: own.getCacheKey,
    process(source, file, jestOptions) {
      if (source.includes('EXPO_OS')) return own.process(source, file, jestOptions);
      const key = shared.getCacheKey(source, file, { ...jestOptions, configString: '' });
      const cached = path.join(jestOptions.config.cacheDirectory, 'shared-babel', key);
      if (existsSync(cached)) return JSON.parse(readFileSync(cached, 'utf8'));
      const result = shared.process(source, file, jestOptions);
      mkdirSync(path.dirname(cached), { recursive: true });
      writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
      renameSync(`${cached}.${process.pid}`, cached);
      return result;
    },
  };
};
