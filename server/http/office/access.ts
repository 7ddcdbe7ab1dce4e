import type { FastifyReply, FastifyRequest } from 'fastify';
import { credentialsSchema } from '../../../src/common/api/protocol';
import type { User } from '../../accounts/user';
import { Refusal } from '../../errors';
import { describeCaller, type Routes } from '../routes/route';
import { digest } from '../../utils/digest';
import { OFFICE_PATH, findRelativeRoot, sendView } from './render';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the office's routes, once signed in. Each form carries `formToken`. */
    clerk: { user: User; formToken: string };
    serverName: string;
  }
}

const COOKIE = '__Secure-office';
/** With no path, a browser keeps the cookie for the folder of the sign-in page, sub-path included. */
const COOKIE_OPTIONS = { httpOnly: true, secure: true, sameSite: 'lax', path: '' } as const;
/** The pages that a sign-in may lead on to. */
const NEXT_PAGE = /^((documents|batches|statements)(\/[\w-]+)?)?(\?[\w=&%.+*~-]*)?$/;

export function formField({ body }: FastifyRequest, name: string): string {
  const value = (body as Record<string, unknown> | undefined)?.[name];
  return typeof value === 'string' ? value : '';
}

function refuseForm(reply: FastifyReply): FastifyReply {
  const message = 'That form came from another site or an earlier sign-in, so nothing was changed.';
  return sendView(reply.code(403), 'problem', { message });
}

/** Guards the sign-in form too, which has no session to draw a token from. */
export async function refuseOtherSites(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (request.method !== 'POST') return;
  const { origin, 'sec-fetch-site': site } = request.headers;
  const own = site ? site === 'same-origin' : !origin || origin === `https://${request.host}`;
  if (!own) await refuseForm(reply);
}

export const requireClerk: Routes = (scope, core) => {
  scope.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[COOKIE] ?? '';
    const user = core.sessions.findOfficeUser(token);
    if (user) return void (request.clerk = { user, formToken: digest('form', token) });
    // A form's address, such as documents/ID/retake, stands for the page that holds the form.
    const next = request.url.slice(OFFICE_PATH.length + 1).replace(/^(\w+\/[\w-]+)\/[^?]*/, '$1');
    const query = next && NEXT_PAGE.test(next) ? `?next=${encodeURIComponent(next)}` : '';
    await reply.redirect(`${findRelativeRoot(request)}sign-in${query}`, 303);
  });
  scope.addHook('preHandler', async (request, reply) => {
    if (request.method !== 'POST') return;
    // Digests are compared, so that the time taken tells nothing about the token.
    const sent = digest(formField(request, 'formToken'));
    if (sent !== digest(request.clerk.formToken)) await refuseForm(reply);
  });
};

export const signInRoutes: Routes = (scope, core) => {
  scope.get('/sign-in', (_request, reply) => sendView(reply, 'signIn', { username: '' }));

  scope.post<{ Querystring: { next?: string } }>('/sign-in', async (request, reply) => {
    const username = formField(request, 'username');
    const typed = credentialsSchema.safeParse({
      username,
      password: formField(request, 'password'),
    });
    try {
      if (!typed.success) throw new Refusal('bad_request', 'Enter your username and password.');
      const { token } = await core.sessions.signInToOffice(typed.data, describeCaller(request));
      const next = String(request.query.next ?? '');
      reply.setCookie(COOKIE, token, COOKIE_OPTIONS);
      return await reply.redirect(`./${NEXT_PAGE.test(next) ? next : ''}`, 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { retryAfterSeconds } = error.extra;
      if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
      const problem =
        error.reason === 'invalid_credentials'
          ? 'The username or password is wrong, or this user has no office access.'
          : error.message;
      return sendView(reply.code(error.status), 'signIn', { username, problem });
    }
  });
};

export const sessionRoutes: Routes = (scope, core) => {
  // A page with typed text asks for this before it posts, so that an ended sign-in loses nothing.
  scope.get('/form-token', ({ clerk }) => ({ formToken: clerk.formToken }));

  scope.post('/sign-out', async (request, reply) => {
    await core.sessions.signOutOfOffice(request.cookies[COOKIE] ?? '');
    return reply.setCookie(COOKIE, '', { ...COOKIE_OPTIONS, maxAge: 0 }).redirect('sign-in', 303);
  });
};
