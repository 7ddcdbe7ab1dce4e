import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { checkBundles } from './native/bundles';
import { drawIcons } from './native/icons';
import { checkIosSources } from './native/iosSources';
import { checkAutolinking, checkCodegen } from './native/linking';
import { checkDrift, generateProjects } from './native/projects';

/** Each resolves with the problems that it found. */
const CHECKS: Record<string, (scratch: string) => Promise<string[]>> = {
  'android/ and ios/ match their configuration': checkDrift,
  'Every native library is linked': checkAutolinking,
  'Linked iOS code finds its React headers, and has its purpose strings': checkIosSources,
  'Codegen runs': checkCodegen,
  'Both Hermes bundles compile, with phone code only': checkBundles,
};

async function inScratch<T>(work: (scratch: string) => Promise<T>): Promise<T> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'field-capture-'));
  return work(scratch).finally(() => rm(scratch, { recursive: true, force: true }));
}

program.name('native').description('Looks after the phone projects. It needs no phone SDK.');

program
  .command('generate')
  .description('draw the icons, then replace android/ and ios/ from app.json and plugins/')
  .action(async () => {
    await drawIcons();
    await inScratch(generateProjects);
  });

program
  .command('check')
  .description('check the projects and linked code, and run codegen and both bundles')
  .action(async () => {
    for (const [title, check] of Object.entries(CHECKS)) {
      const problems = await inScratch(check).catch((error: Error) => [error.message]);
      console.log(`${problems.length > 0 ? 'FAILED' : 'ok'}: ${title}`);
      for (const problem of problems) console.error(`  ${problem}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  });

void program.parseAsync();
