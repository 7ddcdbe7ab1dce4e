const PhoneEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const tsx = require('tsx/cjs/api');

/** The server and sharp need plain Node, not the globals and module resolution of a phone. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.requireOnHost = (id) =>
      id.startsWith('.') ? tsx.require(id, __filename) : require(id);
  }
};
