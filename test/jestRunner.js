const { AsyncLocalStorage } = require('node:async_hooks');
const { setMaxListeners } = require('node:events');
const runFile = require('jest-circus/runner').default;
const tsx = require('tsx/cjs/api');

// Each of a document's 20 pages listens to its attempt's signal, which Node takes for a leak.
setMaxListeners(50);

// Jest leaves an AsyncLocalStorage enabled for each test file. Before Node 24 every promise pays for
// all of them, which halves a worker's speed by its last files.
const used = new Set();
const { run } = AsyncLocalStorage.prototype;
AsyncLocalStorage.prototype.run = function (...args) {
  used.add(this);
  return run.apply(this, args);
};

module.exports = (globalConfig, config, environment, ...rest) => {
  // For host.ts.
  environment.global.requireOnHost = (id) =>
    id.startsWith('.') ? tsx.require(id, __filename) : require(id);
  return runFile(globalConfig, config, environment, ...rest).finally(() => {
    used.forEach((storage) => storage.disable());
    used.clear();
  });
};
