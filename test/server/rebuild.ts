import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { initialize } from '../../server/maintenance/initialize';
import type { TestServer } from '../../server/testing';

/** Starts a new server, with no users, at the same address and under the same certificate. */
export function rebuild(server: TestServer) {
  return server.restart(async () => {
    const names = (await readdir(server.data.root)).filter((name) => name !== 'tls');
    for (const name of names)
      await rm(join(server.data.root, name), { recursive: true, force: true });
    await initialize(server.data);
  });
}
