// server-2 and server-3 are data folders and the files delivered from them, as releases 1.1 and 1.2
// wrote them. Every later version must open the one and still write the other. Never regenerate
// the sample of a release; add another.
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PendingDeliveries } from '../../server/delivery/pendingDeliveries';
import { checkServer } from '../../server/maintenance/check';
import { recover } from '../../server/recovery/recover';
import { Database } from '../../server/store/database';
import { extractJpegs, startTestServer, testJpeg } from '../../server/testing';
import { OfficeClient, receipt } from '../../server/testing/officeClient';

const PAGES = [testJpeg('one'), testJpeg('two')];
const INVITATION_CODE = '0123456789abcdef0123456789abcdef';
const guid = (last) => `00000000-0000-4000-8000-00000000000${last}`;

describe.each([2, 3])('server-%i', (version) => {
  const sample = path.join(__dirname, `server-${version}`);
  const sampleFile = (name) => readFile(path.join(sample, 'delivered', name));

  let dataDir, server, client, refund, correction, pdf;
  beforeAll(async () => {
    const names = await readdir(path.join(sample, 'delivered'));
    const texts = await Promise.all(names.filter((name) => name.endsWith('.json')).map(sampleFile));
    const indexes = texts.map((text) => JSON.parse(String(text)));
    [refund, correction, pdf] = indexes.sort((a, b) => a.receivedAt.localeCompare(b.receivedAt));
  });
  beforeEach(async () => {
    dataDir = await mkdtemp(path.join(tmpdir(), 'capture-'));
    await cp(path.join(sample, 'data'), dataDir, { recursive: true });
    // The invitation expires, so the server runs on the day of the sample.
    const clock = { now: () => Date.parse(pdf.receivedAt) + 60_000 };
    server = await startTestServer({ dataDir, clock });
    client = new OfficeClient(server);
  });
  afterEach(async () => {
    client.close();
    await server.stop();
    await rm(dataDir, { recursive: true });
  });

  test('it passes check, a repeat finds its refund unchanged, and its retake is still asked for', async () => {
    const faults = [];
    await checkServer(server.data, true, { fact() {}, fault: (text) => faults.push(text) });
    expect(faults).toEqual([]);

    await client.signIn('driver1');
    const refs = await Promise.all(PAGES.map((page, at) => client.upload(page, guid(at + 1))));
    const { clientRequestId, unreadablePages, continuedPages } = refund;
    const more = { clientRequestId, unreadablePages, continuedPages, refund: true };
    const repeat = await client.call('POST', '/documents', receipt(refs, {}, more));
    expect(repeat.json).toMatchObject({ serverDocId: refund.serverDocId });
    expect(repeat.json).not.toHaveProperty('contentDiffers');
    expect((await client.call('GET', '/retakes')).json).toMatchObject({
      retakes: [{ serverDocId: pdf.serverDocId, note: 'Page 2 is blank', askedBy: 'clerk' }],
    });
  });

  test('its invited user chooses a password, and its office user finds the correction by a word', async () => {
    const chosen = { username: 'lee', password: 'my password', invitation: INVITATION_CODE };
    expect((await client.call('POST', '/sessions', chosen)).status).toBe(200);

    await client.enter('clerk');
    expect(await client.list()).toMatchObject({ count: 2, sum: '−40.00 + 42.50' });
    expect((await client.list({ search: 'grommet' })).ids).toEqual([correction.serverDocId]);
  });

  test.each(['json', 'xml', 'csv'])(
    'its documents are delivered with the same %s index and pages',
    async (format) => {
      await server.configure((yaml) => {
        for (const queue of ['invoices', 'receipts'])
          yaml.setIn(['queues', queue, 'index'], format);
      });
      const db = new Database(server.data.database);
      new PendingDeliveries(db).redeliver([refund, correction, pdf].map((one) => one.serverDocId));
      db.close();
      await server.delivered();

      const delivered = ({ routeQueueId }, name) =>
        readFile(path.join(server.data.queues, routeQueueId, name));
      for (const index of [refund, correction, pdf]) {
        const name = `${index.serverDocId}.${format}`;
        expect(String(await delivered(index, name))).toBe(String(await sampleFile(name)));
      }
      expect(extractJpegs(await delivered(correction, correction.file))).toEqual(PAGES);
      expect(await delivered(pdf, pdf.file)).toEqual(await sampleFile(pdf.file));
    },
  );

  if (version < 3) return;

  test("its cancellation, its waiting page and each device's count of unsent documents hold", async () => {
    await client.signIn('driver1');
    const status = await client.call('POST', '/documents/status', {
      clientRequestIds: [guid('d')],
    });
    expect(status.json.documents).toMatchObject([{ state: 'cancelled' }]);
    const { headers } = await client.getProgress(guid(4));
    expect(headers['upload-offset']).toBe(String(testJpeg('unclaimed').length));

    await client.call('PUT', '/outbox-report', { unsent: 1, deviceId: 'van' });
    const db = new Database(server.data.database);
    expect(db.value(`SELECT unsent FROM users WHERE username = 'driver1'`)).toBe(3);
    db.close();
  });

  test('its journal alone brings back every document, and none is delivered again', async () => {
    await server.restart(async () => {
      for (const ending of ['', '-wal', '-shm'])
        await rm(server.data.database + ending, { force: true });
      expect(await recover(server.data)).toMatchObject({ documents: 3, undelivered: 0 });
    });
  });
});
