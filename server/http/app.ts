import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { config as configureZod, locales } from 'zod';
import { API_PATH } from '../../src/common/api/protocol';
import type { Core } from '../core';
import type { ServerContext } from '../context';
import { Refusal, stackOf } from '../errors';
import { OFFICE_PATH } from './office/render';
import { officeRoutes } from './office';
import type { ServerCertificate } from '../tls/serverCertificate';
import { apiRoutes } from './api';
import { namedPlugin } from './namedPlugin';
import { notFoundRefusal, refusalFor, sendProblem } from './problems';
import { overrideMethod } from './routes/uploads';
import { securityHeaders, webApp } from './webApp';

/** Enough for 50 full fields in any script. */
const MAX_JSON_BYTES = 512 * 1024;
/** A 5 MB page takes 11 minutes at 64 kbit/s. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;
const SILENCE_TIMEOUT_MS = 2 * 60 * 1000;

export interface AppOptions extends Pick<ServerContext, 'settings' | 'log'> {
  core: Core;
  /** Without a certificate the app cannot listen, and takes only injected requests. */
  certificate?: ServerCertificate;
  /** The folder of the browser build. */
  webRoot?: string;
}

export function buildApp({
  core,
  settings,
  log,
  certificate,
  webRoot,
}: AppOptions): FastifyInstance {
  // The shared schemas use zod/mini, which has no messages of its own.
  configureZod(locales.en());
  const app = Fastify({
    https: certificate ? { cert: certificate.cert, key: certificate.key } : null,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    forceCloseConnections: 'idle',
    // The only hook that runs before routing.
    rewriteUrl(request) {
      overrideMethod(request);
      return request.url ?? '';
    },
    trustProxy: (address) =>
      settings.current.config.trustedProxies.includes(address.replace(/^::ffff:/, '')),
    frameworkErrors: (_error, _request, reply) =>
      void sendProblem(reply, new Refusal('bad_request', 'The address is not valid.')),
  }) as unknown as FastifyInstance;

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, notFoundRefusal()));
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal?.reason === 'storage_full') {
      log('error', 'The data folder is full or read-only, so phones wait', { code: error.code });
    }
    if (refusal) return sendProblem(reply, refusal);
    const route = `${request.method} ${request.routeOptions.url}`;
    log('error', 'A request failed', { route, stack: stackOf(error) });
    return sendProblem(reply, new Refusal('server_error', 'The server failed. Its log says why.'));
  });

  // Not @fastify/helmet, which builds the headers anew for every request.
  const setHeaders = helmet(securityHeaders(certificate?.generated === false));
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
  app.register(namedPlugin('apiRoutes', apiRoutes), { prefix: API_PATH, core });
  app.register(namedPlugin('officeRoutes', officeRoutes), { prefix: OFFICE_PATH, core });
  if (webRoot) app.register(namedPlugin('webApp', webApp), { root: webRoot });
  return app;
}
