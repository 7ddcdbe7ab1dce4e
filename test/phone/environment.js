const { setMaxListeners } = require('node:events');
const PhoneEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const tsx = require('tsx/cjs/api');

// Each of a document's 20 pages listens to its attempt's signal, which Node takes for a leak.
setMaxListeners(50);

/** The server and sharp need plain Node, not the globals and module resolution of a phone. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.requireOnHost = (id) =>
      id.startsWith('.') ? tsx.require(id, __filename) : require(id);
  }
};
