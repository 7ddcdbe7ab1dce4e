import type { IncomingMessage, RequestListener } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The far end of the HTTP clauses. `/log` lists what has happened to it so far. */
export function createPeer(): RequestListener {
  const log: string[] = [];

  async function echo(request: IncomingMessage) {
    const body = await buffer(request);
    const { 'content-type': type, authorization } = request.headers;
    const text = type === 'application/json' ? body.toString() : undefined;
    return JSON.stringify({
      method: request.method,
      type,
      authorization,
      text,
      firstBytes: text ? undefined : body.toString('hex', 0, 2),
      bytes: body.length,
    });
  }

  return async (request, response) => {
    const { url = '' } = request;
    if (url === '/log') return void response.end(JSON.stringify(log));
    log.push(url);
    if (url === '/echo') response.end(await echo(request));
    else if (url === '/busy') response.writeHead(429, { 'Retry-After': '7' }).end('Later');
    else if (url === '/unchanged') response.writeHead(304, { ETag: '"1"' }).end();
    else if (url === '/moved') response.writeHead(307, { Location: '/echo' }).end();
    else if (url === '/latin1') response.end(Buffer.from('<p>Connexion réseau</p>', 'latin1'));
    else if (url === '/stall') response.on('close', () => log.push('hung up'));
    else if (url === '/cut') response.destroy();
    else response.writeHead(200, { 'Cache-Control': 'max-age=3600' }).end(String(log.length));
  };
}
