import { buildSubmission } from './submission';

test('the words of twenty dense pages in any script fit the call, and every page keeps some', () => {
  const pages = Array.from({ length: 20 }, (_, at) => ({ id: `${at}`, uploadedRef: `${at}` }));
  const line = { text: '請求書 "№" '.repeat(12), box: [0.123, 0.123, 0.123, 0.123] };
  const texts = pages.map(() => ({ lines: Array(400).fill(line) }));
  const submission = buildSubmission(
    { kind: 'ap_invoice', routing: {}, suggestedKeys: [], pages },
    texts,
  );
  expect(Buffer.byteLength(JSON.stringify(submission))).toBeLessThan(82_000);
  expect(Math.min(...submission.pageTexts.map(({ lines }) => lines.length))).toBeGreaterThan(10);
});
