import type { FastifyInstance } from 'fastify';
import { parseConfig } from '../config/configFile';
import type { Config } from '../config/schema';
import { buildSettings } from '../config/settings';
import { DEFAULT_CONFIG } from '../config/template';
import { Core } from '../core';
import type { ServerContext } from '../context';
import { buildApp } from '../http/app';
import { Database, IN_MEMORY } from '../store/database';
import { systemClock, type Clock } from '../utils/time';
import { CHEAP_PASSWORD_COST, testAdmin, type TestAdmin } from './admin';
import { pageFilesInMemory, type PagesFolder } from './memoryPageFiles';

const defaults = buildSettings(parseConfig(DEFAULT_CONFIG, 'config.yaml').config);

export interface MemoryServer extends TestAdmin {
  /** One method for each call of the protocol. A `Refusal` has `status`, `reason` and `extra`. */
  core: Core;
  context: ServerContext;
  pagesFolder: PagesFolder;
  /** Starts the logic afresh on what is stored, so partial pages and sign-in limits are lost. */
  restart(): void;
  /** The real routes, for `app().inject(...)`. Built on first use. */
  app(): FastifyInstance;
  /** Changes the settings, as an edit of config.yaml would. */
  configure(edit: (config: Config) => void): void;
  close(): void;
}

/**
 * The real logic on an in-memory SQLite, with no sockets, files or delivery: quick enough to make
 * one for each run of a simulation. Its writes wait for one real `setImmediate`.
 */
export function createMemoryServer({ clock = systemClock }: { clock?: Clock } = {}): MemoryServer {
  const settings = { current: defaults };
  const pagesFolder: PagesFolder = { files: new Map(), journal: [], history: [] };
  const context: ServerContext = {
    db: new Database(IN_MEMORY),
    pageFiles: pageFilesInMemory(pagesFolder),
    settings,
    clock,
    log: () => undefined,
    passwordCost: CHEAP_PASSWORD_COST,
  };
  let core = new Core(context);
  let app: FastifyInstance | undefined;

  return {
    ...testAdmin(() => ({ core, context })),
    get core() {
      return core;
    },
    context,
    pagesFolder,
    restart() {
      core = new Core(context);
      app = undefined;
    },
    app: () => (app ??= buildApp(core)),
    configure(edit) {
      const config = JSON.parse(JSON.stringify(settings.current.config)) as Config;
      edit(config);
      settings.current = buildSettings(config);
    },
    close: () => context.db.close(),
  };
}
