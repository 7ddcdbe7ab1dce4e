import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { parseConfig } from './configFile';
import { DEFAULT_CONFIG } from './template';

test.each([
  ['seats: 250', 'seats: many', 'seats: .*expected number'],
  ['sessionDays: 30', 'sesionDays: 30', 'sesionDays: There is no such setting'],
  ['type: last4', 'type: card', 'documentTypes.cc_receipt.fields.4.type: .*"money"'],
  ['key: tax, label: Tax', 'key: tax', 'fields.3.label: This setting is missing'],
  ['key: tax,', 'key: total,', 'fields.3.key: Another field has the key "total"'],
  ['key: tax,', 'key: constructor,', 'reserved'],
  ['queue: invoices', 'queue: bills', 'ap_invoice.queue: There is no "bills" under queues'],
  ['list: jobs', 'list: sites', 'There is no "sites" under lists'],
  ['id: invoice', 'id: job-photo', 'Another type has the id'],
  ['  ap_invoice:', '  invoice:', 'documentTypes.invoice: .*ap_invoice'],
  ['  receipts:', '  ../receipts:', 'queues.../receipts: Use up to 64 letters'],
  ['    file: lists/jobs.csv', '\tfile: lists/jobs.csv', 'Tabs are not allowed'],
  ['label: Tax', 'label: *Tax', 'Put quotes around'],
  ['port: 8443', 'seats: 2', 'keys must be unique, at "seats: 2"'],
])('changing "%s" to "%s" is reported with its line', (good, bad, message) => {
  const line = DEFAULT_CONFIG.split('\n').findIndex((text) => text.includes(good)) + 1;
  expect(() => parseConfig(DEFAULT_CONFIG.replace(good, bad), 'config.yaml')).toThrow(
    new RegExp(`config.yaml, line ${line}: .*${message}`),
  );
});

test("an importer's numbers serve as ids, and keep their zeros", () => {
  const text = DEFAULT_CONFIG.replace('id: invoice', 'id: 012')
    .replace('  invoices:', '  07:')
    .replace('queue: invoices', 'queue: 07');
  expect(parseConfig(text, 'config.yaml').config.documentTypes.ap_invoice).toMatchObject({
    id: '012',
    queue: '07',
  });
});

test.each(['', '\n', '# to do\n', '---\n'])('a config.yaml of %j is called empty', (text) => {
  expect(() => parseConfig(text, 'config.yaml')).toThrow(/config.yaml has no settings in it/);
});

describe('a running server', () => {
  const t = serverForEachTest();
  const serverName = async () => (await t.phone.call('GET', '/info')).json.serverName;
  const named = (name) =>
    DEFAULT_CONFIG.replace('serverName: Field Capture', `serverName: ${name}`);

  test('takes up an edit by itself', async () => {
    await writeFile(t.server.data.config, `\uFEFF${named('Depot').replaceAll('\n', '\r\n')}`);
    while ((await serverName()) === 'Field Capture') await sleep(50);
    expect(await serverName()).toBe('Depot');
  });

  test('keeps its last good settings through a bad edit, and says so once', async () => {
    await writeFile(t.server.data.config, named('Depot').replace('seats: 250', 'seats: -1'));
    await t.server.reload();
    await t.server.reload();
    expect(t.server.logged.filter((line) => /line \d+: seats/.test(line))).toHaveLength(1);
    expect(await serverName()).toBe('Field Capture');
  });
});
