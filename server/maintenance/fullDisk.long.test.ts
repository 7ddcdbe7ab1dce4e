// The disk is a small tmpfs in a user namespace, which needs Linux but not root.
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dataFolderAt } from '../store/dataFolder';
import { Database } from '../store/database';
import { invoice, startTestServer, testJpeg } from '../testing';
import { buildCommandLine, spawnServer } from '../testing/commandLine';
import { findFaults } from '../testing/faults';
import { OfficeClient } from '../testing/officeClient';
import { DAY_MS } from '../utils/time';
import { backUp } from './backup';

const DISK_MB = 24;
const OLD_DOCUMENTS = 4;
const OWN_MOUNTS = ['--user', '--map-root-user', '--mount'];
const canMount =
  spawnSync('unshare', [...OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'x', tmpdir()]).status === 0;
const testOnDisk = canMount ? test : test.skip;

let commandLine, scratch, holder, disk, servers, clients;
beforeAll(async () => (commandLine = await buildCommandLine()));
afterAll(() => commandLine.remove());

/** A path on the disk, as this process reaches it. */
const outside = (name) => `/proc/${holder.pid}/root${disk}/${name}`;
const enter = () => [
  'nsenter',
  '--target',
  String(holder.pid),
  '--user',
  '--mount',
  '--preserve-credentials',
];
const commandOf = (args) => [commandLine.file, ...args, '--data', path.join(disk, 'data')];
const countPages = async () =>
  (await readdir(outside('data/pages'), { recursive: true })).filter((name) =>
    name.endsWith('.jpg'),
  ).length;

function succeeds(...args) {
  const [program, ...rest] = [...enter(), process.execPath, ...commandOf(args)];
  const { status, stdout, stderr } = spawnSync(program, rest, { encoding: 'utf8' });
  expect({ args, status, stderr }).toEqual({ args, status: 0, stderr: '' });
  return stdout;
}

const fill = () =>
  expect(appendFile(outside('filler'), Buffer.alloc(DISK_MB << 20))).rejects.toThrow('ENOSPC');

async function serve() {
  const server = await spawnServer(commandOf(['serve', '--port', '0']), enter());
  const ca = await readFile(outside('data/tls/ca.pem'), 'utf8');
  const client = new OfficeClient({ url: server.url, ca });
  servers.push(server);
  clients.push(client);
  return { server, client };
}

beforeEach(async () => {
  [servers, clients] = [[], []];
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  await mkdir((disk = path.join(scratch, 'disk')));
  const clock = { now: () => Date.now() - 30 * DAY_MS };
  const server = await startTestServer({ clock });
  await server.addUser('driver1', { office: true });
  const phone = new OfficeClient(server);
  await phone.signIn('driver1');
  for (let at = 0; at < OLD_DOCUMENTS; at++) {
    await phone.create(invoice([await phone.upload(testJpeg('old', 300_000))]));
  }
  await server.delivered();
  const db = new Database(server.data.database);
  await backUp(db, server.data, path.join(scratch, 'data'), () => undefined);
  db.close();
  phone.close();
  await server.stop();

  const script = `mount -t tmpfs -o size=${DISK_MB}m x "$0" && cp -r "$0/../data" "$0" && echo && cat`;
  holder = spawn('unshare', [...OWN_MOUNTS, 'sh', '-c', script, disk]);
  await once(holder.stdout, 'data');
});
afterEach(async () => {
  clients.forEach((client) => client.close());
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  holder.stdin.end();
  await once(holder, 'close');
  await rm(scratch, { recursive: true });
});

testOnDisk(
  'backup, the list, exports and a stop all succeed on a full disk',
  async () => {
    const { server, client } = await serve();
    await client.signIn('driver1');
    const ref = await client.upload(testJpeg('new'));
    const ids = await Promise.all(Array.from({ length: 30 }, () => client.create(invoice([ref]))));
    await fill();

    const commandsSucceed = async (backup) => {
      succeeds('backup', path.join(scratch, backup));
      expect(await findFaults(dataFolderAt(path.join(scratch, backup)))).toEqual([]);
      for (const command of ['list', 'export']) {
        const printed = succeeds('documents', command);
        expect(ids.filter((id) => !printed.includes(id))).toEqual([]);
      }
    };
    await commandsSucceed('serving');
    await client.enter('driver1');
    const csv = (await client.get('export.csv')).bytes.toString();
    expect(ids.filter((id) => !csv.includes(id))).toEqual([]);
    expect((await client.get('export.zip')).status).toBe(200);
    expect((await client.begin(randomUUID(), testJpeg('x', 900_000))).status).toBe(507);
    expect(await server.stop()).toBe(0);

    await fill();
    await commandsSucceed('stopped');
  },
  120_000,
);

testOnDisk.each(['running', 'stopped'])(
  'keepPagesDays frees the full disk of a %s server at once',
  async (state) => {
    let { server, client } = await serve();
    if (state === 'stopped') {
      await server.stop();
      // Without SQLite's side files, as after any clean stop, even reading needs room.
      expect(await readdir(outside('data'))).not.toContain('server.db-shm');
      await fill();
      succeeds('documents', 'list');
    }
    await fill();
    // In the place of a comment, since the file cannot grow.
    const config = await readFile(outside('data/config.yaml'), 'utf8');
    const edited = config.replace(/^#.{20,}/m, (line) => 'keepPagesDays: 10'.padEnd(line.length));
    await writeFile(outside('data/config.yaml'), edited, { flag: 'r+' });
    if (state === 'stopped') ({ server, client } = await serve());

    const isDone = () => server.output().includes('Removed the pages');
    for (let tries = 0; tries < 400 && !isDone(); tries++) await sleep(50);
    expect(await countPages()).toBe(0);
    await client.signIn('driver1');
    await client.create(invoice([await client.upload(testJpeg('new'))]));
  },
  120_000,
);
