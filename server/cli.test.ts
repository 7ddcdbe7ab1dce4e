import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { invoice, TEST_PASSWORD, TestClient, testJpeg } from './testing';
import { buildCommandLine, spawnServer } from './testing/commandLine';

let commandLine, scratch, data, server, phone;
beforeAll(async () => (commandLine = await buildCommandLine()));
afterAll(() => commandLine.remove());
beforeEach(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  data = path.join(scratch, 'data folder');
});
afterEach(async () => {
  phone?.close();
  await server?.stop('SIGKILL');
  await rm(scratch, { recursive: true });
});

const run = (command, stdin?) => commandLine.run([...command.split(' '), '--data', data], stdin);
function succeeds(command, stdin?) {
  const { status, stdout, stderr } = run(command, stdin);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return stdout;
}
function fails(command, stdin?) {
  const { status, stderr } = run(command, stdin);
  expect(status).toBe(1);
  expect(stderr).not.toMatch(/\n\s+at /);
  return stderr;
}
async function start(command) {
  server = await spawnServer([commandLine.file, command, '--data', data, '--port', '0']);
  phone = new TestClient({
    url: server.url,
    ca: await readFile(path.join(data, 'tls/ca.pem'), 'utf8'),
  });
}
const profile = async () => (await phone.call('GET', '/profile')).json;

test('each command takes effect on a running server', async () => {
  succeeds('init');
  await start('serve');
  expect(succeeds('user add Driver1 --password-stdin', `${TEST_PASSWORD}\r\n`)).toContain(
    '1 of 250',
  );
  await phone.signIn('driver1');
  const id = await phone.create(invoice([await phone.upload(testJpeg('x'))]));
  const deliveries = () => server.output().match(/Delivered/g)?.length ?? 0;
  while (deliveries() < 1) await sleep(20);
  expect(succeeds('documents list')).toMatch(
    new RegExp(`${id} .* driver1 +invoice +1 +invoices +delivered`),
  );
  succeeds(`documents redeliver ${id}`);

  succeeds('user kinds driver1 cc_receipt,ap_invoice');
  expect((await profile()).enabledKinds).toEqual(['cc_receipt', 'ap_invoice']);
  succeeds('user unlicense driver1');
  expect((await profile()).reason).toBe('unlicensed');
  expect(succeeds('user list')).toMatch(/driver1 +Driver1 +unlicensed +cc_receipt, ap_invoice/);
  succeeds('user license driver1');
  succeeds('user password driver1 --password-stdin', 'another password');
  expect((await profile()).reason).toBe('session_expired');
  await phone.signIn('driver1', 'another password');
  succeeds('user remove driver1');
  expect((await profile()).reason).toBe('session_expired');

  expect(succeeds(`backup ${scratch}/copy`)).toContain('documents: 1');
  expect(succeeds('cert --host a.example.com --host b.example.com')).toContain(
    'a.example.com, b.example.com',
  );
  expect(fails('serve --port 0')).toContain('already running');
  while (deliveries() < 2) await sleep(20);
  expect(await server.stop()).toBe(0);
}, 60_000);

test('a mistake gets a message that names it, and a failing exit code', async () => {
  expect(fails('serve')).toContain('is not a data folder');
  succeeds('init');
  expect(fails('init')).toContain('already a data folder');
  expect(fails('user add driver1')).toContain('--password-stdin');
  expect(fails('user add driver1 --password-stdin', 'short')).toContain('at least 8');
  expect(fails('user license nobody')).toContain('no user "nobody"');
  expect(fails('user kinds nobody receipts')).toContain('cc_receipt');
  expect(fails('documents redeliver NOPE')).toContain('no document "NOPE"');
  await writeFile(path.join(data, 'lists/jobs.csv'), '1,Roof');
  expect(fails('check')).toMatch(
    /config.yaml, line \d+: lists.jobs: lists\/jobs.csv: found no headings/,
  );
}, 60_000);

test('the demo prints a sign-in that works at each start, and keeps its data', async () => {
  const userIds = [];
  for (let starts = 0; starts < 2; starts++) {
    await start('demo');
    const [, username, password] = /Username: +(\S+)\n +Password: +(\S+)/.exec(server.output());
    userIds.push((await phone.signIn(username, password)).userId);
    expect((await profile()).lists.jobs[0].value).toBe('01040');
    phone.close();
    expect(await server.stop('SIGINT')).toBe(0);
  }
  expect(userIds[1]).toBe(userIds[0]);
});
