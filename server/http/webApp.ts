import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Files in these folders have their version in their path. */
const IMMUTABLE_FOLDERS = ['assets', 'ocr'];

/** Serves the browser build. */
export function serveWebApp(app: FastifyInstance, root: string): void {
  app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, file) {
      const [folder = ''] = path.relative(root, file).split(path.sep);
      const immutable = IMMUTABLE_FOLDERS.includes(folder);
      reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
