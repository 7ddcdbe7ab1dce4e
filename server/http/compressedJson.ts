import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Semaphore } from 'async-mutex';
import type { FastifyReply } from 'fastify';

const compress = promisify(gzip);
/** `gzip`, unless its weight is zero. */
const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/;
const AT_ONCE = 2;

/**
 * Makes a sender for large replies. They take turns to be written out, so that a crew fetching new
 * pick lists together holds only compressed copies in memory.
 */
export function createCompressedJsonSender(): (
  reply: FastifyReply,
  value: unknown,
) => Promise<void> {
  const turns = new Semaphore(AT_ONCE);
  return async (reply, value) => {
    const accepted = ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '');
    const body = await turns.runExclusive(async () => {
      const json = JSON.stringify(value);
      return accepted ? compress(json) : json;
    });
    if (accepted) reply.header('content-encoding', 'gzip');
    await reply.header('vary', 'accept-encoding').type('application/json').send(body);
  };
}
