import { encode, until, type Clause } from './rig';

export const storageClauses: Clause[] = [
  {
    title: 'records: writes, replaces, lists and removes, and reads a missing key as null',
    async observe({ platform: { records } }) {
      await records.setMany({ a: 'first', b: 'Grüße 🧾', c: 'going' });
      await records.setMany({ a: '' });
      await records.removeMany(['c', 'never']);
      return [(await records.getAllKeys()).sort(), await records.getMany(['a', 'b', 'c'])];
    },
    expected: [['a', 'b'], { a: '', b: 'Grüße 🧾', c: null }],
  },
  {
    title: 'secrets: keeps the latest secret until cleared, apart from the records',
    async observe({ platform: { secrets, records } }) {
      await secrets.clear();
      const before = await secrets.get();
      await secrets.set('old');
      await secrets.set('new');
      const [kept, keys] = [await secrets.get(), await records.getAllKeys()];
      await secrets.clear();
      return { before, kept, keys, after: await secrets.get() };
    },
    expected: { before: null, kept: 'new', keys: [], after: null },
  },
  {
    title: 'files: a kept page outlives the picture it came from, and every loan of it',
    async observe(rig) {
      const { files } = rig.platform;
      const { page } = await encode(rig, 'orientation-1.jpg');
      await files.keep(page, 'a.jpg');
      page.release();
      await until(async () => (await rig.inspect(page)) === null);
      (await files.open('a.jpg'))!.release();
      const stored = await rig.inspect((await files.open('a.jpg'))!);
      const whole = [stored?.bytes, await files.size('a.jpg')].map((size) => size === page.bytes);
      return [await files.list(), (await files.size('a.jpg')) !== null, whole];
    },
    expected: [['a.jpg'], true, [true, true]],
  },
  {
    title: 'files: a removed page is gone, and removing it again succeeds',
    async observe(rig) {
      const { files } = rig.platform;
      await files.keep((await encode(rig, 'orientation-1.jpg')).page, 'a.jpg');
      await files.remove('a.jpg');
      await files.remove('a.jpg');
      const left = [await files.open('a.jpg'), await files.size('a.jpg')];
      return [await files.list(), (await files.size('a.jpg')) !== null, left];
    },
    expected: [[], false, [null, null]],
  },
];
