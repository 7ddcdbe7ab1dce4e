import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { config as configureZod, locales } from 'zod';
import { API_PATH } from '../../src/common/api/protocol';
import type { Core } from '../core';
import { Refusal } from '../errors';
import { OFFICE_PATH } from './office/render';
import { officeRoutes } from './office';
import type { ServerCertificate } from '../tls/serverCertificate';
import { apiRoutes } from './api';
import { explainFailure, notFoundRefusal, sendProblem } from './problems';
import { addScope } from './routes/route';
import { overrideMethod } from './routes/uploads';
import { securityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

/** Enough for 50 full fields in any script. */
const MAX_JSON_BYTES = 512 * 1024;
/** A 5 MB page takes 11 minutes at 64 kbit/s. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;
const SILENCE_TIMEOUT_MS = 2 * 60 * 1000;

/**
 * Without a certificate the app cannot listen, and takes only injected requests. `webRoot` is the
 * folder of the browser build.
 */
export function buildApp(
  core: Core,
  certificate?: ServerCertificate,
  webRoot?: string,
): FastifyInstance {
  const { settings, log } = core.context;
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
  app.setErrorHandler((error: FastifyError, request, reply) =>
    sendProblem(reply, explainFailure(error, request, log)),
  );

  // Not @fastify/helmet, which builds the headers anew for every request.
  const setHeaders = helmet(securityHeaders(certificate?.generated === false));
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
  addScope(app, apiRoutes, core, API_PATH);
  addScope(app, officeRoutes, core, OFFICE_PATH);
  if (webRoot) serveWebApp(app, webRoot);
  return app;
}
