import { retakesReplySchema } from '../../../src/common/api/protocol';
import { problems, type Routes } from './route';

const getRetakes = {
  operationId: 'getRetakes',
  summary: "Get the office's open requests to retake the user's own documents",
  response: { 200: retakesReplySchema, ...problems('session_expired') },
};

export const retakeRoutes: Routes = (scope, { retakes }) => {
  scope.get('/retakes', { schema: getRetakes }, async (request) => ({
    retakes: await retakes.listOpen(request.user),
  }));
};
