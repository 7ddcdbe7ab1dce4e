import type { FastifyInstance } from 'fastify';
import type { Health } from '../../maintenance/health';

/** For a monitor, without a sign-in. The `check` command says what is wrong. */
export function addHealthRoute(app: FastifyInstance, check: () => Promise<Health>): void {
  app.get('/health', async (_request, reply) => {
    const health = await check();
    const status = health.canStore && health.canDeliver ? 200 : 503;
    return reply.code(status).header('cache-control', 'no-store').send(health);
  });
}
