const Sequencer = require('@jest/test-sequencer').default;

// Left to Jest, the simulation would run last and alone, and both phone presets would start at once
// and compile the same files.
const START_WITH = [/node .*simulation\.test/, /ios .*acceptance\.test/];

const goesFirst = ({ context, path }) =>
  START_WITH.some((pattern) => pattern.test(`${context.config.displayName.name} ${path}`));

module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => goesFirst(b) - goesFirst(a));
  }
};
