import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { projectRoot } from './browserOptions';

export async function buildServer(outdir: string): Promise<void> {
  await build({
    entryPoints: {
      cli: path.join(projectRoot, 'server/cli.ts'),
      listWorker: path.join(projectRoot, 'server/config/listWorker.ts'),
      pdfProcess: path.join(projectRoot, 'server/intake/pdfProcess.ts'),
      thumbnailProcess: path.join(projectRoot, 'server/office/thumbnailProcess.ts'),
      pdfWriterWorker: path.join(projectRoot, 'server/delivery/pdfWriterWorker.ts'),
      searchWorker: path.join(projectRoot, 'server/office/catalog/searchWorker.ts'),
      statementWorker: path.join(projectRoot, 'server/office/statements/import/statementWorker.ts'),
    },
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    packages: 'external',
    // Bundled, since its package brings 70 MB of viewers and drawing code.
    alias: { 'pdfjs-dist': path.join(projectRoot, 'node_modules/pdfjs-dist') },
    logLevel: 'error',
  });
  for (const folder of ['views', 'assets']) {
    const source = path.join(projectRoot, 'server/http/office', folder);
    await cp(source, path.join(outdir, folder), { recursive: true });
  }
}
