// server-3-history is a data folder as release 1.2 wrote it, with an entry of every type in the
// office's history. Never regenerate it; add another.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { recover } from '../../server/recovery/recover';
import { dataFolderAt } from '../../server/store/dataFolder';
import { startTestServer } from '../../server/testing';

describe.each(['its database', 'its journals alone'])('server-3-history, from %s', (source) => {
  let dataDir, server;
  beforeAll(async () => {
    dataDir = await mkdtemp(path.join(tmpdir(), 'capture-'));
    await cp(path.join(__dirname, 'server-3-history'), dataDir, { recursive: true });
    if (source !== 'its database') {
      await rm(dataFolderAt(dataDir).database);
      await recover(dataFolderAt(dataDir));
    }
    server = await startTestServer({ dataDir });
  });
  afterAll(async () => {
    await server.stop();
    await rm(dataDir, { recursive: true });
  });

  async function list(look?) {
    const { catalog } = server.core;
    const documents = catalog.read(await catalog.findForExport({ look }));
    return documents.map(
      ({ record: { fieldValues } }) => `${fieldValues.merchant} ${fieldValues.total}`,
    );
  }

  test('its fix, checks, void and request for a retake hold', async () => {
    const parking = 'City Parking 12.00';
    expect(await list()).toEqual(['Shell 62.16', parking, parking, 'River Grill 48.00']);
    expect(await list('void')).toEqual(['Toy Shop 9.99']);
    expect([await list('any'), await list('retake')]).toEqual([[parking], [parking]]);
    expect(await list('duplicate')).toEqual([]);
  });

  test('its batches download, and nothing is left to post', async () => {
    const { batches } = server.core;
    await server.core.catalog.catchUp();
    const listAmounts = async (number) =>
      parse(await batches.readCsv(number), { bom: true, columns: true }).map((row) => row.Amount);
    expect(await listAmounts(1)).toEqual(['62.16', '40.00', '12.00', '12.00', '9.99']);
    expect(await listAmounts(2)).toEqual(['-9.99', '-40.00', '48.00']);
    expect(await batches.sumDue()).toEqual([]);
  });

  test('its statement has its ties, explanations and open request', async () => {
    const { reports } = server.core.statements;
    expect(await reports.list()).toMatchObject([{ number: 2, fileName: 'december.csv' }]);
    expect((await reports.read(2)).charges).toMatchObject([
      { cents: 6216, holder: { username: 'driver1' }, tie: { merchant: 'Shell', byClerk: false } },
      { cents: 4800, tie: { cents: 4800, byClerk: true } },
      { cents: 9500, explanation: { by: 'clerk', reason: 'Bank fee' } },
      { cents: 475, explanation: { by: 'holder', job: '01040' } },
      { cents: 31012, state: 'open', asked: true },
    ]);
  });
});
