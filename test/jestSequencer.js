const Sequencer = require('@jest/test-sequencer').default;

// With no timings yet Jest starts with the largest files, so these small, slow ones would run last
// and alone.
const goesFirst = ({ path }) => /[\\/]simulation[\\/]|acceptance\.test/.test(path);

module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => goesFirst(b) - goesFirst(a));
  }
};
