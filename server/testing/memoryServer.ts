import type { FastifyInstance } from 'fastify';
import { parseConfig } from '../config/configFile';
import type { Config } from '../config/schema';
import { settingsOf } from '../config/settings';
import { DEFAULT_CONFIG } from '../config/template';
import { createCore, type Core } from '../core';
import type { CoreParts } from '../coreParts';
import { buildApp } from '../http/app';
import { Database, IN_MEMORY } from '../store/database';
import type { PageFiles } from '../store/pageFiles';
import { systemClock, type Clock } from '../time';
import { CHEAP_PASSWORD_COST, testAdmin, type TestAdmin } from './admin';

const defaults = settingsOf(parseConfig(DEFAULT_CONFIG, 'config.yaml').config);

export interface MemoryServer extends TestAdmin {
  /** One method for each call of the protocol. A `Refusal` has `status`, `reason` and `extra`. */
  core: Core;
  parts: CoreParts;
  /** The real routes, for `app().inject(...)`. Built on first use. */
  app(): FastifyInstance;
  /** Changes the settings, as an edit of config.yaml would. */
  configure(edit: (config: Config) => void): void;
  close(): void;
}

function pageFilesInMemory(): PageFiles {
  const files = new Map<string, { ref: string; bytes: Buffer }>();
  let written = 0;
  return {
    async write(ref, chunks) {
      const parts: Buffer[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      const file = String(++written);
      files.set(file, { ref, bytes: Buffer.concat(parts) });
      return file;
    },
    async read(file) {
      const stored = files.get(file);
      if (!stored) throw new Error(`There is no page file ${file}`);
      return stored.bytes;
    },
    remove: async (file) => void files.delete(file),
    async *recent() {
      for (const [file, { ref }] of files) yield { ref, file };
    },
  };
}

/**
 * The real logic on an in-memory SQLite, with no sockets, files or delivery: quick enough to make
 * one for each run of a simulation. Its writes wait for one real `setImmediate`.
 */
export function createMemoryServer({ clock = systemClock }: { clock?: Clock } = {}): MemoryServer {
  const settings = { current: defaults };
  const parts: CoreParts = {
    db: new Database(IN_MEMORY),
    pageFiles: pageFilesInMemory(),
    settings,
    clock,
    log: () => undefined,
    passwordCost: CHEAP_PASSWORD_COST,
  };
  const core = createCore(parts);
  let app: FastifyInstance | undefined;

  return {
    ...testAdmin(() => ({ core, parts })),
    core,
    parts,
    app: () => (app ??= buildApp({ ...parts, core })),
    configure(edit) {
      const config = JSON.parse(JSON.stringify(settings.current.config)) as Config;
      edit(config);
      settings.current = settingsOf(config);
    },
    close: () => parts.db.close(),
  };
}
