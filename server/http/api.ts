import type { FastifyInstance } from 'fastify';
import type { Core } from '../core';
import { namedPlugin } from './namedPlugin';
import { documentRoutes } from './routes/documents';
import { pageRoutes } from './routes/pages';
import { profileRoutes } from './routes/profile';
import { retakeRoutes } from './routes/retakes';
import { tokenOf } from './routes/route';
import { sessionRoutes, signInRoutes } from './routes/sessions';
import { uploadRoutes } from './routes/uploads';

function signedInRoutes(scope: FastifyInstance, core: Core): void {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async (request) => {
    request.user = core.sessions.authenticate(tokenOf(request));
  });
  // Each group of routes gets a scope of its own, since the page routes replace the body parsers.
  for (const routes of [
    sessionRoutes,
    profileRoutes,
    pageRoutes,
    uploadRoutes,
    documentRoutes,
    retakeRoutes,
  ]) {
    scope.register(namedPlugin(routes.name, async (own: FastifyInstance) => routes(own, core)));
  }
}

export async function apiRoutes(scope: FastifyInstance, { core }: { core: Core }): Promise<void> {
  scope.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  signInRoutes(scope, core);
  scope.register(
    namedPlugin('signedIn', async (own: FastifyInstance) => signedInRoutes(own, core)),
  );
}
