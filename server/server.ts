import type { Server as HttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { PASSWORD_COST } from './accounts/passwords';
import { Chores } from './chores';
import { liveSettings } from './config/liveSettings';
import { createCore, type Core } from './core';
import type { CoreParts } from './coreParts';
import { makeDataFolders, type DataFolder } from './dataFolder';
import { Courier } from './delivery/courier';
import { AdminError, codeOf, messageOf } from './errors';
import { buildApp } from './http/app';
import { consoleLog, type Log } from './log';
import { Database } from './store/database';
import { lockForServing } from './store/lock';
import { pageFilesIn } from './store/pageFiles';
import { DAY_MS, systemClock, type Clock } from './time';
import { expiryWarning, liveIdentity } from './tls/identity';

const RELOAD_EVERY_MS = 500;
/** New documents go at once. This picks up delayed ones, and those that a command has put back. */
const DELIVER_EVERY_MS = 2000;
const EXPIRE_EVERY_MS = 60_000;
/** How long uploads get to finish at a stop. A phone sends the rest again. */
const GRACE_MS = 3000;

export interface ServerOptions {
  data: DataFolder;
  /** These two override the configuration. Port 0 takes any free port. */
  host?: string;
  port?: number;
  /** The folder of the browser build. */
  webRoot?: string;
  clock?: Clock;
  log?: Log;
  passwordCost?: number;
}

export interface RunningServer {
  host: string;
  port: number;
  core: Core;
  parts: CoreParts;
  /** Each of these two does now what otherwise happens within seconds. */
  reload(): Promise<void>;
  deliver(): Promise<void>;
  stop(): Promise<void>;
}

type CleanUp = () => unknown;

async function listen(app: FastifyInstance, host: string, port: number): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const why = codeOf(error) === 'EADDRINUSE' ? 'the port is in use' : messageOf(error);
    throw new AdminError(`Cannot listen on ${host}, port ${port}: ${why}. Try another --port.`);
  }
  return (app.server.address() as AddressInfo).port;
}

async function close(app: FastifyInstance): Promise<void> {
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearTimeout(deadline);
}

async function assemble(
  options: ServerOptions,
  onStop: (cleanUp: CleanUp) => void,
): Promise<Omit<RunningServer, 'stop'>> {
  const { data, clock = systemClock, log = consoleLog, passwordCost = PASSWORD_COST } = options;
  onStop(lockForServing(data));
  await makeDataFolders(data);
  const settings = await liveSettings(data, log);
  const { config } = settings.current;
  const db = new Database(data.database);
  onStop(() => db.close());

  const parts = {
    db,
    settings,
    clock,
    log,
    passwordCost,
    pageFiles: pageFilesIn(data.pages, clock),
  };
  const core = createCore(parts);
  await core.pages.removeStrays();
  const chores = new Chores(log);
  onStop(() => chores.stop());
  const courier = new Courier(parts, data);
  onStop(() => courier.stop());

  const identity = await liveIdentity(data, settings, log, ({ cert, key }) =>
    (app.server as HttpsServer).setSecureContext({ cert, key }),
  );
  const app = buildApp({
    core,
    settings,
    log,
    identity: identity.current,
    webRoot: options.webRoot,
  });
  onStop(() => close(app));
  const host = options.host ?? config.host;
  const port = await listen(app, host, options.port ?? config.port);

  const reload = (): Promise<void> => settings.refresh().then(identity.refresh);

  chores.once(() => courier.openQueues());
  core.documents.onCreated(({ routeQueueId }) =>
    chores.once(() => courier.deliverQueue(routeQueueId)),
  );
  chores.every(RELOAD_EVERY_MS, reload);
  chores.every(DELIVER_EVERY_MS, () => courier.deliver());
  chores.every(EXPIRE_EVERY_MS, () => core.removeExpired());
  chores.every(DAY_MS, async () => {
    const warning = expiryWarning(identity.current, clock.now());
    if (warning) log('warn', warning);
  });

  return { host, port, core, parts, reload, deliver: () => courier.deliver() };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const cleanUps: CleanUp[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  try {
    return { ...(await assemble(options, (cleanUp) => cleanUps.push(cleanUp))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
