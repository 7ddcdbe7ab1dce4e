import * as z from 'zod/mini';
import { profileSchema } from '../../../src/common/api/protocol';
import { createCompressedJsonSender } from '../compressedJson';
import { problems, type Routes } from './route';

const getProfile = {
  operationId: 'getProfile',
  summary: "Get the user's kinds, the document types and the pick lists",
  headers: z.looseObject({ 'if-none-match': z.optional(z.string()) }),
  response: {
    200: profileSchema,
    304: z.undefined(),
    ...problems('session_expired', 'unlicensed'),
  },
};

export const profileRoutes: Routes = (scope, core) => {
  const sendCompressed = createCompressedJsonSender();
  scope.get('/profile', { schema: getProfile }, async (request, reply) => {
    const { profile, tag } = core.setups.profileFor(request.user);
    reply.header('etag', `W/"${tag}"`);
    // Proxies that compress add to the tag or weaken it, so it is looked for within the header.
    if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
    return sendCompressed(reply, profile);
  });
};
