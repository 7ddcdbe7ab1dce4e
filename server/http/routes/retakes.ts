import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { retakesReplySchema } from '../../../src/common/api/protocol';
import { problems, security, type Routes } from './route';

const getRetakes = {
  operationId: 'getRetakes',
  summary: "Get the office's open requests to retake the user's own documents",
  security,
  response: { 200: retakesReplySchema, ...problems('session_expired') },
};

export const retakeRoutes: Routes = (scope, { office }) => {
  const routes = scope.withTypeProvider<ZodTypeProvider>();
  routes.get('/retakes', { schema: getRetakes }, async (request) => ({
    retakes: await office.retakes.openFor(request.user),
  }));
};
