module.exports = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babel = ['<rootDir>/test/phone/sharedBabel.js', { transformer, options }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/{src,test}/**/*.phone.test.ts'],
    setupFiles: [
      '<rootDir>/test/phone/withoutNodeExtras.js',
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@libpdf|@noble|@scure|lucide|zustand)',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};
