import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'esbuild';

const PACKAGE_FOLDER = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE = /^(licen[cs]e|notice|copying)/i;

export interface Licenses {
  /** Notes each package that a build takes code from. */
  plugin: Plugin;
  write(file: string): Promise<void>;
}

async function readNotice(folder: string): Promise<string> {
  const read = (name: string): Promise<string> => readFile(path.join(folder, name), 'utf8');
  const { name, version, license } = JSON.parse(await read('package.json')) as Record<
    string,
    string
  >;
  const files = (await readdir(folder)).filter((file) => LICENSE_FILE.test(file));
  return [`${name} ${version} (${license})`, ...(await Promise.all(files.map(read)))].join('\n\n');
}

/**
 * Minifying drops the notices that most licenses ask to have passed on, so they get a file.
 * `dataPackages` are the folders of packages whose data is bundled through a generated file.
 */
export function collectLicenses(dataPackages: readonly string[] = []): Licenses {
  const folders = new Set(dataPackages);
  return {
    plugin: {
      name: 'licenses',
      setup({ onLoad }): void {
        onLoad({ filter: /node_modules/, namespace: 'file' }, (file) => {
          const [folder] = PACKAGE_FOLDER.exec(file.path) ?? [];
          if (folder) folders.add(folder);
          return undefined;
        });
      },
    },
    async write(file) {
      const notices = await Promise.all([...folders].sort().map(readNotice));
      await writeFile(file, notices.join(`\n${'-'.repeat(80)}\n\n`));
    },
  };
}
