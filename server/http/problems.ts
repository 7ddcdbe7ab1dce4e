import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Problem } from '../../src/common/api/protocol';
import { Refusal, getErrorStack } from '../errors';
import type { Log } from '../log';
import { isDiskFull } from '../store/durable';

export const PROBLEM_TYPE = 'application/problem+json';

/** The refusal for an error that is the client's doing or a full disk's, or nothing for any other. */
function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error) || error.code === 'EROFS') {
    const detail = 'The server has no room to store this.';
    return new Refusal('storage_full', detail, { retryAfterSeconds: 60 });
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status === 403 || status === 404) return notFoundRefusal();
  return new Refusal('bad_request', error.message);
}

/** What to tell the client of an error. Logs those that the administrator must know of. */
export function explainFailure(error: FastifyError, request: FastifyRequest, log: Log): Refusal {
  const refusal = refusalFor(error);
  if (refusal?.reason === 'storage_full') {
    log('error', 'The data folder is full or read-only, so phones wait', { code: error.code });
  }
  if (refusal) return refusal;
  const route = `${request.method} ${request.routeOptions.url}`;
  log('error', 'A request failed', { route, stack: getErrorStack(error) });
  return new Refusal('server_error', 'The server failed. Its log says why.');
}

export function notFoundRefusal(): Refusal {
  return new Refusal('not_found', 'There is nothing at this address.');
}

export function sendProblem(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const { status, reason, message: detail } = refusal;
  const { retryAfterSeconds, ...members } = refusal.extra;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const problem: Problem = { title: STATUS_CODES[status], status, reason, detail, ...members };
  return reply
    .code(status)
    .type(PROBLEM_TYPE)
    .header('cache-control', 'no-store')
    .send(JSON.stringify(problem));
}
