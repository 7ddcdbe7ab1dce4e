import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions, type Metafile, type Plugin } from 'esbuild';
import { computeOcrDigests } from '../ocrAssets';

export const projectRoot = path.resolve(__dirname, '../..');

const OCR_DIGESTS = computeOcrDigests();
const WORKER_URL = /(?<=new Worker\(\s*new URL\(')[^']+\.ts(?=',\s*import\.meta\.url)/;

/** How app code is bundled for a browser, into `outdir`. Callers add their entry points. */
export function browserOptions(
  outdir: string,
  plugins: Plugin[] = [],
): BuildOptions & { metafile: true } {
  return {
    absWorkingDir: projectRoot,
    outdir,
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['chrome111', 'firefox132', 'safari16.4'],
    entryNames: '[name]-[hash]',
    chunkNames: '[name]-[hash]',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.mjs', '.json'],
    loader: {
      '.js': 'jsx',
      '.png': 'dataurl',
      '.pfb': 'binary',
      '.ttf': 'binary',
      '.wasm': 'binary',
    },
    jsx: 'automatic',
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      OCR_DIGESTS,
      'process.env.NODE_ENV': '"production"',
      'process.env': '{}',
    },
    // The OCR libraries name Node's modules in branches that a browser never takes.
    external: ['node:*'],
    plugins: [...plugins, bundleWorkers(outdir, plugins)],
    logLevel: 'error',
  };
}

/** The hashed file name that `entry` was bundled into. */
export function outputName({ outputs }: Metafile, entry: string): string {
  const found = Object.entries(outputs).find(
    ([, { entryPoint }]) => entryPoint && path.resolve(projectRoot, entryPoint) === entry,
  );
  if (!found) throw new Error(`The bundler wrote nothing for ${entry}.`);
  return path.basename(found[0]);
}

/** esbuild does not follow `new Worker(new URL('./x.ts', import.meta.url))` by itself. */
function bundleWorkers(outdir: string, plugins: Plugin[]): Plugin {
  return {
    name: 'workers',
    setup({ onLoad }): void {
      onLoad({ filter: /\.web\.ts$/ }, async (file) => {
        const source = await readFile(file.path, 'utf8');
        const [relativePath] = WORKER_URL.exec(source) ?? [];
        if (!relativePath) return undefined;
        const entry = path.resolve(path.dirname(file.path), relativePath);
        const { metafile } = await build({
          ...browserOptions(outdir, plugins),
          entryPoints: [entry],
        });
        const contents = source.replace(WORKER_URL, `./${outputName(metafile, entry)}`);
        return { contents, loader: 'ts' };
      });
    },
  };
}
