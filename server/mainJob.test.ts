import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { invoice, startTestServer, TestClient, testJpeg } from './testing';

test('three pages and their fields arrive as one PDF and one index', async () => {
  const server = await startTestServer();
  const phone = new TestClient(server);
  try {
    await server.addUser('driver1', { displayName: 'First driver' });
    const { userId } = await phone.signIn('driver1');
    const photos = ['one', 'two', 'three'].map((mark) => testJpeg(mark, 300_000));
    const refs = await Promise.all(photos.map((photo) => phone.upload(photo)));
    const submission = invoice(refs, {
      capturedAt: '2027-01-05T08:30:00+01:00',
      suggestedKeys: ['amount'],
    });
    const serverDocId = await phone.create(submission);

    const [delivered, ...others] = await server.delivered();
    expect(others).toEqual([]);
    expect(Buffer.concat(delivered.pages).equals(Buffer.concat(photos))).toBe(true);
    expect(delivered.index).toEqual({
      indexVersion: 1,
      file: `${serverDocId}.pdf`,
      serverDocId,
      clientRequestId: submission.clientRequestId,
      kind: 'ap_invoice',
      serverTypeId: 'invoice',
      routeQueueId: 'invoices',
      userId,
      username: 'driver1',
      displayName: 'First driver',
      capturedAt: '2027-01-05T07:30:00.000Z',
      receivedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      pageCount: 3,
      corrects: null,
      suggestedKeys: ['amount'],
      fieldValues: submission.fieldValues,
    });
    expect(await readdir(path.join(server.data.queues, 'invoices'))).toEqual([
      `${serverDocId}.json`,
      `${serverDocId}.pdf`,
    ]);
  } finally {
    phone.close();
    await server.stop();
  }
});
