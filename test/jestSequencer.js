const Sequencer = require('@jest/test-sequencer').default;

const isLongest = ({ path }) => path.endsWith('simulation.test.ts');

/** With no earlier timings Jest goes by file size, and would run the simulation last and alone. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isLongest(b) - isLongest(a));
  }
};
