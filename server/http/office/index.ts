import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import { explainFailure, notFoundRefusal } from '../problems';
import { addScope, type Routes } from '../routes/route';
import { sendView } from './render';
import { refuseOtherSites, requireClerk, signInRoutes, sessionRoutes } from './access';
import { assetRoutes } from './assets';
import { batchRoutes } from './batches';
import { documentRoutes } from './document';
import { exportRoutes } from './exports';
import { listRoutes } from './list';
import { pictureRoutes } from './pictures';
import { decisionRoutes } from './review/decisions';
import { endOfListRoutes } from './review/endOfList';
import { statementRoutes } from './statements';
import { suggestionRoutes } from './suggestions';

const MAX_FORM_BYTES = 16 * 1024;
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self' data: blob:; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  // Under "no-referrer", a browser hides the origin of our own forms.
  'referrer-policy': 'same-origin',
};

const signedInRoutes: Routes = (scope, core) => {
  requireClerk(scope, core);
  sessionRoutes(scope, core);
  listRoutes(scope, core);
  documentRoutes(scope, core);
  decisionRoutes(scope, core);
  endOfListRoutes(scope, core);
  pictureRoutes(scope, core);
  suggestionRoutes(scope, core);
  exportRoutes(scope, core);
  batchRoutes(scope, core);
  statementRoutes(scope, core);
  scope.get('/*', () => Promise.reject(notFoundRefusal()));
};

/** The office pages. Register it with OFFICE_PATH as its prefix. */
export const officeRoutes: Routes = (scope, core) => {
  const { settings, log } = core.context;
  scope.removeAllContentTypeParsers();
  scope.register(formBody, { bodyLimit: MAX_FORM_BYTES });
  scope.register(cookie);
  scope.decorateRequest('clerk');
  scope.decorateRequest('serverName', { getter: () => settings.current.config.serverName });
  scope.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
  scope.addHook('onRequest', refuseOtherSites);

  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = explainFailure(error, request, log);
    reply.removeHeader('content-disposition').headers(HEADERS);
    return sendView(reply.code(status), 'problem', { message });
  });

  scope.get('/', { prefixTrailingSlash: 'no-slash' }, (_request, reply) =>
    reply.redirect('office/'),
  );
  assetRoutes(scope, core);
  signInRoutes(scope, core);
  addScope(scope, signedInRoutes, core);
};
