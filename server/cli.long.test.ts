import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseDocument } from 'yaml';
import { scripts } from '../package.json';
import { Users } from './accounts/users';
import { dataFolderAt } from './store/dataFolder';
import { initialize } from './maintenance/initialize';
import { Database } from './store/database';
import { CHEAP_PASSWORD_COST, TEST_PASSWORD } from './testing/admin';
import { invoice, TestClient } from './testing/client';
import { buildCommandLine, spawnServer } from './testing/commandLine';
import { testJpeg } from './testing/jpegs';

/** The tests share the cores, and between them start some fifty processes. */
const TIMEOUT_MS = 180_000;

let commandLine;
const cleanUps = [];
beforeAll(async () => (commandLine = await buildCommandLine()));
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
  await commandLine.remove();
});

/** A place for one test's data folder, and the commands that work on it. */
async function newFolder() {
  const scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  cleanUps.push(() => rm(scratch, { recursive: true }));
  const data = path.join(scratch, 'data folder');
  const run = (command, stdin?) => {
    const args = Array.isArray(command) ? command : command.split(' ');
    return commandLine.runAsync([...args, '--data', data], stdin);
  };
  return {
    scratch,
    data,
    run,
    async succeeds(command, stdin?) {
      const { status, stdout, stderr } = await run(command, stdin);
      expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
      return stdout;
    },
    async fails(command, stdin?) {
      const { status, stderr } = await run(command, stdin);
      expect(status).toBe(1);
      expect(stderr).not.toMatch(/\n\s+at /);
      return stderr;
    },
    /** Does what "init" and "user add" do, without starting a process. */
    async initWithUser(username, details = {}) {
      await initialize(dataFolderAt(data));
      const db = new Database(dataFolderAt(data).database);
      const users = new Users(db, CHEAP_PASSWORD_COST);
      await users.add(username, { password: TEST_PASSWORD, ...details }, 1);
      db.close();
    },
    async start(command) {
      const server = await spawnServer([commandLine.file, command, '--data', data, '--port', '0']);
      const ca = await readFile(path.join(data, 'tls/ca.pem'), 'utf8');
      const phone = new TestClient({ url: server.url, ca });
      cleanUps.push(
        () => server.stop('SIGKILL'),
        () => phone.close(),
      );
      return { server, phone, profile: async () => (await phone.call('GET', '/profile')).json };
    },
  };
}

// These tests run side by side, since one of them mostly waits for the server's timeouts.
test.concurrent(
  'each command takes effect on a running server',
  async () => {
    const { scratch, succeeds, fails, start } = await newFolder();
    await succeeds('init');
    const { server, phone, profile } = await start('serve');
    expect(await succeeds('user add Driver1 --password-stdin', `${TEST_PASSWORD}\r\n`)).toContain(
      '1 of 250',
    );
    await phone.signIn('driver1');
    const id = await phone.create(invoice([await phone.upload(testJpeg('x'))]));
    const deliveries = () => server.output().match(/Delivered/g)?.length ?? 0;
    while (deliveries() < 1) await sleep(20);
    expect(await succeeds('documents list')).toMatch(
      new RegExp(`${id} .* driver1 +invoice +1 +invoices +delivered`),
    );
    expect(await succeeds('documents list --search DEPOT')).toMatch(
      /delivered +Depot, No. 007, 42.50/,
    );
    expect(await succeeds('documents list --search nobody')).not.toContain(id);
    expect(await succeeds('documents export --from 2027-01-05 --to 2027-01-05')).toContain(
      `${id},2027-01-05,Invoice,42.50`,
    );
    expect(await succeeds('documents export --from 2027-01-06')).not.toContain(id);
    await succeeds(`documents redeliver ${id}`);

    await succeeds('user kinds driver1 cc_receipt,ap_invoice');
    expect((await profile()).enabledKinds).toEqual(['cc_receipt', 'ap_invoice']);
    await succeeds('user unlicense driver1');
    expect((await profile()).reason).toBe('unlicensed');
    expect(await succeeds('user list')).toMatch(
      /driver1 +Driver1 +unlicensed +cc_receipt, ap_invoice/,
    );
    await succeeds('user license driver1');
    await succeeds('user password driver1 --password-stdin', 'another password');
    expect((await profile()).reason).toBe('session_expired');
    await phone.signIn('driver1', 'another password');
    await succeeds('user remove driver1');
    expect((await profile()).reason).toBe('invalid_credentials');

    expect(await succeeds(`backup ${scratch}/copy`)).toContain('documents: 1');
    expect(await succeeds('cert --host a.example.com --host b.example.com')).toContain(
      'a.example.com, b.example.com',
    );
    expect(await fails('serve --port 0')).toContain('already running');
    while (deliveries() < 2) await sleep(20);
    expect(await server.stop()).toBe(0);
  },
  TIMEOUT_MS,
);

test.concurrent(
  'a mistake gets a message that names it, and a failing exit code',
  async () => {
    const { data, succeeds, fails } = await newFolder();
    expect(await fails('serve')).toContain('is not a data folder');
    await succeeds('init');
    expect(await fails('init')).toContain('already a data folder');
    expect(await fails('user add driver1')).toContain('--password-stdin');
    expect(await fails('user add driver1 --password-stdin', 'short')).toContain('at least 8');
    expect(await fails('user license nobody')).toContain('no user "nobody"');
    expect(await fails('user kinds nobody memos')).toContain('cc_receipt');
    expect(await fails('documents redeliver NOPE')).toContain('no document "NOPE"');
    await writeFile(path.join(data, 'lists/jobs.csv'), '1,Roof');
    expect(await fails('check')).toMatch(
      /config.yaml, line \d+: lists.jobs: lists\/jobs.csv: found no headings/,
    );
  },
  TIMEOUT_MS,
);

test.concurrent(
  'a hung queue folder gives its reason, and holds up no setting, certificate or stop',
  async () => {
    const { scratch, data, succeeds, initWithUser, start } = await newFolder();
    const [config, share] = [path.join(data, 'config.yaml'), path.join(scratch, 'share')];
    const until = async (text) => {
      while (!server.output().includes(text)) await sleep(20);
    };
    const useFolder = async (folder) => {
      const yaml = parseDocument(await readFile(config, 'utf8'));
      yaml.setIn(['queues', 'invoices', 'folder'], folder);
      await writeFile(config, yaml.toString());
    };
    await initWithUser('driver1');
    await useFolder(share);
    const { server, phone } = await start('serve');
    await phone.signIn('driver1');
    const id = await phone.create(invoice([await phone.upload(testJpeg('x'))]));
    // Opening a pipe that has no writer blocks in the kernel, as a call to a hung share does.
    await mkdir(`${share}.new`);
    execFileSync('mkfifo', [path.join(`${share}.new`, `${id}.json`)]);
    await rename(`${share}.new`, share);
    await until('does not answer');
    expect(await succeeds('documents list --undelivered')).toContain(`${share} does not answer`);

    await succeeds('cert');
    await until('The new certificate is in use');
    await useFolder(scratch);
    await until('Delivered');
    expect(await readdir(scratch)).toContain(`${id}.pdf`);

    const neverStartsTls = connect(Number(new URL(server.url).port), '127.0.0.1');
    await once(
      neverStartsTls.on('error', () => undefined),
      'connect',
    );
    await phone.call('GET', '/info');
    // With a thread still blocked, it ends by the signal and has no exit code.
    expect(await server.stop()).toBeNull();
    expect(server.output()).toContain('Stopped');
  },
  TIMEOUT_MS,
);

test.concurrent(
  'many documents are listed and redelivered in groups, and their text cannot drive a terminal',
  async () => {
    const { data, run, succeeds, fails, initWithUser } = await newFolder();
    await initWithUser('driver1');
    expect(JSON.parse(await succeeds('documents list --json'))).toEqual([]);
    const record = {
      kind: 'ap_receiver',
      username: 'driver1',
      displayName: 'D\u009b',
      serverTypeId: 'invoice',
      routeQueueId: 'invoices',
      receivedAt: '2027-01-05T12:00:00.000Z',
      fieldValues: { note: 'a\u001b[2J\ud83d\u202e\u2028b\nc', receivedDate: '2026-12-24' },
    };
    const db = new Database(path.join(data, 'server.db'));
    db.run(
      `WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 2500)
     INSERT INTO documents (id, userId, requestId, contentHash, receivedAt, record, pageFiles)
     SELECT n, (SELECT id FROM users), n, '', iif(n > 400, ?, 0), json_set(?, '$.serverDocId', 'D' || n), '[]' FROM numbers`,
      Date.parse(record.receivedAt),
      JSON.stringify(record),
    );
    db.close();

    expect(await succeeds('documents redeliver --since 2027-01-01')).toContain('2100 to deliver');
    const json = (await run('documents list --json --limit 2200')).stdout;
    expect(json).not.toMatch(/[^\n -~\ufffd]/);
    const listed = JSON.parse(json);
    expect(listed.map(({ serverDocId }) => serverDocId)).toEqual(
      Array.from({ length: 2200 }, (_, at) => `D${at + 301}`),
    );
    expect(listed.filter(({ delivery }) => delivery === 'waiting')).toHaveLength(2100);
    expect(listed[0].fieldValues.note).toBe('a [2J\ufffd\u202e\u2028b\nc');
    const table = await succeeds('documents list --undelivered --limit 9999');
    expect(table.trim().split('\n')).toHaveLength(2101);
    expect(table.split('\n')[1]).toMatch(/, 2026-12-24$/);

    await writeFile(path.join(data, 'server.db'), '');
    expect(await fails('user list')).toContain('is empty');
    expect(await succeeds('recover')).toContain('Made a new database');
    expect(await succeeds('check')).toContain('The settings are good');
  },
  TIMEOUT_MS,
);

test.each(['start', 'server'])(
  '"npm run %s" sizes the thread pool before it starts',
  async (script) => {
    const { scratch } = await newFolder();
    // A pool of Node's default size would be used up by these, and never get to the last call.
    const [pipe, entry] = [path.join(scratch, 'pipe'), path.join(scratch, 'entry.mjs')];
    execFileSync('mkfifo', [pipe]);
    await writeFile(
      entry,
      `import { open, stat } from 'node:fs/promises';
    for (let calls = 0; calls < 8; calls++) open(${JSON.stringify(pipe)});
    await stat('.');
    process.stdout.write('answered', () => process.kill(process.pid));`,
    );
    const nodeOptions = scripts[script].split(' ').slice(1, -1);
    const env = { ...process.env, UV_THREADPOOL_SIZE: undefined };
    const options = { cwd: path.join(__dirname, '..'), env, timeout: 10_000 };
    expect(String(spawnSync(process.execPath, [...nodeOptions, entry], options).stdout)).toBe(
      'answered',
    );
  },
);

test.concurrent(
  'the demo prints a sign-in that works at each start, and keeps its data',
  async () => {
    const { start } = await newFolder();
    const userIds = [];
    for (let starts = 0; starts < 2; starts++) {
      const { server, phone, profile } = await start('demo');
      const [, username, password] = /Username: +(\S+)\n +Password: +(\S+)/.exec(server.output());
      userIds.push((await phone.signIn(username, password)).userId);
      expect((await profile()).lists.jobs[0].value).toBe('01040');
      phone.close();
      expect(await server.stop('SIGINT')).toBe(0);
    }
    expect(userIds[1]).toBe(userIds[0]);
  },
  TIMEOUT_MS,
);

test.concurrent(
  'with no terminal to ask on, "user add" must be told whose a removed username is',
  async () => {
    const { succeeds, fails, initWithUser } = await newFolder();
    const add = ['user', 'add', 'lee', '--password-stdin', '--display-name', 'Bo Lee'];
    await initWithUser('lee', { displayName: 'Ann Lee' });
    await succeeds('user remove lee');
    expect(await fails(add, TEST_PASSWORD)).toMatch(/Ann Lee.*--same-person.*--new-person/);
    expect(await succeeds([...add, '--new-person'], TEST_PASSWORD)).toContain('Added lee');
    expect(await succeeds('user list')).toContain('Bo Lee');
  },
  TIMEOUT_MS,
);
