import { createLog } from './log';

const clock = { now: () => Date.UTC(2027, 0, 5), after: () => () => undefined };

function disk() {
  const texts = {};
  const records = {
    full: false,
    getMany: async () => ({ ...texts }),
    async setMany(entries) {
      if (records.full) throw new Error('full');
      Object.assign(texts, entries);
    },
  };
  return records;
}

test('an error is kept across a restart with its cause and stack, but not what it quotes', async () => {
  const records = disk();
  const log = createLog(clock, records);
  const cause = new SyntaxError('Bad token in "Acme Supply" near 4111 1111 1111 1111');
  log.error('write failed', new Error('storage', { cause }), { id: 'c1' });
  await log.read();

  const text = await createLog(clock, records).read();
  expect(text).toContain('2027-01-05T00:00:00.000Z write failed {"id":"c1"}');
  expect(text).toContain('SyntaxError: Bad token in');
  expect(text).toContain('log.test.ts');
  expect(text).not.toMatch(/Acme|4111/);
});

test('it stays small, and entries outlast a full disk', async () => {
  const records = disk();
  const log = createLog(clock, records);
  records.full = true;
  for (let at = 0; at < 2000; at++) log.info('event', { at });
  expect(await log.read()).toContain('{"at":1999}');
  records.full = false;
  await log.read();

  const lines = (await createLog(clock, records).read()).split('\n');
  expect(lines).toHaveLength(500);
  expect(lines.at(-1)).toContain('{"at":1999}');
});
