import path from 'node:path';
import { Eta } from 'eta';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { formatMoney } from '../../office/documentView';

export const OFFICE_PATH = '/office';

// The build copies `views` and `assets` beside the server's bundle.
const eta = new Eta({ views: path.join(__dirname, 'views'), cache: true });

/** The way back to the list. Addresses are relative, since a proxy may add a sub-path unseen. */
export function findRelativeRoot({ url }: FastifyRequest): string {
  const depth = url.replace(/\?.*/s, '').split('/').length - 3;
  return depth > 0 ? '../'.repeat(depth) : './';
}

/** Such as "1,200 receipts". */
export function formatCount(count: number, noun = ''): string {
  const counted = noun && ` ${noun}${count === 1 ? '' : 's'}`;
  return count.toLocaleString('en-US') + counted;
}

/** Every template also gets `root`, `serverName`, `formatCount`, `formatMoney` and, when signed in, `clerk`. */
export function sendView(reply: FastifyReply, view: string, data: object): FastifyReply {
  const { request } = reply;
  const common = {
    root: findRelativeRoot(request),
    serverName: request.serverName,
    clerk: request.clerk,
    formatCount,
    formatMoney,
  };
  return reply.type('text/html; charset=utf-8').send(eta.render(view, { ...common, ...data }));
}

export function sendDownload(
  reply: FastifyReply,
  file: { name: string; type: string; content: NodeJS.ReadableStream },
): FastifyReply {
  // An imported PDF is a stranger's file, so no download is ever opened as a page of this origin.
  // Having buffered 1 GB, nginx would stop reading for so long that the connection timed out.
  return reply
    .type(file.type)
    .header('x-accel-buffering', 'no')
    .header('content-disposition', `attachment; filename="${file.name}"`)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(file.content);
}
