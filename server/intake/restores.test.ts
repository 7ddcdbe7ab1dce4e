import { randomUUID } from 'node:crypto';
import { invoice, testJpeg } from '../testing';
import { createMemoryServer } from '../testing/memoryServer';
import { DAY_MS } from '../utils/time';

const capturedAt = '2027-01-05T23:30:00.000Z';
const servers = [];
afterEach(() => servers.splice(0).forEach((server) => server.close()));

/** A server that knows nothing of any other, as after a restore from before its users were added. */
async function freshServer(daysAhead = 0) {
  const clock = { days: daysAhead, now: () => Date.now() + clock.days * DAY_MS };
  const server = createMemoryServer({ clock });
  servers.push(server);
  const [owner, other] = [await server.addUser('driver1'), await server.addUser('driver2')];
  const upload = async (user) =>
    (await server.core.uploads.put(user, randomUUID(), [testJpeg('x')])).uploadedRef;
  const send = async (user, changes) => {
    const submission = invoice([await upload(user)], { capturedAt, ...changes });
    return (await server.core.documents.create(user, submission)).serverDocId;
  };
  return { server, clock, owner, other, upload, send };
}

test('a lost document gets its id again, days later, whether or not the phone heard it', async () => {
  const clientRequestId = randomUUID();
  const first = await freshServer();
  const id = await first.send(first.owner, { clientRequestId });
  expect(id).toMatch(/^20270105-[0-9A-HJKMNP-TV-Z]{10}$/);

  for (const serverDocId of [undefined, id]) {
    const { server, owner, send } = await freshServer(3);
    const stateOf = async () =>
      (await server.core.documents.readStatus(owner, [clientRequestId])).documents[0].state;
    expect(await stateOf()).toBe('missing');
    expect(await send(owner, { clientRequestId, serverDocId })).toBe(id);
    expect(await stateOf()).toBe('stored');
  }
});

test("another user gets no lost document's id, by naming it or by using its request id", async () => {
  const lost = { clientRequestId: randomUUID(), capturedAt: undefined };
  const first = await freshServer();
  const serverDocId = await first.send(first.owner, lost);

  for (const daysLater of [0, 2]) {
    const { owner, other, send } = await freshServer(daysLater);
    expect(await send(other, { ...lost, serverDocId })).not.toBe(serverDocId);
    expect(await send(owner, { ...lost, serverDocId })).toBe(serverDocId);
  }
});

test('a random id of version 1.0 is given back, unless it is taken or is no id', async () => {
  const { owner, other, send } = await freshServer();
  const serverDocId = '20200105-49NK1EM8FF';
  expect(await send(owner, { serverDocId })).toBe(serverDocId);
  expect(await send(other, { serverDocId })).toMatch(/^20270105-/);
  expect(await send(owner, { serverDocId: '20200105-../../x' })).toMatch(/^20270105-\w{10}$/);
});

test('a correction of a lost document is taken, before or after that comes again', async () => {
  const clientRequestId = randomUUID();
  const first = await freshServer();
  const corrects = await first.send(first.owner, { clientRequestId });

  const { server, owner, send } = await freshServer();
  await send(owner, { corrects });
  expect(await send(owner, { clientRequestId })).toBe(corrects);
  expect((await server.documents())[0].corrects).toBe(corrects);
});

test('a database that is behind lets no page of a document that it has lost expire', async () => {
  const { server, clock, owner, upload, send } = await freshServer();
  await send(owner, {});
  const ofVersion1 = await upload(owner);
  const kept = [...server.pagesFolder.files.keys()];
  await upload(owner);
  const { db } = server.context;
  db.run('DELETE FROM deliveries');
  db.run('DELETE FROM documents');
  db.run('UPDATE pages SET claimed = 0');
  db.run('UPDATE pages SET sha256 = NULL WHERE ref = ?', ofVersion1);

  clock.days = 8;
  server.restart();
  await server.removeExpired();
  expect([...server.pagesFolder.files.keys()]).toEqual(kept);
});

test('a start writes the lines of the journal that a crash left out, and no others', async () => {
  const { server, owner, send } = await freshServer();
  const pageTexts = [{ lines: [{ text: 'Depot', box: [0, 0, 1, 0.1] }] }];
  for (let at = 0; at < 3; at++) await send(owner, { pageTexts });
  const { journal } = server.pagesFolder;
  const [first, leftOut, last] = journal;
  expect(leftOut).toMatchObject({ pageTexts });
  journal.splice(1, 1);
  server.restart();
  await server.core.journalWriter.open();
  await server.core.journalWriter.saveProgress();
  expect(journal).toEqual([first, last, leftOut]);
});

test('a cancellation outlasts any call on its way, and is then forgotten', async () => {
  const { server, clock, owner, send } = await freshServer();
  const clientRequestId = randomUUID();
  await server.core.documents.cancel(owner, clientRequestId);
  clock.days = 89;
  await server.removeExpired();
  await expect(send(owner, { clientRequestId })).rejects.toMatchObject({
    reason: 'request_cancelled',
  });
  clock.days = 91;
  await server.removeExpired();
  expect(server.context.db.count('cancellations')).toBe(0);
});
