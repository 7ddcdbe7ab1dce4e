import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test, WEB_ROOT } from './fixtures';

/** Runs `prelude` before each script of the app. Playwright's init scripts do not reach workers. */
export function runBeforeEveryScript(prelude: () => string) {
  test.use({
    async webRoot({}, use) {
      const folder = await mkdtemp(path.join(tmpdir(), 'prelude-'));
      const engine = path.join(WEB_ROOT, 'ocr');
      const filter = (file: string) => file !== engine && !file.endsWith('.br');
      await cp(WEB_ROOT, folder, { recursive: true, filter });
      const scripts = (await readdir(folder, { recursive: true })).filter((name) =>
        name.endsWith('.js'),
      );
      const once = `if (!self.hasPrelude) { self.hasPrelude = true; ${prelude()} }\n`;
      for (const file of scripts.map((name) => path.join(folder, name))) {
        await writeFile(file, once + (await readFile(file, 'utf8')));
      }
      await symlink(engine, path.join(folder, 'ocr'), 'junction');
      await use(folder);
      await rm(folder, { recursive: true });
    },
  });
}
