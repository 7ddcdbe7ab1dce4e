import type { IncomingMessage } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { UploadInterrupted } from '../intake/upload';

/** Leaves the bodies of the scope's routes as streams, whatever their Content-Type. */
export function streamBodies(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
}

/** A refused upload is read to its end: a client that is cut off never sees why it was refused. */
export async function* bodyOf(message: IncomingMessage): AsyncIterable<Buffer> {
  try {
    yield* message.iterator({ destroyOnReturn: false });
  } catch {
    // The iterator leaves out what had arrived but was unread when the connection ended.
    for (let unread; (unread = message.read() as Buffer | null);) yield unread;
    throw new UploadInterrupted();
  } finally {
    message.resume();
  }
}
