const { default: Sequencer } = require('@jest/test-sequencer');

/** With no cached timings Jest orders files by size, which would leave the random walk running alone at the end. */
module.exports = class LongestFirstSequencer extends Sequencer {
  sort(tests) {
    const isWalk = ({ path }) => path.endsWith('randomWalk.test.tsx');
    return [...tests.filter(isWalk), ...super.sort(tests.filter((test) => !isWalk(test)))];
  }
};
