import { createLineDecoder } from './decodeLine.web';

const CHARACTERS = ['J', 'O', 'B', '0', '1', '口'];
const ALPHABET = ['_', ...CHARACTERS, ' '];

/** A step is its certain character, with `_` for the blank, or the chances of several. */
function decode(...steps) {
  const chances = steps.flatMap((step) =>
    ALPHABET.map((text) => (typeof step === 'string' ? Number(step === text) : (step[text] ?? 0))),
  );
  return createLineDecoder(CHARACTERS.join('\n'))(Float32Array.from(chances));
}

test('repeats are one character unless a blank parts them, and Chinese is never chosen', () => {
  const { text, centres, leastConfidence } = decode(...'11_1', { 口: 0.75, 0: 0.25 });
  expect([text, centres, leastConfidence]).toEqual(['110', [0.2, 0.7, 0.9], 0.25]);
});

test('a faint space counts in a wide gap only', () => {
  const faint = { _: 0.8, ' ': 0.2 };
  expect(decode('J', faint, ...'O_B_', faint, ...'_1_1').text).toBe('JOB 11');
});

test('a doubtful zero between capitals is a letter, and a sure one stays', () => {
  expect(decode('J', { 0: 0.9, O: 0.1 }, 'B').text).toBe('JOB');
  expect(decode(...'J0B').text).toBe('J0B');
  expect(decode('1', { O: 0.9, 0: 0.1 }, '1').text).toBe('101');
});
