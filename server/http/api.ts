import { documentRoutes } from './routes/documents';
import { pageRoutes } from './routes/pages';
import { profileRoutes } from './routes/profile';
import { requestRoutes } from './routes/requests';
import { addScope, readToken, type Routes } from './routes/route';
import { sessionRoutes, signInRoutes } from './routes/sessions';
import { uploadRoutes } from './routes/uploads';

const signedInRoutes: Routes = (scope, core) => {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async (request) => {
    request.user = core.sessions.authenticate(readToken(request));
  });
  const groups = [
    sessionRoutes,
    profileRoutes,
    pageRoutes,
    uploadRoutes,
    documentRoutes,
    requestRoutes,
  ];
  for (const routes of groups) addScope(scope, routes, core);
};

export const apiRoutes: Routes = (scope, core) => {
  scope.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  signInRoutes(scope, core);
  addScope(scope, signedInRoutes, core);
};
