import type { FastifyInstance, FastifyRequest } from 'fastify';
import { problemSchema, STATUS_OF_REASON, type Reason } from '../../../src/common/api/protocol';
import type { User } from '../../accounts/users';
import type { Core } from '../../core';
import { PROBLEM_TYPE } from '../problems';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    user: User;
  }
}

/** Registers some routes. Fastify checks requests against their schemas, which also give the OpenAPI file. */
export type Routes = (scope: FastifyInstance, core: Core) => void;

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function problems(...reasons: Reason[]): Record<number, object> {
  const content = { [PROBLEM_TYPE]: { schema: problemSchema } };
  return Object.fromEntries(
    reasons.map((reason) => {
      const status = STATUS_OF_REASON[reason];
      const alike = reasons.filter((other) => STATUS_OF_REASON[other] === status);
      return [status, { description: alike.join(', '), content }];
    }),
  );
}

export const security = [{ bearer: [] }];
