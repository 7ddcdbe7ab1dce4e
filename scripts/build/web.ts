import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import sharp from 'sharp';
import { getManifest } from 'workbox-build';
import { ocrAssets, ocrWorkerEntry } from '../ocrAssets';
import { browserOptions, outputName, projectRoot } from './browserOptions';
import { CHAINS_PACKAGE } from './chainNames';
import { writeCompressedSibling } from './compress';
import { collectLicenses } from './licenses';

const ICON_SIZES = [180, 192, 512];
/** Large, and not needed by everyone, so cached at first use instead of at the first visit. */
const ON_DEMAND = ['assets/heic-to-*.js', 'assets/pdfWorker*.js'];

/** The app runs without these, so the first visit does not fetch them. */
const NEVER_CACHED = ['licenses.txt', 'icon-180.png', 'icon-512.png', '**/officePdf*.js'];

/** A service worker only sends. What the app loads on demand, such as the readers, stays out of it. */
const withoutDynamicImports: Plugin = {
  name: 'without dynamic imports',
  setup({ onResolve }): void {
    onResolve({ filter: /./ }, ({ kind }) =>
      kind === 'dynamic-import' ? { external: true } : null,
    );
  },
};

const source = (file: string): string => path.join(projectRoot, file);

async function writePage(outdir: string, plugins: Plugin[]): Promise<void> {
  const script = source('index.web.tsx');
  const styles = source('web/styles.css');
  const { metafile } = await build({
    ...browserOptions(path.join(outdir, 'assets'), plugins),
    entryPoints: [
      { in: script, out: 'app' },
      { in: styles, out: 'styles' },
    ],
  });
  const page = (await readFile(source('web/index.html'), 'utf8'))
    .replace('{script}', outputName(metafile, script))
    .replace('{styles}', outputName(metafile, styles));
  await writeFile(path.join(outdir, 'index.html'), page);
}

/** The office's pages name this script, and it names the hashed one, which is beside its worker. */
async function writeOfficePdfViewer(outdir: string, plugins: Plugin[]): Promise<void> {
  const script = source('web/officePdf.ts');
  const { metafile } = await build({
    ...browserOptions(path.join(outdir, 'assets'), plugins),
    entryPoints: [script],
  });
  const loader = `import './assets/${outputName(metafile, script)}';\n`;
  await writeFile(path.join(outdir, 'officePdf.js'), loader);
}

async function writeOcrWorker(outdir: string, plugins: Plugin[]): Promise<void> {
  await build({
    ...browserOptions(outdir, plugins),
    entryPoints: [ocrWorkerEntry],
    entryNames: '[name]',
    splitting: false,
  });
}

async function writeStaticFiles(outdir: string): Promise<void> {
  await Promise.all([
    cp(source('web/manifest.webmanifest'), path.join(outdir, 'manifest.webmanifest')),
    ...ocrAssets.map(({ from, to }) => cp(from, path.join(outdir, to))),
    ...ICON_SIZES.map((size) =>
      sharp(source('assets/icon.png'))
        .resize(size)
        .png({ palette: true })
        .toFile(path.join(outdir, `icon-${size}.png`)),
    ),
  ]);
}

async function writeServiceWorker(outdir: string, plugins: Plugin[]): Promise<void> {
  const list = async (globPatterns: string[], globIgnores: string[]): Promise<string> => {
    const { manifestEntries } = await getManifest({
      globDirectory: outdir,
      globPatterns,
      globIgnores,
      dontCacheBustURLsMatching: /^assets\//,
      maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    });
    return JSON.stringify(manifestEntries);
  };
  const options = browserOptions(outdir, [...plugins, withoutDynamicImports]);
  await build({
    ...options,
    entryPoints: [source('web/serviceWorker.ts')],
    entryNames: 'sw',
    format: 'iife',
    splitting: false,
    define: {
      ...options.define,
      SHELL_FILES: await list(['*', 'assets/*'], [...ON_DEMAND, ...NEVER_CACHED]),
      ON_DEMAND_FILES: await list(ON_DEMAND, []),
    },
  });
}

export async function buildWeb(outdir: string): Promise<void> {
  const licenses = collectLicenses([CHAINS_PACKAGE]);
  const plugins = [licenses.plugin];
  await Promise.all([writePage(outdir, plugins), writeOcrWorker(outdir, plugins)]);
  await writeOfficePdfViewer(outdir, plugins);
  await writeStaticFiles(outdir);
  await writeServiceWorker(outdir, plugins);
  await licenses.write(path.join(outdir, 'licenses.txt'));
  const files = await readdir(outdir, { recursive: true, withFileTypes: true });
  await Promise.all(
    files
      .filter((file) => file.isFile() && !file.name.endsWith('.png'))
      .map((file) => writeCompressedSibling(path.join(file.parentPath, file.name))),
  );
}
