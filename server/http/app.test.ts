import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync } from 'node:zlib';
import { profileSchema } from '../../src/common/api/protocol';
import { Database } from '../store/database';
import { serverForEachTest } from '../../test/server/serverForEachTest';

const webRoot = mkdtempSync(path.join(tmpdir(), 'capture-web-'));
mkdirSync(path.join(webRoot, 'assets'));
writeFileSync(path.join(webRoot, 'index.html'), '<title>app</title>');
writeFileSync(path.join(webRoot, 'assets/app-1.js'), 'run()');
writeFileSync(path.join(webRoot, 'assets/app-1.js.br'), brotliCompressSync('run()'));
afterAll(() => rmSync(webRoot, { recursive: true }));

const t = serverForEachTest({ webRoot });
const profile = (headers?) => t.phone.call('GET', '/profile', undefined, headers);

test('the server names itself to anyone, with an id that outlives a restart', async () => {
  const { json } = await t.stranger().call('GET', '/info');
  expect(json).toEqual({
    serverName: 'Field Capture',
    apiVersion: '1.2',
    serverId: expect.any(String),
  });
  await t.server.restart();
  expect((await t.stranger().call('GET', '/info')).json).toEqual(json);
});

test('a failure is logged with its stack, which the client does not see', async () => {
  const db = new Database(t.server.data.database);
  db.run('DROP TABLE setups');
  db.close();
  const reply = await profile();
  expect(reply.json.reason).toBe('server_error');
  expect(reply.bytes.toString()).not.toContain('setups');
  expect(t.server.logged.join()).toMatch(/no such table: setups.*\\n +at .*setups\.ts/);
});

test('it does not speak plain HTTP', async () => {
  const plain = new Promise((resolve, reject) =>
    get(`http://127.0.0.1:${t.server.port}/api/v1/info`, resolve).on('error', reject),
  );
  await expect(plain).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('20,000 jobs go once and compressed, and not again while nothing changes', async () => {
  const rows = Array.from(
    { length: 20_000 },
    (_, at) => `${String(at).padStart(6, '0')},Job ${at}`,
  );
  await t.server.setList('jobs', ['Job Number,Job Name', ...rows].join('\r\n'));

  const reply = await profile({ 'accept-encoding': 'br, gzip' });
  const { lists, docTypes } = profileSchema.parse(JSON.parse(gunzipSync(reply.bytes).toString()));
  expect(reply.bytes.length).toBeLessThan(120_000);
  expect(Object.keys(lists)).toEqual(['jobs']);
  expect(lists.jobs).toHaveLength(20_000);
  expect(lists.jobs[7]).toEqual({ value: '000007', label: 'Job 7' });
  expect(docTypes.flatMap(({ fields }) => fields).filter(({ list }) => list)).toHaveLength(2);

  const { etag } = reply.headers;
  for (const tag of [etag, etag.replace('W/', ''), etag.replace(/"$/, '-gzip"')]) {
    expect(await profile({ 'if-none-match': tag })).toMatchObject({
      status: 304,
      bytes: Buffer.alloc(0),
    });
  }
  await t.server.setList('jobs', 'Job Number\n1');
  expect(
    (await profile({ 'if-none-match': etag, 'accept-encoding': 'gzip;q=0' })).json.lists,
  ).toEqual({
    jobs: [{ value: '1' }],
  });
});

test("a profile has only the user's kinds, and only the lists that those use", async () => {
  await t.server.setList('jobs', 'Job\n1');
  await t.server.setList('vendors', 'Vendor\nDepot');
  const { etag } = (await profile()).headers;
  t.server.setKinds('driver1', ['ap_invoice']);
  const { enabledKinds, lists } = (await profile({ 'if-none-match': etag })).json;
  expect({ enabledKinds, lists }).toEqual({
    enabledKinds: ['ap_invoice'],
    lists: { vendors: [{ value: 'Depot' }] },
  });
});

test('the browser build is served with a strict policy, and cached by its folder', async () => {
  const page = await t.phone.fetch('GET', '/');
  expect(page.bytes.toString()).toBe('<title>app</title>');
  expect(page.headers).toMatchObject({
    'cache-control': 'no-cache',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect(page.headers['content-security-policy']).not.toMatch(/'unsafe-|\*/);
  expect(page.headers).not.toHaveProperty('strict-transport-security');

  const script = await t.phone.fetch('GET', '/assets/app-1.js', undefined, {
    'accept-encoding': 'br',
  });
  expect(brotliDecompressSync(script.bytes).toString()).toBe('run()');
  expect(script.headers['cache-control']).toContain('immutable');
});

test.each([
  ['/assets/missing.js', 'not_found'],
  ['/api/v1/nothing', 'not_found'],
  ['/../config.yaml', 'not_found'],
  ['/%zz', 'bad_request'],
])('%s gets a problem document', async (address, reason) => {
  const { json, headers } = await t.phone.fetch('GET', address);
  expect(json.reason).toBe(reason);
  expect(headers).toMatchObject({
    'content-type': expect.stringContaining('application/problem+json'),
    'cache-control': 'no-store',
  });
});
