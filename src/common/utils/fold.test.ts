import { fold } from './fold';

test.each([
  ['O’Hara’s', "o'hara's"],
  ['SØNDERGAARD', 'sondergaard'],
  ['Łódź  Straße ', 'lodz strasse'],
  ['İZMİR', 'ızmır'],
  ['ΟΔΟΣ', 'οδός'],
  ['７７–٢٠٤', '77-204'],
  ['\u200fشركة', 'شَرِكة'],
])('%s is %s', (typed, listed) => {
  expect(fold(typed)).toBe(fold(listed));
});

test('punctuation and other scripts still tell names apart', () => {
  expect(fold('a.b')).not.toBe(fold('ab'));
  expect(fold('東京')).not.toBe(fold('京都'));
});
