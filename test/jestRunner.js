// Jest leaves an AsyncLocalStorage enabled for each test file. Before Node 24 every promise pays for
// all of them, which halves a worker's speed by its last files.
const { AsyncLocalStorage } = require('node:async_hooks');
const runFile = require('jest-circus/runner').default;

const used = new Set();
const { run } = AsyncLocalStorage.prototype;
AsyncLocalStorage.prototype.run = function (...args) {
  used.add(this);
  return run.apply(this, args);
};

module.exports = (...args) =>
  runFile(...args).finally(() => {
    used.forEach((storage) => storage.disable());
    used.clear();
  });
