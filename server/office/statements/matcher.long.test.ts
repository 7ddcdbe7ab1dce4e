import { setTimeout as sleep } from 'node:timers/promises';
import { startTestServer, TestClient, testJpeg } from '../../testing';
import { writeBankFile } from '../../testing/bankFiles';
import { receipt } from '../../testing/officeClient';

test('the server ties a later receipt although nobody opens a page', async () => {
  const server = await startTestServer({
    clock: { now: () => Date.parse('2027-01-06T12:00:00Z') },
  });
  const phone = new TestClient(server);
  try {
    const { imports, reports } = server.core.statements;
    await server.addUser('jose', { displayName: 'José Peña' });
    const file = writeBankFile('citi', [{ day: '2026-12-14', cents: 4250, description: 'DEPOT' }]);
    await imports.keep(imports.hold(Buffer.from(file), 'card.csv'), {}, null);
    await phone.signIn('jose');
    const id = await phone.create(
      receipt([await phone.upload(testJpeg('paper'))], { date: '2026-12-14' }),
    );
    while (!reports.findTiedCharge(id)) await sleep(100);
    expect(reports.findTiedCharge(id)).toMatchObject({ cents: 4250, statement: 1 });
  } finally {
    phone.close();
    await server.stop();
  }
}, 60_000);
