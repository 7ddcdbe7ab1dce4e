import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_PASSWORD } from '../testing';
import { buildCommandLine } from '../testing/commandLine';

test('with no terminal to ask on, "user add" must be told whose a removed username is', async () => {
  const commandLine = await buildCommandLine();
  const data = await mkdtemp(path.join(tmpdir(), 'capture-'));
  const run = (...args) => commandLine.run([...args, '--data', data], TEST_PASSWORD);
  const add = (...args) => run('user', 'add', 'lee', '--password-stdin', ...args);
  try {
    run('init');
    add('--display-name', 'Ann Lee');
    run('user', 'remove', 'lee');
    expect(add('--display-name', 'Bo Lee')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/Ann Lee.*--same-person.*--new-person/),
    });
    expect(add('--display-name', 'Bo Lee', '--new-person').status).toBe(0);
  } finally {
    await Promise.all([commandLine.remove(), rm(data, { recursive: true })]);
  }
});
