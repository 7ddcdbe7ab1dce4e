import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { UploadInterrupted } from '../intake/upload';

/** Reading pauses at this many, so that a fast link cannot fill the memory. */
const CHUNKS_PER_TURN = 16;

/** Leaves the bodies of the scope's routes as streams, whatever their Content-Type. */
export function streamBodies(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
}

/** Hands on a turn's chunks together, since waking for each 16 kB record slows intake by a tenth. */
export async function* streamBody(message: IncomingMessage): AsyncIterable<Buffer> {
  const arrived: Buffer[] = [];
  let end: { isWhole: boolean } | undefined;
  let wake: (() => void) | undefined;
  function onData(chunk: Buffer): void {
    if (arrived.push(chunk) === 1) setImmediate(() => wake?.());
    if (arrived.length >= CHUNKS_PER_TURN) message.pause();
  }
  finished(message.on('data', onData), (error) => {
    end = { isWhole: !error };
    wake?.();
  });

  try {
    while (!end) {
      message.resume();
      await new Promise<void>((resolve) => (wake = resolve));
      message.pause();
      for (let chunk; (chunk = arrived.shift());) yield chunk;
    }
    if (end.isWhole) return;
    // These had arrived but were unread when the connection ended.
    for (let unread; (unread = message.read() as Buffer | null);) yield unread;
    throw new UploadInterrupted();
  } finally {
    // A refused upload is read to its end: a client that is cut off never sees why it was refused.
    message.off('data', onData).resume();
  }
}
