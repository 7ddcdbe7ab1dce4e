import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { DocTypeDef } from '../../../src/common/model/docTypes';
import { findNetAmountKey } from '../../../src/common/model/documentFacts';
import { KINDS } from '../../../src/common/model/kinds';
import type { ServerContext } from '../../context';
import { makeDocumentPdf } from '../../delivery/documentPdf';
import { buildDeliveryName } from '../../delivery/fileNames';
import type { DocumentRecord } from '../../store/record';
import { PageChecks } from '../../intake/pageChecks';
import type { Catalog, ListedDocument } from '../catalog/catalog';
import { documentDay, findFields } from '../catalog/facts';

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

/** Such as "2027-01-05 Depot 01040 42.50 20270105-7K3M9Q2XAB.pdf". */
function namePdf(record: DocumentRecord, docTypes: DocTypeDef[]): string {
  const fields = findFields(record, docTypes);
  const named = KINDS[record.kind].summary.map(({ key }) => `{${key}.label}`).join(' ');
  const amountKey = findNetAmountKey(record, fields);
  const pattern = `${documentDay(record, fields)} ${named} ${amountKey ? `{${amountKey}}` : ''} {refund}`;
  return `${buildDeliveryName(record, pattern).stem}.pdf`;
}

/** The documents' PDFs and their CSV. Each PDF is made only as fast as the reader takes it. */
export function streamZip(
  context: ServerContext,
  catalog: Catalog,
  sequences: number[],
  csv: { name: string; content: AsyncIterable<string> | string[] },
): Readable {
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
    for await (const group of catalog.readInGroups(sequences, 1)) {
      for (const document of group) {
        const id = document.record.serverDocId;
        const problem = await findPdfProblem(checks, document);
        if (problem) leftOut.push(`${id}: ${problem}\r\n`);
        else
          await add(
            namePdf(document.record, context.settings.current.docTypes),
            makeDocumentPdf(context, document),
          );
      }
    }
    await add(csv.name, csv.content);
    if (leftOut.length > 0) await add('missing PDFs.txt', leftOut);
    zip.end();
  }

  fill().catch((error: Error) => output.destroy(error));
  return output;
}
