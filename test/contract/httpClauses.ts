import { Axios, type AxiosRequestConfig } from 'axios';
import { FileBody, type ByteRange } from '../../src/common/interfaces/transport';
import { encode, outcomeOf, until, type Clause, type Rig } from './rig';

function call({ platform, peer }: Rig, path: string, config: AxiosRequestConfig = {}) {
  return new Axios({ adapter: platform.http }).request<string>({ url: peer + path, ...config });
}

const logOf = async (rig: Rig): Promise<string[]> => JSON.parse((await call(rig, '/log')).data);

const upload = (rig: Rig, name: string, range?: ByteRange) =>
  call(rig, '/echo', {
    method: 'patch',
    headers: { 'Content-Type': 'application/offset+octet-stream' },
    data: new FileBody(name, range),
  });

export const httpClauses: Clause[] = [
  {
    title: 'http: carries JSON and headers, in UTF-8 both ways',
    async observe(rig) {
      const headers = { 'Content-Type': 'application/json', Authorization: 'Bearer abc' };
      const reply = await call(rig, '/echo', { method: 'post', headers, data: '"Müller €"' });
      return JSON.parse(reply.data);
    },
    expected: {
      method: 'POST',
      type: 'application/json',
      authorization: 'Bearer abc',
      text: '"Müller €"',
      bytes: 13,
    },
  },
  {
    title: 'http: sends a page file whole',
    async observe(rig) {
      const { page } = await encode(rig, 'orientation-1.jpg');
      await rig.platform.files.keep(page, 'a.jpg');
      const { method, type, bytes } = JSON.parse((await upload(rig, 'a.jpg')).data);
      return [method, type, bytes - page.bytes];
    },
    expected: ['PATCH', 'application/offset+octet-stream', 0],
  },
  {
    title: 'http: sends a range of a page file',
    async observe(rig) {
      const { page } = await encode(rig, 'orientation-1.jpg');
      await rig.platform.files.keep(page, 'a.jpg');
      const sent = async (start: number, end: number) => {
        const { bytes, firstBytes } = JSON.parse((await upload(rig, 'a.jpg', { start, end })).data);
        return [bytes, firstBytes];
      };
      return [await sent(0, 100), await sent(page.bytes - 2, page.bytes)];
    },
    // A JPEG's first and last markers.
    expected: [
      [100, 'ffd8'],
      [2, 'ffd9'],
    ],
  },
  {
    title: 'http: answers HEAD with its headers and no body',
    async observe(rig) {
      const { status, headers, data } = await call(rig, '/busy', { method: 'head' });
      return [status, Object.keys(headers).some((name) => /^retry-after$/i.test(name)), data];
    },
    expected: [429, true, ''],
  },
  {
    title: 'http: names a missing page file, and sends nothing',
    observe: async (rig) => [await outcomeOf(upload(rig, 'gone.jpg')), await logOf(rig)],
    expected: ['missingFile', []],
  },
  {
    title: 'http: resolves with any status, its headers and its body as text',
    async observe(rig) {
      const busy = await call(rig, '/busy');
      const unchanged = await call(rig, '/unchanged', { headers: { 'If-None-Match': '"1"' } });
      const latin1 = await call(rig, '/latin1');
      const retryAfter = Object.entries(busy.headers).find(([name]) => /^retry-after$/i.test(name));
      return [
        [busy.status, retryAfter?.[1], busy.data],
        [unchanged.status, unchanged.data],
        [latin1.status, latin1.data.slice(0, 12)],
      ];
    },
    expected: [
      [429, '7', 'Later'],
      [304, ''],
      [200, '<p>Connexion'],
    ],
  },
  {
    title: 'http: follows no redirect',
    async observe(rig) {
      const { status } = await call(rig, '/moved', { headers: { Authorization: 'Bearer abc' } });
      return [Math.floor(status / 100), await logOf(rig)];
    },
    expected: [3, ['/moved']],
  },
  {
    title: 'http: keeps no cache',
    observe: async (rig) => [(await call(rig, '/count')).data, (await call(rig, '/count')).data],
    expected: ['1', '2'],
  },
  {
    title: 'http: hangs up when aborted',
    async observe(rig) {
      const controller = new AbortController();
      const outcome = outcomeOf(call(rig, '/stall', { signal: controller.signal }));
      await until(async () => (await logOf(rig)).length === 1);
      controller.abort();
      await until(async () => (await logOf(rig)).length > 1);
      return [await outcome, await logOf(rig)];
    },
    expected: ['rejected', ['/stall', 'hung up']],
  },
  {
    title: 'http: a cut connection rejects with no named cause',
    observe: (rig) => outcomeOf(call(rig, '/cut')),
    expected: 'rejected',
  },
];
