import { connectProblemText } from '../format/connectProblem';
import { connectProblems } from '../strings/problems';
import { readAddress } from './address';

test.each([
  ['https://docs.example.com', 'https://docs.example.com'],
  ['  HTTPS://Docs.Example.COM/ ', 'https://docs.example.com'],
  ['docs. example. com', 'https://docs.example.com'],
  ['docs.example.com:8443/A/b//', 'https://docs.example.com:8443/A/b'],
  ['https:docs.example.com:443', 'https://docs.example.com'],
  ['https//docs.example.com', 'https://docs.example.com'],
  ['https://docs.example.com/capture/index.html#/outbox', 'https://docs.example.com/capture'],
  ['https://docs.example.com/api/v1/', 'https://docs.example.com'],
  ['[::1]:8443', 'https://[::1]:8443'],
  ['Bücher.example', 'https://xn--bcher-kva.example'],
  ['\u200fДокументы.рф:٨٤٤٣/é', 'https://xn--d1acoigc6ae0f.xn--p1ai:8443/%C3%A9'],
  ['ｈｔｔｐｓ：／／例え。jp', 'https://xn--r8jz45g.jp'],
  ['١٠.٠.٠.٧', 'https://10.0.0.7'],
  ['field–docs.example.com', 'https://field-docs.example.com'],
  ['httpd.example.com', 'https://httpd.example.com'],
])('%s is %s', (typed, baseUrl) => {
  expect(readAddress(typed, null)).toEqual({ baseUrl });
});

test.each([
  'http://a.example',
  ' HTTP://a.example',
  'Http:/a.example',
  'http//a',
  'ftp://a.example',
])('%s is refused as not HTTPS', (typed) =>
  expect(connectProblemText(readAddress(typed, null))).toBe(connectProblems.notHttps),
);

test.each(['https://', 'me:secret@a.example', 'a.example:99999', 'a..example', 'a'.repeat(3000)])(
  'bad address %# is refused',
  (typed) => expect(connectProblemText(readAddress(typed, null))).toBe(connectProblems.notAddress),
);

test('a browser keeps to the origin that served it', () => {
  const home = 'https://docs.example.com/capture';
  expect(readAddress('DOCS.example.com/capture/', home)).toEqual({ baseUrl: home });
  expect(connectProblemText(readAddress('docs.example.com:8443', home))).toEqual(
    connectProblems.otherOrigin(home),
  );
});
