const { availableParallelism } = require('node:os');
const phone = require('./test/phone/jestProject');

module.exports = {
  testTimeout: 30_000,
  // Tests often wait for the disk or a timer, so three workers keep two cores busy.
  maxWorkers: Math.max(3, availableParallelism() - 1),
  // On two busy cores a worker needs more than the usual half second to end.
  workerGracefulExitTimeout: 5000,
  testSequencer: '<rootDir>/test/jestSequencer.js',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,server,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.ts$'],
      moduleNameMapper: { '^\\.[./]*/(server/)?testing$': '<rootDir>/test/node/hostedTesting.ts' },
      transform: { '\\.m?[jt]s$': '@swc/jest' },
      // These are published as ES modules only, which Jest cannot require.
      transformIgnorePatterns: [
        '/node_modules/(?!fastify-type-provider-zod|@inquirer|@peculiar|asn1js|fontkit|restructure|linebreak|unicode-|brotli|dfa|@libpdf|@scure|@noble|png-js|fast-xml-builder|content-disposition|cookie|@fastify/cookie)',
      ],
    },
    phone('ios'),
    phone('android'),
  ].map((project) => ({
    ...project,
    testRunner: '<rootDir>/test/jestRunner.js',
    // The sandbox looks up a global slowly, and inner loops use these.
    sandboxInjectedGlobals: ['Math', 'Object', 'Array'],
  })),
};
