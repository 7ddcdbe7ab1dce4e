const { availableParallelism } = require('node:os');
const { compileWithBabel, describePhoneProject } = require('./test/phone/jestProject');

const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{src,server,scripts,test}/**/*.test.ts', '!**/*.{phone,long}.test.ts'],
  moduleNameMapper: { '^\\.[./]*/(server/)?testing$': '<rootDir>/test/node/hostedTesting.ts' },
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  // These are published as ES modules only, which Jest cannot require.
  transformIgnorePatterns: [
    '/node_modules/(?!fastify-type-provider-zod|@inquirer|@peculiar|asn1js|fontkit|restructure|linebreak|unicode-|brotli|dfa|@libpdf|@scure|@noble|png-js|fast-xml-builder|content-disposition|cookie|@fastify/cookie)',
  ],
};
const android = describePhoneProject('android');

module.exports = {
  testTimeout: 30_000,
  // Tests often wait for the disk or a timer, so three workers keep two cores busy.
  maxWorkers: Math.max(3, availableParallelism() - 1),
  // On two busy cores a worker needs more than the usual half second to end.
  workerGracefulExitTimeout: 5000,
  testSequencer: '<rootDir>/test/jestSequencer.js',
  projects: [
    node,
    describePhoneProject('ios'),
    {
      ...android,
      // The main job, and the tests of code that differs between the platforms.
      testMatch: [
        '<rootDir>/{src,test}/**/*.phone.test.ts',
        '<rootDir>/{src,test}/**/{acceptance,nativeTraps,CameraView}.test.tsx',
      ],
    },
    // `npm run test:long` runs these two, and `npm test` the others.
    { ...node, displayName: 'long-node', testMatch: ['<rootDir>/**/*.long.test.ts'] },
    { ...android, displayName: 'long-android', transform: compileWithBabel('android') },
  ].map((project) => ({
    ...project,
    testRunner: '<rootDir>/test/jestRunner.js',
    // The sandbox looks up a global slowly, and inner loops use these.
    sandboxInjectedGlobals: ['Math', 'Object', 'Array'],
  })),
};
