import type { Server as HttpsServer } from 'node:https';
import { PASSWORD_COST } from './accounts/passwords';
import { BackgroundTasks } from './backgroundTasks';
import { watchSettings } from './config/liveSettings';
import { Core } from './core';
import type { ServerContext } from './context';
import { makeDataFolders, type DataFolder } from './store/dataFolder';
import { DeliveryWorker } from './delivery/deliveryWorker';
import { buildApp } from './http/app';
import { Listener } from './http/listener';
import { PhoneTraffic } from './http/phoneTraffic';
import { addHealthRoute } from './http/routes/health';
import { consoleLog, type Log } from './log';
import { createHealthCheck } from './maintenance/health';
import { Retention } from './maintenance/retention';
import { FinishedWork } from './recovery/finishedWork';
import { openDatabase } from './recovery/openDatabase';
import { reconcilePagesAtStart } from './recovery/strayPages';
import { warnOfLateJournal } from './store/journalWriter';
import { lockForServing } from './store/lock';
import { openPageFiles } from './store/pageFiles';
import { fillReserve } from './store/reserve';
import { coalesce } from './utils/coalesce';
import { DAY_MS, systemClock, type Clock } from './utils/time';
import { describeNearExpiry, watchCertificate } from './tls/serverCertificate';

const RELOAD_EVERY_MS = 500;
/** New documents are delivered at once. This timer picks up delayed ones, and those that a command has put back. */
const DELIVER_EVERY_MS = 2000;
const EXPIRE_EVERY_MS = 60_000;
const CATALOG_EVERY_MS = 1000;
const CATALOG_AT_MOST_MS = 900;
const MATCH_EVERY_MS = 5000;
const NOTE_JOURNAL_EVERY_MS = 60_000;

export interface ServerOptions {
  data: DataFolder;
  /** `host` and `port` override the configuration. Port 0 takes any free port. */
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
  context: ServerContext;
  /** `reload`, `deliver` and `removeOldPages` do at once what timers otherwise do. */
  reload(): Promise<void>;
  deliver(): Promise<void>;
  removeOldPages(): Promise<void>;
  stop(): Promise<void>;
}

type CleanUp = () => unknown;

async function openAndListen(
  options: ServerOptions,
  onStop: (cleanUp: CleanUp) => void,
): Promise<Omit<RunningServer, 'stop'>> {
  const { data, clock = systemClock, log = consoleLog, passwordCost = PASSWORD_COST } = options;
  onStop(lockForServing(data));
  await makeDataFolders(data);
  const settings = await watchSettings(data, log);
  const { config } = settings.current;
  const db = openDatabase(data);
  onStop(() => db.close());

  const pageFiles = openPageFiles(data.pages, clock);
  const context = { db, pageFiles, settings, clock, log, passwordCost };
  const phoneTraffic = new PhoneTraffic();
  const core = new Core(context, phoneTraffic.isRecent);
  onStop(() => core.searchThread.stop());
  await core.journalWriter.open(data);
  await reconcilePagesAtStart(context, data);
  await pageFiles.clearPartial();
  new FinishedWork(db, data).applyToAll({ undelivered: true });
  const saveJournalProgress = (): Promise<void> =>
    core.journalWriter.saveProgress().catch(warnOfLateJournal(log));
  await saveJournalProgress();
  fillReserve(data.database);
  const tasks = new BackgroundTasks(log);
  onStop(() => tasks.stop());
  onStop(() => core.statements.matcher.stop());
  const deliveryWorker = new DeliveryWorker(context, data, tasks, core.journalWriter);
  onStop(() => deliveryWorker.stop());
  const retention = new Retention(context, data);
  onStop(() => retention.stop());
  const removeOldPages = coalesce(() => retention.run());

  const certificate = await watchCertificate(data, settings, log, ({ cert, key }) =>
    (app.server as HttpsServer).setSecureContext({ cert, key }),
  );
  const app = buildApp(core, certificate.current, options.webRoot);
  app.server.on('request', phoneTraffic.note);
  addHealthRoute(app, createHealthCheck(context, data));
  const listener = new Listener(app);
  onStop(() => listener.close());
  const host = options.host ?? config.host;
  const port = await listener.listen(host, options.port ?? config.port);

  const retryAllQueues = (): Promise<void> =>
    deliveryWorker.clearRetryDelays().then(() => deliveryWorker.openQueues());
  let configInUse = config;
  const reloadSettings = async (): Promise<void> => {
    await settings.refresh();
    if (configInUse === settings.current.config) return;
    configInUse = settings.current.config;
    tasks.once(retryAllQueues);
  };

  tasks.once(retryAllQueues);
  core.documents.events.on('created', ({ routeQueueId }) =>
    deliveryWorker.startRound(routeQueueId),
  );
  core.pages.events.on('repaired', () => tasks.once(() => deliveryWorker.clearRetryDelays()));
  tasks.every(RELOAD_EVERY_MS, reloadSettings);
  tasks.every(RELOAD_EVERY_MS, certificate.refresh);
  tasks.every(DELIVER_EVERY_MS, () => deliveryWorker.startRounds());
  tasks.every(EXPIRE_EVERY_MS, () => core.removeExpired());
  tasks.every(CATALOG_EVERY_MS, () => core.catalog.catchUp(CATALOG_AT_MOST_MS));
  tasks.every(MATCH_EVERY_MS, core.statements.matcher.catchUp);
  tasks.every(NOTE_JOURNAL_EVERY_MS, saveJournalProgress);
  tasks.every(RELOAD_EVERY_MS, () => (retention.isDue() ? removeOldPages() : undefined));
  tasks.every(DAY_MS, async () => {
    const warning = describeNearExpiry(certificate.current, clock.now());
    if (warning) log('warn', warning);
  });

  return {
    host,
    port,
    core,
    context,
    removeOldPages,
    reload: () => reloadSettings().then(certificate.refresh),
    deliver: () => deliveryWorker.clearRetryDelays().then(() => deliveryWorker.deliver()),
  };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const cleanUps: CleanUp[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  try {
    return { ...(await openAndListen(options, (cleanUp) => cleanUps.push(cleanUp))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
