import dns from 'node:dns';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { promisify } from 'node:util';
import type { FastifyInstance } from 'fastify';
import { AdminError, getErrorCode, getErrorMessage } from '../errors';

/** How long uploads get to finish at a stop. A phone sends the rest again. */
const GRACE_MS = 3000;

async function resolveAddresses(host: string): Promise<string[]> {
  if (host !== 'localhost') return [host];
  const found = await promisify(dns.lookup)(host, { all: true });
  return [...new Set(found.map(({ address }) => address))];
}

/** Opens and closes the app's port. */
export class Listener {
  private readonly sockets = new Set<Socket>();
  private readonly otherAddresses: Server[] = [];

  constructor(private readonly app: FastifyInstance) {
    app.server.on('connection', (socket: Socket) => {
      this.sockets.add(socket);
      socket.once('close', () => this.sockets.delete(socket));
    });
  }

  /** Returns the port, which for 0 is any free one. */
  async listen(host: string, wantedPort: number): Promise<number> {
    await this.app.ready();
    try {
      const [first = host, ...others] = await resolveAddresses(host);
      await this.app.listen({ host: first, port: wantedPort });
      const { port } = this.app.server.address() as AddressInfo;
      for (const address of others) await this.alsoListenOn(address, port);
      return port;
    } catch (error) {
      const why =
        getErrorCode(error) === 'EADDRINUSE' ? 'the port is in use' : getErrorMessage(error);
      throw new AdminError(
        `Cannot listen on ${host}, port ${wantedPort}: ${why}. Try another --port.`,
      );
    }
  }

  /** Node's `closeAllConnections` misses a connection that has not finished its TLS handshake. */
  async close(): Promise<void> {
    const cutOff = (): void => this.sockets.forEach((socket) => socket.destroy());
    const deadline = setTimeout(cutOff, GRACE_MS);
    const closed = this.otherAddresses.map((server) => once(server.close(), 'close'));
    await Promise.all([this.app.close(), ...closed]);
    clearTimeout(deadline);
  }

  /**
   * For localhost's second address Fastify would make a second HTTPS server, out of reach of a
   * renewed certificate. So its connections go to the one server instead.
   */
  private async alsoListenOn(host: string, port: number): Promise<void> {
    const server = createServer({ noDelay: true }, (socket) =>
      this.app.server.emit('connection', socket),
    );
    try {
      await once(server.listen(port, host), 'listening');
      this.otherAddresses.push(server);
    } catch {
      // A machine without IPv6 may still list ::1 for localhost.
    }
  }
}
