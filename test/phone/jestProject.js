/** A phone's Babel needs two minutes for the libraries that the tests load, and swc a few seconds. */
function compileWithSwc(platform) {
  const swc = (parser) => {
    const globals = { envs: { EXPO_OS: JSON.stringify(platform) } };
    const transform = { react: { runtime: 'automatic' }, optimizer: { simplify: false, globals } };
    return ['@swc/jest', { jsc: { parser, transform } }];
  };
  return {
    '\\.m?jsx?$': swc({ syntax: 'flow', jsx: true, all: true, components: true, enums: true }),
    '\\.ts$': swc({ syntax: 'typescript' }),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
  };
}

/** The preset's own compiler, which by itself leaves out `.mjs`. */
exports.compileWithBabel = (platform) => ({
  '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'],
});

exports.describePhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/{src,test}/**/*.phone.test.ts'],
  setupFiles: [
    '<rootDir>/test/phone/withoutNodeExtras.js',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  transform: compileWithSwc(platform),
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@libpdf|@noble|@scure|lucide|zustand)',
    '/node_modules/@react-native/babel-preset/',
  ],
});
