import type { ClientRequest, IncomingMessage } from 'node:http';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

/** Bytes that were written need a moment to reach the server before their connection is cut. */
const SETTLE_MS = 100;

/** Passes request bodies on, up to an allowance that all of them share, as on one link. */
export function createBodyMeter() {
  const open = new Set<ClientRequest>();
  const waiting: (() => void)[] = [];
  let allowance = Infinity;
  let cutEveryBytes: number | undefined;
  let carried = 0;

  function allow(bytes: number) {
    allowance = bytes;
    waiting.splice(0).forEach((resume) => resume());
  }

  async function cut(bytes: number) {
    await sleep(SETTLE_MS);
    open.forEach((request) => request.destroy(new Error('The link was cut')));
    allow(bytes);
  }

  async function carry(from: IncomingMessage, to: ClientRequest) {
    open.add(to.on('close', () => open.delete(to)));
    // Reading on while the body is held up lets the proxy notice a client that hangs up.
    const body = from.pipe(new PassThrough({ highWaterMark: 2 ** 24 }));
    for await (let chunk of body as AsyncIterable<Buffer>) {
      while (chunk.length > 0) {
        while (allowance === 0) await new Promise<void>((resume) => waiting.push(resume));
        if (to.destroyed) return;
        const part = chunk.subarray(0, Math.min(allowance, chunk.length));
        chunk = chunk.subarray(part.length);
        to.write(part);
        carried += part.length;
        allowance -= part.length;
        if (allowance === 0 && cutEveryBytes) void cut(cutEveryBytes);
      }
    }
    to.end();
  }

  return {
    carry: (from: IncomingMessage, to: ClientRequest) => carry(from, to).catch(() => to.destroy()),
    /** Lets this many more bytes through. Bodies then hang until the next call. */
    allow,
    /** Cuts every open request each time that this many more bytes have gone through. */
    cutEvery: (bytes: number) => allow((cutEveryBytes = bytes)),
    open: () => open.size,
    carried: () => carried,
  };
}
