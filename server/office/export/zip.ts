import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ServerContext } from '../../context';
import { makeDocumentPdf } from '../../delivery/documentPdf';
import { PageChecks } from '../../intake/pageChecks';
import type { Catalog, ListedDocument } from '../catalog/catalog';
import { streamCsv } from './csv';

/** A zip's table of contents is in memory until its end, so this is what bounds the memory. */
export const MAX_ZIPPED = 10_000;
/**
 * A reader such as Java's finds the end of a streamed entry only if it is deflated, but photos do
 * not shrink. yazl deflates at any level but 0, and zlib rounds this one down to no compression.
 */
const DEFLATED_AS_IT_IS = 0.5;

/** Why no PDF can be made, if so. Once a download has begun, it is too late to say. */
export async function findPdfProblem(
  checks: PageChecks,
  { pagesRemoved, pageFiles }: ListedDocument,
): Promise<string | undefined> {
  if (pagesRemoved) return 'Its pages were removed after delivery, by the retention setting.';
  for (const [at, file] of pageFiles.entries()) {
    const fault = await checks.findFault(file);
    if (fault) return `Page ${at + 1} is ${fault} on the server.`;
  }
  return undefined;
}

/** The documents' PDFs and their CSV. Each PDF is made only as fast as the reader takes it. */
export function streamZip(context: ServerContext, catalog: Catalog, sequences: number[]): Readable {
  const checks = new PageChecks(context);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  let current: Readable | undefined;
  output.once('close', () => current?.destroy());
  zip.on('error', (error: Error) => output.destroy(error));

  async function add(
    name: string,
    content: AsyncIterable<Buffer | string> | string[],
  ): Promise<void> {
    if (output.destroyed) throw new Error('The download was given up');
    current = Readable.from(content, { objectMode: false });
    zip.addReadStream(current, name, { compressionLevel: DEFLATED_AS_IT_IS });
    await finished(current);
  }

  async function fill(): Promise<void> {
    const leftOut: string[] = [];
    for await (const batch of catalog.readInBatches(sequences, 1)) {
      for (const document of batch) {
        const id = document.record.serverDocId;
        const problem = await findPdfProblem(checks, document);
        if (problem) leftOut.push(`${id}: ${problem}\r\n`);
        else await add(`${id}.pdf`, makeDocumentPdf(context, document));
      }
    }
    await add(
      'documents.csv',
      streamCsv(catalog.readInBatches(sequences), context.settings.current.docTypes),
    );
    if (leftOut.length > 0) await add('missing PDFs.txt', leftOut);
    zip.end();
  }

  fill().catch((error: Error) => output.destroy(error));
  return output;
}
