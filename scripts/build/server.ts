import path from 'node:path';
import { build } from 'esbuild';
import { projectRoot } from './browserOptions';

export async function buildServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      cli: path.join(projectRoot, 'server/cli.ts'),
      listWorker: path.join(projectRoot, 'server/config/listWorker.ts'),
    },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    packages: 'external',
    logLevel: 'error',
  });
}
