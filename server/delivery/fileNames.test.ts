import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { parseConfig } from '../config/configFile';
import { DEFAULT_CONFIG } from '../config/template';
import { Database } from '../store/database';
import { invoice, testJpeg } from '../testing';
import { buildDeliveryName } from './fileNames';
import { PendingDeliveries } from './pendingDeliveries';
import { stage } from './staging';

const ID = '20270105-0000000000';
const pathOf = (pattern, fieldValues, more = {}) => {
  const { subfolders, stem } = buildDeliveryName(
    { serverDocId: ID, fieldValues, ...more },
    pattern,
  );
  return [...subfolders, stem];
};

test.each([
  [undefined, { a: 'x' }, [ID]],
  ['{a}/{b} {c} {id}', { a: '01040', c: '2.50' }, ['01040', `2.50 ${ID}`]],
  ['{a}/{b}', { b: 'A/B: "C"?' }, ['none', `A_B_ _C__ ${ID}`]],
  ['{a}/{b}/{c}/{id}', { a: '..', b: 'con', c: '.Acme Inc. ' }, ['none', '_con', 'Acme Inc', ID]],
  ['{id}/{a}', { a: 'x' }, [ID, `x ${ID}`]],
])('%s with %j', (pattern, values, parts) => {
  expect(pathOf(pattern, values)).toEqual(parts);
});

test('a name can hold a label, and the value where there is none', () => {
  const labelled = { listLabels: { a: 'Roof' } };
  expect(pathOf('{a.label}/{b.label}', { a: '1', b: '2' }, labelled)).toEqual(['Roof', `2 ${ID}`]);
});

test('whatever is typed gives a short, visible, Windows-safe path that keeps the id', () => {
  const unit = fc.constantFrom(...'./\\ :*\n\0\u202Eé漢🧾', 'NUL', 'com1', '\uD83D', '{id}');
  const value = fc.oneof(fc.string({ unit, maxLength: 3 }), fc.string({ unit, minLength: 100 }));
  fc.assert(
    fc.property(value, value, value, (a, b, c) => {
      const parts = pathOf('{a}/{b} {id} {c}', { a, b, c });
      expect(parts).toEqual([expect.stringMatching(/./), expect.stringContaining(ID)]);
      expect(Buffer.byteLength(parts.join('/'))).toBeLessThanOrEqual(180);
      for (const part of parts) {
        expect(part).not.toMatch(/^[. ]|[. ]$|[/\\:*\p{Cc}\p{Cs}\u202E]|^(nul|com1) *(\.|$)/iu);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ["'{merchnt} {id}'", 'There is no {merchnt}. Choose from {jobNumber}'],
  ["'../{id}'", 'Give a name between the slashes'],
  ["'{date}\\{id}'", 'cannot hold'],
  ["'{id}.pdf'", 'Leave out ".pdf"'],
  ['{id}', 'Put the name in quotes'],
])('fileName: %s is refused with its cause', (typed, cause) => {
  const text = DEFAULT_CONFIG.replace(/# fileName: .*/, `fileName: ${typed}`);
  expect(() => parseConfig(text, 'config.yaml')).toThrow(cause);
});

describe('a queue with chosen names', () => {
  const t = serverForEachTest();
  const share = () => path.join(t.server.data.root, 'share');
  const send = async () => t.phone.create(invoice([await t.phone.upload(testJpeg('x'))]));
  const useShare = (queue) =>
    t.server.configure((yaml) => yaml.setIn(['queues', 'invoices'], { folder: share(), ...queue }));
  const inShare = async () => {
    await t.server.delivered();
    return (await readdir(share(), { recursive: true })).sort();
  };

  test('keeps documents with equal fields apart, and can leave the index out', async () => {
    await mkdir(share(), { mode: 0o750 });
    await useShare({ fileName: '{vendor}/{date} {amount}' });
    const first = `Depot/2027-01-05 42.50 ${await send()}`;
    await t.server.delivered();
    await useShare({ fileName: '{vendor}/{date} {amount}', index: 'none' });
    const second = `Depot/2027-01-05 42.50 ${await send()}`;

    expect(await inShare()).toEqual(
      ['Depot', `${first}.json`, `${first}.pdf`, `${second}.pdf`].sort(),
    );
    const index = JSON.parse(await readFile(path.join(share(), `${first}.json`), 'utf8'));
    expect(index.file).toBe(`${path.basename(first)}.pdf`);
    expect((await stat(path.join(share(), 'Depot'))).mode & 0o777).toBe(0o750);
  });

  test('after a kill, staged files keep the names that they were given', async () => {
    await useShare({ fileName: 'later/{id}' });
    const id = await send();
    await t.server.restart(async () => {
      await mkdir(share());
      const name = { subfolders: ['earlier', 'job'], stem: id };
      const files = { name, pdf: 'pdf', index: '{}', evenIfPresent: false };
      const staging = await stage({ folder: share(), format: 'json' }, id, files);
      const db = new Database(t.server.data.database);
      await new PendingDeliveries(db).advance(1, 'staged', staging);
      db.close();
    });
    const folder = 'earlier/job';
    expect(await inShare()).toEqual([
      'earlier',
      folder,
      `${folder}/${id}.json`,
      `${folder}/${id}.pdf`,
    ]);
  });
});
