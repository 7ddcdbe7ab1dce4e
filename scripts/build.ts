import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Command, Option } from 'commander';
import { projectRoot } from './build/browserOptions';
import { writeChainNames } from './build/chainNames';
import { buildServer } from './build/server';
import { buildWeb } from './build/web';

const parts = { server: buildServer, web: buildWeb };

async function build({ out, only }: { out: string; only?: string }): Promise<void> {
  await writeChainNames();
  for (const [name, buildPart] of Object.entries(parts)) {
    if (only && only !== name) continue;
    const outdir = path.resolve(out, name);
    await rm(outdir, { recursive: true, force: true });
    await buildPart(outdir);
  }
}

new Command('build')
  .description('Bundle the server and the browser build.')
  .option(
    '--out <dir>',
    'the folder in which to replace server/ and web/',
    path.join(projectRoot, 'dist'),
  )
  .addOption(new Option('--only <part>', 'build one part').choices(Object.keys(parts)))
  .action(build)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
