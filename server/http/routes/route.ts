import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { problemSchema, STATUS_OF_REASON, type Reason } from '../../../src/common/api/protocol';
import type { Caller } from '../../accounts/passwordChecks';
import type { User } from '../../accounts/user';
import type { Core } from '../../core';
import { PROBLEM_TYPE } from '../problems';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    user: User;
  }
}

type Scope = Parameters<FastifyPluginAsyncZod>[0];

/** Registers some routes. Fastify checks requests against their schemas, which also give the OpenAPI file. */
export type Routes = (scope: Scope, core: Core) => void;

/** Gives the routes a scope of their own, which their hooks and body parsers do not leave. */
export function addScope(parent: FastifyInstance, routes: Routes, core: Core, prefix = ''): void {
  const plugin = async (own: FastifyInstance): Promise<void> =>
    routes(own.withTypeProvider(), core);
  // Fastify searches every loaded module for a plugin that has no name, which slows each start.
  Object.assign(plugin, { [Symbol.for('fastify.display-name')]: routes.name });
  parent.register(plugin, { prefix });
}

export function describeCaller(request: FastifyRequest): Caller {
  return { address: request.ip, isAbandoned: () => request.socket.destroyed };
}

export function readToken(request: FastifyRequest): string {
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
