// Runs the main job in WebKitGTK and Firefox, which Playwright cannot drive as they are installed.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Argument, program } from 'commander';
import { buildWeb } from '../scripts/build/web';
import { startTestServer } from '../server/testing';
import { BROWSERS } from './webDriver/launch';
import { STEPS } from './webDriver/mainJob';
import { User } from './webDriver/user';

async function runJob(name: string, folder: string, webRoot: string) {
  const server = await startTestServer({ webRoot });
  const ends: (() => unknown)[] = [server.stop];
  const endAll = async () => {
    for (const end of ends.splice(0)) await Promise.allSettled([Promise.resolve().then(end)]);
  };
  process.once('SIGINT', () => void endAll().then(() => process.exit(130)));
  let user: User | undefined;
  try {
    const onEnd = (end: () => unknown) => void ends.unshift(end);
    user = new User(await BROWSERS[name]!.launch({ folder, ca: server.ca, onEnd }));
    console.log(name, (await user.driver.getCapabilities()).getBrowserVersion());
    for (const [title, step] of Object.entries(STEPS)) {
      await step(user, server);
      console.log(`  ✓ ${title}`);
    }
  } catch (error) {
    process.exitCode = 1;
    const shown = await user?.driver.executeScript('return document.body.innerText').catch(String);
    console.error(`  ✘ ${name}: ${(error as Error).stack}\nThe page shows:\n${shown ?? ''}`);
  } finally {
    await endAll();
  }
}

async function runJobs(names: string[]) {
  const missing = names.flatMap((name) => BROWSERS[name]!.listMissing());
  if (missing.length > 0) program.error(['Install these first.', ...missing].join('\n- '));
  const folder = await mkdtemp(path.join(tmpdir(), 'field-capture-browsers-'));
  try {
    const webRoot = process.env.E2E_WEB_ROOT ?? path.join(folder, 'web');
    if (!process.env.E2E_WEB_ROOT) await buildWeb(webRoot);
    for (const name of names) await runJob(name, folder, webRoot);
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

const all = Object.keys(BROWSERS);
void program
  .addArgument(new Argument('[browsers...]').choices(all).default(all))
  .action(runJobs)
  .parseAsync();
