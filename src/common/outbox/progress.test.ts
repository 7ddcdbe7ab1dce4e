import { createProgress } from './progress';

it('counts the bytes of a page that the server dropped anew, but only twice', () => {
  const progress = createProgress();
  const offsets = [600, 600, 0, 100, 0, 50, 0, 50, 51];

  expect(offsets.filter((offset) => progress.record('page', offset))).toEqual([600, 100, 50, 51]);
});
