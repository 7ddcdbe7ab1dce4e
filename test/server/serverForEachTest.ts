import { startTestServer, TestClient } from '../../server/testing';
import type { TestServer, TestServerOptions } from '../../server/testing/testServer';

export interface ServerInUse {
  server: TestServer;
  /** Signed in as `driver1`. */
  phone: TestClient;
  /** A client that is not signed in. */
  stranger(): TestClient;
  /** Adds a user, and returns a client that is signed in as them. */
  phoneOf(username: string): Promise<TestClient>;
}

/** Gives each Jest test in the file a fresh server. */
export function serverForEachTest(
  options: TestServerOptions = {},
  start = startTestServer,
): ServerInUse {
  const clients: TestClient[] = [];
  const inUse = {
    stranger() {
      const client = new TestClient(inUse.server);
      clients.push(client);
      return client;
    },
    async phoneOf(username) {
      await inUse.server.addUser(username);
      const phone = inUse.stranger();
      await phone.signIn(username);
      return phone;
    },
  } as ServerInUse;

  beforeEach(async () => {
    inUse.server = await start(options);
    inUse.phone = await inUse.phoneOf('driver1');
  });
  afterEach(async () => {
    clients.splice(0).forEach((client) => client.close());
    await inUse.server.stop();
  });
  return inUse;
}
