import * as fs from 'node:fs/promises';
import path from 'node:path';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { startTestServer } from '../testing/testServer';
import { renewCertificate } from '../tls/renew';
import { parsePickList } from './pickList';

jest.mock('node:fs/promises', () => {
  const real = jest.requireActual('node:fs/promises');
  return { ...real, stat: jest.fn(real.stat), readFile: jest.fn(real.readFile) };
});
jest.mock('./pickList', () => ({
  parsePickList: jest.fn(jest.requireActual('./pickList').parsePickList),
}));
const { stat } = jest.requireActual('node:fs/promises');
afterEach(() => jest.mocked(fs.stat).mockImplementation(stat));

// The mocks reach only a server that is loaded inside Jest's sandbox.
const t = serverForEachTest({}, startTestServer);
const jobsFile = () => path.join(t.server.data.lists, 'jobs.csv');
const lists = async () => (await t.phone.call('GET', '/profile')).json.lists;
const logged = (pattern) => t.server.logged.filter((line) => pattern.test(line));

async function expectSettingsToReload() {
  await t.server.configure((yaml) => yaml.set('serverName', 'Depot'));
  expect((await t.phone.call('GET', '/info')).json.serverName).toBe('Depot');
}

test.each([
  ['missing', () => fs.rm(jobsFile()), /lists.jobs: lists\/jobs.csv: ENOENT/],
  ['empty', () => fs.writeFile(jobsFile(), ''), /lists\/jobs.csv: the file is empty/],
])('a list that is %s costs only that list', async (_how, spoil, reason) => {
  await t.server.setList('jobs', 'Job\n1');
  await spoil();
  await t.server.setList('vendors', 'Vendor\nAcme');
  await expectSettingsToReload();
  expect(await lists()).toEqual({ jobs: [{ value: '1' }], vendors: [{ value: 'Acme' }] });
  expect(logged(reason)).toHaveLength(1);

  await t.server.restart();
  expect(await lists()).toEqual({ vendors: [{ value: 'Acme' }] });
  await t.server.setList('jobs', 'Job\n2');
  expect((await lists()).jobs).toEqual([{ value: '2' }]);
});

test('a hung share holds up neither settings, a new certificate nor a restart', async () => {
  const waiting: (() => void)[] = [];
  jest.mocked(fs.stat).mockImplementation(async (file) => {
    if (file === jobsFile()) await new Promise<void>((answer) => waiting.push(answer));
    return stat(file);
  });
  await t.server.setList('jobs', 'Job\n1');
  await expectSettingsToReload();
  await renewCertificate(t.server.data, [], Date.now());
  await t.server.reload();
  expect(logged(/new certificate is in use/)).toHaveLength(1);
  expect(logged(/jobs.csv: no answer .* share/)).toHaveLength(1);
  expect(waiting).toHaveLength(1);

  await t.server.restart();
  jest.mocked(fs.stat).mockImplementation(stat);
  waiting.forEach((answer) => answer());
  while (!(await lists()).jobs) await t.server.reload();
  expect((await lists()).jobs).toEqual([{ value: '1' }]);
});

test('a large list is parsed off the main thread, and not again at an unrelated edit', async () => {
  const rows = Array.from({ length: 2000 }, (_, at) => `${at},Site ${at}${',x'.repeat(90)}\n`);
  const csv = `Job,Name${',Other'.repeat(90)}\n${rows.join('')}`;
  jest.mocked(parsePickList).mockClear();
  await t.server.setList('jobs', csv);
  expect((await lists()).jobs).toHaveLength(2000);
  expect(parsePickList).not.toHaveBeenCalled();

  jest.mocked(fs.readFile).mockClear();
  await expectSettingsToReload();
  await t.server.setList('vendors', 'Vendor\nAcme');
  expect(jest.mocked(fs.readFile).mock.calls.flat()).not.toContain(jobsFile());

  await t.server.setList('jobs', `${csv},No number`);
  expect(logged(/line 2002 .*no value/)).toHaveLength(1);
});
