import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { projectRoot } from './browserOptions';

const CACHE = path.join(projectRoot, 'node_modules/.cache/field-capture/brotli');
/** The two levels above this take twenty times as long. */
const QUALITY = 9;

/** Writes `file.br` beside `file`. Results are cached by content, as the OCR models are large. */
export async function writeCompressedSibling(file: string): Promise<void> {
  const bytes = await readFile(file);
  const cached = path.join(CACHE, createHash('sha256').update(bytes).digest('hex'));
  if (!existsSync(cached)) {
    const params = { [constants.BROTLI_PARAM_QUALITY]: QUALITY };
    const partial = `${cached}.${process.pid}.${path.basename(file)}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(partial, await promisify(brotliCompress)(bytes, { params }));
    await rename(partial, cached);
  }
  await copyFile(cached, `${file}.br`);
}
