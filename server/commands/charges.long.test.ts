import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeBankFile } from '../testing/bankFiles';
import { buildCommandLine } from '../testing/commandLine';

jest.setTimeout(180_000);

const FULL_NUMBER = '4111111111111111';
const SHELL = { day: '2026-12-14', cents: 6216, description: 'SHELL OIL', last4: FULL_NUMBER };

let commandLine, scratch;
let folders = 0;

function write(name, text) {
  writeFileSync(path.join(scratch, name), text);
  return path.join(scratch, name);
}

const run = (data, ...args) => commandLine.run([...args, '--data', data]);
const list = (data) => JSON.parse(run(data, 'charges', 'list', '--json').stdout);

function copyPrepared() {
  const data = path.join(scratch, `data${folders++}`);
  cpSync(path.join(scratch, 'prepared'), data, { recursive: true });
  return data;
}

beforeAll(async () => {
  commandLine = await buildCommandLine();
  scratch = mkdtempSync(path.join(tmpdir(), 'charges-'));
  const data = path.join(scratch, 'prepared');
  run(data, 'init');
  const staff = write('staff.csv', `Username,Cards\njose,${FULL_NUMBER}\n`);
  expect(run(data, 'user', 'import', staff).stdout).toContain('Card 1111: jose');
});
afterAll(async () => {
  rmSync(scratch, { recursive: true });
  await commandLine.remove();
});

test('a file is shown, kept without its full card numbers, listed and removed', () => {
  const data = copyPrepared();
  const file = write(`${FULL_NUMBER}.csv`, writeBankFile('chase', [SHELL]));
  expect(run(data, 'charges', 'import', file, '--dry-run').stdout).toContain(
    '1, for 62.16. New: 1.',
  );
  expect(list(data)).toEqual([]);
  expect(run(data, 'charges', 'import', file).stdout).toContain('Kept as statement 1.');
  expect(list(data)).toMatchObject([
    {
      date: SHELL.day,
      amount: '62.16',
      description: 'SHELL OIL',
      username: 'jose',
      documentId: null,
      proposedId: null,
    },
  ]);
  expect(run(data, 'charges', 'list').stdout).toMatch(/^All +62\.16 \(1\)/m);
  const stored = readdirSync(data, { recursive: true, withFileTypes: true }).filter((one) =>
    one.isFile(),
  );
  expect(
    stored.filter(({ parentPath, name }) =>
      readFileSync(path.join(parentPath, name)).includes(FULL_NUMBER),
    ),
  ).toEqual([]);
  run(data, 'charges', 'remove', '1');
  expect(list(data)).toEqual([]);
});

test('what the file does not tell is asked for as an option', () => {
  const data = copyPrepared();
  const file = write('early.csv', '01/02/2026,5.00,SHELL OIL\n');
  expect(run(data, 'charges', 'import', file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--dates day-first'),
  });
  const answered = ['charges', 'import', file, '--dates', 'day-first', '--holder', 'jose'];
  expect(run(data, ...answered).stderr).toContain('--charges positive');
  run(data, ...answered, '--charges', 'positive');
  expect(list(data)).toMatchObject([{ date: '2026-02-01', username: 'jose' }]);
});

test('a kill during an import, and the same import again, gives each line once', () => {
  const lines = Array.from({ length: 350 }, (_, at) => ({ ...SHELL, cents: 100 + (at % 90) }));
  const file = write('month.csv', writeBankFile('chase', lines));
  const preload = ['--require', path.join(__dirname, '../testing/killAtStep.cjs')];
  for (const commit of [2, 5, 6, 8, 14]) {
    const data = copyPrepared();
    const args = [...preload, commandLine.file, 'charges', 'import', file, '--data', data];
    const env = { ...process.env, KILL_AT: `commit:${commit}` };
    expect(spawnSync(process.execPath, args, { env }).signal).toBe('SIGKILL');
    expect(run(data, 'charges', 'import', file).stdout).toContain('Kept as statement 1.');
    const cents = list(data).map(({ amount }) => Math.round(amount * 100));
    expect(cents.sort()).toEqual(lines.map((line) => line.cents).sort());
  }
});
