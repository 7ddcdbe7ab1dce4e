import { readdir, readFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { dependencies } from '../package.json';
import { buildCommandLine } from './testing/commandLine';

const LOADED_PACKAGE = /\b(?:require|import)\("((?:@[\w.-]+\/)?\w[\w.:-]*)/g;

// A checkout also has the development packages, so no other test would miss one.
test('the built server loads only packages that the tarball installs', async () => {
  const commandLine = await buildCommandLine();
  const folder = path.dirname(commandLine.file);
  const scripts = (await readdir(folder)).filter((name) => name.endsWith('.js'));
  const code = await Promise.all(scripts.map((name) => readFile(path.join(folder, name), 'utf8')));
  await commandLine.remove();

  const loaded = Array.from(code.join().matchAll(LOADED_PACKAGE), ([, name]) => name);
  expect(loaded).toContain('fastify');
  expect(loaded.filter((name) => !isBuiltin(name) && !(name in dependencies))).toEqual([]);
});
