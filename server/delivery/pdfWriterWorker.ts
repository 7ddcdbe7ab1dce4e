import { parentPort, type MessagePort } from 'node:worker_threads';
import { getErrorStack } from '../errors';
import { asBuffer } from '../utils/asBuffer';
import { PdfWriter, type PdfContents } from './pdf/pdfWriter';

/** Each photo sent to `port` is answered with the next bytes of the PDF, and null with the last. */
export interface PdfJob {
  contents: PdfContents;
  port: MessagePort;
}

export type PdfReply = { bytes: Uint8Array } | { failure: string };

const IDLE_MS = 15_000;

// The main thread ends an idle worker, since only it knows that no job is on its way.
const idleTimer = setInterval(() => parentPort?.postMessage('idle'), IDLE_MS);

/** Handed over instead of copied, unless it is the pool that small Buffers share. */
function listTransferables(reply: PdfReply): ArrayBuffer[] {
  const isOwn = 'bytes' in reply && reply.bytes.byteLength === reply.bytes.buffer.byteLength;
  return isOwn ? [reply.bytes.buffer as ArrayBuffer] : [];
}

parentPort?.on('message', ({ contents, port }: PdfJob) => {
  idleTimer.refresh();
  let writer: PdfWriter | undefined;
  const answer = async (photo: Uint8Array | null): Promise<PdfReply> => {
    try {
      writer ??= new PdfWriter(contents);
      return { bytes: photo ? writer.addPage(asBuffer(photo)) : await writer.end() };
    } catch (error) {
      return { failure: getErrorStack(error) };
    }
  };
  port.on('message', (photo: Uint8Array | null) => {
    void answer(photo).then((reply) => port.postMessage(reply, listTransferables(reply)));
  });
});
