import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  open,
  truncate,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { Database } from '../store/database';
import { invoice, extractJpegs, testJpeg } from '../testing';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { readDeliveryGroups } from './deliveries';
import { PendingDeliveries } from './pendingDeliveries';

// The clock stands still, so that no wait ends unless a test moves it.
const startedAt = Date.now();
const t = serverForEachTest({ clock: { now: () => startedAt } });
const share = () => path.join(t.server.data.root, 'share');
const send = async (jpeg = testJpeg('x'), changes = {}) =>
  t.phone.create(invoice([await t.phone.upload(jpeg)], changes));
const useShare = (index = 'json') =>
  t.server.configure((yaml) => yaml.setIn(['queues', 'invoices'], { folder: share(), index }));
const inShare = () => t.server.delivered().then(() => readdir(share()));
const modeOf = async (...parts) => (await stat(path.join(...parts))).mode & 0o777;

async function withPendingDeliveries(work) {
  const db = new Database(t.server.data.database);
  try {
    return await work(new PendingDeliveries(db), db);
  } finally {
    db.close();
  }
}
const listed = (filter?) =>
  withPendingDeliveries((_, db) => [...readDeliveryGroups(db, filter)].flat());
const problems = async () => (await listed({ undelivered: true })).map(({ problem }) => problem);

/** Leaves things as a crash would, once these files have been recorded as staged. */
async function crashWhileMoving(stillStaged) {
  await useShare();
  const id = await send();
  await t.server.restart(async () => {
    const staging = path.join(share(), `.staging-${id}`);
    await mkdir(staging, { recursive: true });
    for (const kind of stillStaged) await writeFile(path.join(staging, `${id}.${kind}.part`), kind);
    await withPendingDeliveries((pendingDeliveries) =>
      pendingDeliveries.advance(1, 'staged', path.basename(staging)),
    );
  });
  return id;
}

test('a missing folder delays its queue, says so once, and holds up no other', async () => {
  await useShare('xml');
  const id = await send();
  await send(testJpeg('x'), {
    serverTypeId: 'job-photo',
    routeQueueId: 'job-photos',
    fieldValues: { jobNumber: '1' },
  });
  await t.server.delivered();
  expect(await t.server.delivered()).toHaveLength(1);
  expect(await problems()).toEqual([expect.stringContaining(`${share()} is missing`)]);
  expect(t.server.logged.filter((line) => line.includes('is delayed'))).toHaveLength(1);

  await writeFile(share(), 'a file in its place');
  await t.server.delivered();
  expect(await problems()).toEqual([expect.stringContaining('cannot be written to')]);

  await rm(share());
  await mkdir(share());
  expect(await inShare()).toEqual([`${id}.pdf`, `${id}.xml`]);
  expect(await problems()).toEqual([]);
});

test('a document that cannot be written does not hold up the next', async () => {
  await useShare();
  await send();
  const stored = await readdir(t.server.data.pages, { recursive: true });
  await rm(
    path.join(
      t.server.data.pages,
      stored.find((name) => name.endsWith('.jpg')),
    ),
  );
  const next = await send();
  await mkdir(share());
  expect((await inShare()).filter((name) => !name.startsWith('.'))).toEqual([
    `${next}.json`,
    `${next}.pdf`,
  ]);
  expect(await problems()).toEqual([expect.stringContaining('is missing')]);
});

test('a page that is cut short is never delivered, is tried less and less often, and goes once repaired', async () => {
  await useShare();
  const [pageId, jpeg] = [randomUUID(), testJpeg('x', 30_000)];
  const id = await t.phone.create(invoice([await t.phone.upload(jpeg, pageId)]));
  const [{ pageFiles }] = await listed();
  await truncate(path.join(t.server.data.pages, pageFiles[0]), 15_000);
  await mkdir(share());
  expect(await inShare()).toEqual([]);
  expect(await problems()).toEqual([expect.stringContaining('is damaged')]);

  // Each new document starts a round, which also tries whatever else is due.
  let now = startedAt;
  const failuresAfter = async (ms) => {
    now += ms;
    await t.server.advanceClock(ms);
    await send();
    const tried = () =>
      withPendingDeliveries(
        (pendingDeliveries) => pendingDeliveries.nextDue('invoices', now) === undefined,
      );
    while (!(await tried())) await sleep(10);
    return (await listed())[0].failures;
  };
  const counts = [];
  for (let step = 0; step < 7; step++) counts.push(await failuresAfter(2000));
  expect(counts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  expect(t.server.logged.filter((line) => line.includes(`${id} is delayed`))).toHaveLength(1);

  await t.phone.upload(jpeg, pageId);
  while ((await problems()).length > 0) await sleep(20);
  await t.server.delivered();
  expect(extractJpegs(await readFile(path.join(share(), `${id}.pdf`)))[0].equals(jpeg)).toBe(true);
});

test('a stop does not wait for a folder that hangs, and the document goes after it', async () => {
  await useShare();
  const id = await send();
  // Reading a pipe that nobody writes to blocks in the kernel, as a call to a hung share does.
  await mkdir(`${share()}.new`);
  execFileSync('mkfifo', [path.join(`${share()}.new`, `${id}.json`)]);
  await rename(`${share()}.new`, share());
  await t.server.restart();
  const pipe = await open(path.join(share(), `${id}.json`), 'w');

  await t.server.restart(async () => {
    await rename(share(), `${share()}.hung`);
    await mkdir(share());
  });
  const delivered = await inShare().finally(() => pipe.close());
  expect(delivered).toEqual([`${id}.json`, `${id}.pdf`]);
});

test('documents that wait for a renamed queue go to the present queue of their type', async () => {
  await useShare();
  const id = await send();
  await t.server.configure((yaml) => {
    yaml.deleteIn(['queues', 'invoices']);
    yaml.setIn(['queues', 'payables'], { index: 'json' });
    yaml.setIn(['documentTypes', 'ap_invoice', 'queue'], 'payables');
  });
  const [{ index, pdfPath }] = await t.server.delivered();
  expect(index).toMatchObject({ serverDocId: id, routeQueueId: 'payables' });
  expect(path.dirname(pdfPath)).toBe(path.join(t.server.data.queues, 'payables'));
});

test('files that were staged before their queue got another folder are still delivered', async () => {
  await useShare();
  const id = await send();
  const staging = path.join(t.server.data.root, 'former', `.staging-${id}`);
  await t.server.restart(async () => {
    await mkdir(staging, { recursive: true });
    await writeFile(path.join(staging, `${id}.json.part`), '{}');
    await withPendingDeliveries((pendingDeliveries) =>
      pendingDeliveries.advance(1, 'staged', staging),
    );
    await mkdir(share());
  });
  expect(await inShare()).toEqual([]);
  expect(await readdir(path.dirname(staging))).toEqual([`${id}.json`]);
});

test('a document that is sent again after a restore leaves the files that its folder still holds', async () => {
  const restore = await t.server.backUp();
  const [pageId, clientRequestId] = [randomUUID(), randomUUID()];
  const capturedAt = new Date(startedAt).toISOString();
  const sendIt = async () =>
    t.phone.create(
      invoice([await t.phone.upload(testJpeg('x'), pageId)], { clientRequestId, capturedAt }),
    );
  const id = await sendIt();
  const [first] = await t.server.delivered();
  const { ino } = await stat(first.pdfPath);

  await restore();
  await t.server.advanceClock(1000);
  t.phone.close();
  expect(await sendIt()).toBe(id);
  expect(await t.server.delivered()).toEqual([first]);
  expect((await stat(first.pdfPath)).ino).toBe(ino);
  expect(await problems()).toEqual([]);
});

test.each([[['json', 'pdf']], [['json']], [[]]])(
  'after a crash with %j still staged, only those are moved',
  async (staged) => {
    const id = await crashWhileMoving(staged);
    expect(await inShare()).toEqual(staged.map((kind) => `${id}.${kind}`));
    expect(await problems()).toEqual([]);
  },
);

test('files staged on a share that is then unmounted are not taken for delivered', async () => {
  await useShare();
  const id = await send();
  await t.server.restart(async () => {
    await mkdir(share());
    await withPendingDeliveries((pendingDeliveries) =>
      pendingDeliveries.advance(1, 'staged', `.staging-${id}`),
    );
  });
  expect(await inShare()).toEqual([]);
  expect(await problems()).toEqual([expect.stringContaining('Mount its volume again')]);

  await mkdir(path.join(share(), 'mounting'));
  await writeFile(path.join(share(), 'mounting', `${id}.json.part`), '{}');
  await rename(path.join(share(), 'mounting'), path.join(share(), `.staging-${id}`));
  expect(await inShare()).toEqual([`${id}.json`]);
});

test('what the importer took does not come back, unless it is redelivered', async () => {
  await mkdir(share());
  await useShare('csv');
  const id = await send();
  for (const name of await inShare()) await rm(path.join(share(), name));
  await t.server.restart();
  expect(await inShare()).toEqual([]);
  await withPendingDeliveries((pendingDeliveries) =>
    pendingDeliveries.redeliver([id.toLowerCase()]),
  );
  expect(await inShare()).toEqual([`${id}.csv`, `${id}.pdf`]);
});

test('delivered files are readable by the importer, and the rest is private', async () => {
  const id = await send();
  await t.server.delivered();
  const { data } = t.server;
  expect(await modeOf(data.queues, 'invoices', `${id}.pdf`)).toBe(0o644);
  expect(await modeOf(data.queues, 'invoices', `${id}.json`)).toBe(0o644);
  expect(await modeOf(data.queues, 'invoices')).toBe(0o770);
  expect([await modeOf(data.root), await modeOf(data.queues)]).toEqual([0o710, 0o710]);
  const open = [];
  for (const name of await readdir(data.root, { recursive: true })) {
    if (!name.startsWith('queues') && (await modeOf(data.root, name)) & 0o077) open.push(name);
  }
  expect(open.sort()).toEqual(['tls/ca.pem', 'tls/server.pem']);
});

test('a sheet lies the way that its photo does, turned as its EXIF says', async () => {
  const wide = () => sharp({ create: { width: 200, height: 100, channels: 3, background: 'red' } });
  const photos = [wide().jpeg(), wide().withMetadata({ orientation: 6 }).jpeg()];
  const refs = await Promise.all(
    photos.map(async (photo) => t.phone.upload(await photo.toBuffer())),
  );
  await t.phone.create(invoice(refs));
  const [{ pdfPath }] = await t.server.delivered();
  expect((await readFile(pdfPath, 'latin1')).match(/MediaBox \[.*\]/g)).toEqual([
    'MediaBox [0 0 792 612]',
    'MediaBox [0 0 612 792]',
  ]);
});
