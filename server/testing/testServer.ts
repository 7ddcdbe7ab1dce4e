import { createHash, X509Certificate } from 'node:crypto';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseDocument, type Document } from 'yaml';
import type { Core } from '../core';
import { backUp } from '../maintenance/backup';
import { dataFolderAt, type DataFolder } from '../store/dataFolder';
import { initialize } from '../maintenance/initialize';
import type { DocumentRecord } from '../store/record';
import { startServer, type RunningServer, type ServerOptions } from '../server';
import { systemClock } from '../utils/time';
import { CHEAP_PASSWORD_COST, testAdmin, type TestAdmin } from './admin';
import { extractJpegs } from './jpegs';
import { initializeWithSpareCertificate } from './spareCertificates';

export interface TestServerOptions extends Pick<ServerOptions, 'clock' | 'port' | 'webRoot'> {
  /**
   * A data folder to use and to leave in place, such as a copy of one whose certificate a browser
   * was told to trust. Whatever it lacks is created. The default is a temporary one.
   */
  dataDir?: string;
}

export interface DeliveredDocument {
  index: DocumentRecord & { file: string };
  pdfPath: string;
  /** The JPEGs inside the PDF, in page order. */
  pages: Buffer[];
}

export interface TestServer extends TestAdmin {
  /** Such as `https://127.0.0.1:40123`. The certificate is also good for `localhost`. */
  url: string;
  port: number;
  /** The PEM of the authority to trust. */
  ca: string;
  /** The server's own certificate and key, for a proxy that stands in for it. */
  tls: { cert: string; key: string };
  /** For Chromium's `--ignore-certificate-errors-spki-list`. */
  spki: string;
  data: DataFolder;
  /** The logic of the server that is running now. */
  readonly core: Core;
  /** The server's log so far, a line each. */
  logged: string[];
  /** Moves the server's clock on, and drops the sessions and pages that have then expired. */
  advanceClock(ms: number): Promise<void>;
  /** Edits config.yaml, as in `configure((yaml) => yaml.set('seats', 1))`, and takes it up. */
  configure(edit: (yaml: Document) => void): Promise<void>;
  /** Replaces `lists/<name>.csv` (jobs or vendors), and takes it up. */
  setList(name: string, csv: string | Buffer): Promise<void>;
  /** Takes up files that the test has changed by itself. */
  reload(): Promise<void>;
  /** Waits for delivery, then reads the default queue folders' JSON indexes, oldest first. */
  delivered(): Promise<DeliveredDocument[]>;
  /** Stops the server, runs `meanwhile`, and starts it again on the same port and data. */
  restart(meanwhile?: () => Promise<unknown>): Promise<void>;
  /**
   * Takes a backup, and returns what restarts the server from it. The queues' folders keep what
   * they hold, as a share would.
   */
  backUp(): Promise<() => Promise<void>>;
  stop(): Promise<void>;
}

async function readDelivered(queues: string): Promise<DeliveredDocument[]> {
  const found: DeliveredDocument[] = [];
  for (const queue of await readdir(queues)) {
    const names = await readdir(path.join(queues, queue));
    for (const name of names.filter((file) => file.endsWith('.json'))) {
      const json = await readFile(path.join(queues, queue, name), 'utf8');
      const index = JSON.parse(json) as DeliveredDocument['index'];
      const pdfPath = path.join(queues, queue, index.file);
      found.push({ index, pdfPath, pages: extractJpegs(await readFile(pdfPath)) });
    }
  }
  return found.sort((a, b) => a.index.receivedAt.localeCompare(b.index.receivedAt));
}

/**
 * Runs the real server in this process, over TLS on loopback, with the default configuration and
 * no users.
 *
 *     const server = await startTestServer();
 *     await server.addUser('driver1'); // with TEST_PASSWORD
 *     // ... talk to server.url, trusting server.ca ...
 *     const [{ index, pages }] = await server.delivered();
 *     await server.stop();
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const data = dataFolderAt(options.dataDir ?? (await mkdtemp(path.join(tmpdir(), 'capture-'))));
  const freeCertificate = await (options.dataDir ? initialize : initializeWithSpareCertificate)(
    data,
  );
  const logged: string[] = [];
  let ahead = 0;
  const start = (port: number): Promise<RunningServer> =>
    startServer({
      data,
      port,
      host: '127.0.0.1',
      webRoot: options.webRoot,
      clock: { now: () => (options.clock ?? systemClock).now() + ahead },
      log: (...entry) => logged.push(JSON.stringify(entry)),
      passwordCost: CHEAP_PASSWORD_COST,
    });
  let server = await start(options.port ?? 0);
  const { port } = server;
  const cert = await readFile(data.certificate, 'utf8');
  const publicKey = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  const backups: string[] = [];
  const restart: TestServer['restart'] = async (meanwhile) => {
    await server.stop();
    await meanwhile?.();
    server = await start(port);
  };

  return {
    ...testAdmin(() => server),
    url: `https://127.0.0.1:${port}`,
    port,
    ca: await readFile(data.authority, 'utf8'),
    tls: { cert, key: await readFile(data.certificateKey, 'utf8') },
    spki: createHash('sha256').update(publicKey).digest('base64'),
    data,
    get core() {
      return server.core;
    },
    logged,
    reload: () => server.reload(),
    async advanceClock(ms) {
      ahead += ms;
      await server.core.removeExpired();
      await server.removeOldPages();
    },
    async configure(edit) {
      const yaml = parseDocument(await readFile(data.config, 'utf8'));
      edit(yaml);
      await writeFile(data.config, yaml.toString());
      await server.reload();
    },
    async setList(name, csv) {
      await writeFile(path.join(data.lists, `${name}.csv`), csv);
      await server.reload();
    },
    async delivered() {
      await server.deliver();
      return readDelivered(data.queues);
    },
    restart,
    async backUp() {
      const folder = await mkdtemp(path.join(tmpdir(), 'capture-backup-'));
      backups.push(folder);
      const copy = path.join(folder, 'copy');
      await backUp(server.context.db, data, copy, (problem) => logged.push(problem));
      return () =>
        restart(async () => {
          for (const name of await readdir(data.root)) {
            const file = path.join(data.root, name);
            // SQLite removes its side files by itself, whenever the closed connection is collected.
            if (file !== data.queues) await rm(file, { recursive: true, force: true });
          }
          await cp(copy, data.root, { recursive: true });
        });
    },
    async stop() {
      await server.stop();
      freeCertificate?.();
      for (const folder of backups) await rm(folder, { recursive: true, force: true });
      // A stop does not wait long for a delivery, which on a busy machine may still be writing.
      if (!options.dataDir) await rm(data.root, { recursive: true, force: true, maxRetries: 8 });
    },
  };
}
