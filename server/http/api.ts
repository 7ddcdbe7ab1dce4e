import type { IncomingMessage } from 'node:http';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { User } from '../accounts/users';
import type { Core } from '../core';
import { Refusal } from '../errors';
import { checkPageSize } from '../intake/pages';
import { compressedJsonSender } from './compressedJson';
import * as operations from './operations';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    user: User;
  }
}

function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** A refused upload is read to its end: a client that is cut off never sees why it was refused. */
async function* bodyOf(message: IncomingMessage): AsyncIterable<Buffer> {
  try {
    yield* message.iterator({ destroyOnReturn: false });
  } catch {
    throw new Refusal('bad_request', 'The upload was broken off.');
  } finally {
    message.resume();
  }
}

function pageRoute(scope: FastifyInstance, core: Core): void {
  // The body is left as a stream, and judged by its bytes rather than by its Content-Type.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  scope
    .withTypeProvider<ZodTypeProvider>()
    .put('/pages/:pageId', { schema: operations.putPage }, (request) => {
      checkPageSize(Number(request.headers['content-length'] ?? 0));
      return core.pages.put(request.user, request.params.pageId, bodyOf(request.raw));
    });
}

function signedInRoutes(scope: FastifyInstance, core: Core): void {
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  routes.decorateRequest('user');
  routes.addHook('onRequest', async (request) => {
    request.user = core.sessions.authenticate(tokenOf(request));
  });

  routes.delete('/sessions/current', { schema: operations.signOut }, async (request, reply) => {
    await core.sessions.signOut(tokenOf(request));
    return reply.code(204).send();
  });

  const sendCompressed = compressedJsonSender();
  routes.get('/profile', { schema: operations.getProfile }, async (request, reply) => {
    const { profile, tag } = core.setups.profileFor(request.user);
    reply.header('etag', `W/"${tag}"`);
    // Proxies that compress add to the tag or weaken it, so it is looked for within the header.
    if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
    return sendCompressed(reply, profile);
  });

  routes.register(async (pages) => pageRoute(pages, core));

  routes.post(
    '/documents',
    // The body is checked only after looking for a repeat.
    { schema: operations.createDocument, validatorCompiler: () => () => true },
    (request) => core.documents.create(request.user, request.body),
  );

  routes.get(
    '/documents/by-request/:clientRequestId',
    { schema: operations.findDocument },
    (request) => core.documents.byRequest(request.user, request.params.clientRequestId),
  );
}

export async function apiRoutes(scope: FastifyInstance, { core }: { core: Core }): Promise<void> {
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  routes.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  routes.get('/info', { schema: operations.getInfo }, () => core.info());
  routes.post('/sessions', { schema: operations.signIn }, (request) =>
    core.sessions.signIn(request.body, request.ip),
  );
  routes.register(async (signedIn) => signedInRoutes(signedIn, core));
}
