import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import axios, { type AxiosAdapter } from 'axios';
import Database from 'libsql';
import sharp from 'sharp';
import { FileBody, TransportError } from '../../src/common/interfaces/transport';
import { createLog } from '../../src/common/platform/system/log';
import type { JpegSize } from '../../src/common/interfaces/pictures';
import type {
  Clock,
  Connection,
  Files,
  Images,
  Platform,
  Records,
} from '../../src/common/interfaces/platform';
import { createNodePixels, saveJpeg } from './nodePixels';
import { screenlessParts } from './screenlessParts';

/** SQLite, as on a phone. */
function createRecords(file: string): Records & { close(): void } {
  const db = new Database(file);
  db.exec('PRAGMA journal_mode = WAL; CREATE TABLE IF NOT EXISTS records (key PRIMARY KEY, text)');
  const keys = db.prepare('SELECT key FROM records').pluck();
  const get = db.prepare('SELECT text FROM records WHERE key = ?').pluck();
  const set = db.prepare('REPLACE INTO records VALUES (?, ?)');
  const remove = db.prepare('DELETE FROM records WHERE key = ?');
  return {
    getAllKeys: async () => keys.all() as string[],
    getMany: async (wanted) =>
      Object.fromEntries(wanted.map((key) => [key, (get.all(key)[0] as string) ?? null])),
    setMany: async (entries) =>
      db.transaction(() => Object.entries(entries).forEach((entry) => set.run(...entry)))(),
    removeMany: async (doomed) => db.transaction(() => doomed.forEach((key) => remove.run(key)))(),
    close: () => void db.close(),
  };
}

function createFiles(folder: string): Files {
  const exists = async (name: string) => existsSync(join(folder, name));
  return {
    async keep(jpeg, name) {
      await copyFile(jpeg.uri, `${jpeg.uri}.kept`);
      await rename(`${jpeg.uri}.kept`, join(folder, name));
    },
    open: async (name) => ((await exists(name)) ? { uri: join(folder, name), release() {} } : null),
    size: async (name) => statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? null,
    list: () => readdir(folder),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}

function createImages(cache: string): Images {
  const toJpeg = (source: string, size: JpegSize, turns: number) =>
    saveJpeg(sharp(source, { autoOrient: true }).rotate(turns * 90), size, cache);
  return {
    encode: async ({ uri }, { page, thumbnail, turns }) => ({
      page: await toJpeg(uri, page, turns),
      thumbnail: await toJpeg(uri, thumbnail, turns),
    }),
  };
}

function createHttp(pages: string, httpsAgent: Agent, hasLink: () => boolean): AxiosAdapter {
  const send = axios.getAdapter('http');
  const bytesOf = ({ name, range }: FileBody) =>
    readFile(join(pages, name)).then(
      (bytes) => bytes.subarray(range?.start, range?.end),
      () => Promise.reject(new TransportError('missingFile')),
    );
  return async (config) => {
    if (!hasLink()) throw new Error('The device is offline');
    const data = config.data instanceof FileBody ? await bytesOf(config.data) : config.data;
    return send({ ...config, data, httpsAgent, maxRedirects: 0, proxy: false }).catch((error) => {
      throw /CERT|VERIFY/.test(error.code) ? new TransportError('certificate') : error;
    });
  };
}

/**
 * A device under Node: real SQLite, files and TLS in `folder`, with handles for what a phone
 * would report. Open the same folder again to relaunch.
 */
export function createNodeDevice(options: { folder: string; ca: string; clock: Clock }) {
  const { folder, ca, clock } = options;
  const pagesFolder = join(folder, 'pages');
  const cacheFolder = join(folder, 'cache');
  const secretFile = join(folder, 'secret');
  mkdirSync(pagesFolder, { recursive: true });
  const records = createRecords(join(folder, 'records.db'));
  const agent = new Agent({ ca, keepAlive: true });
  const events = new EventEmitter();
  let connection: Connection = 'wifi';

  function watch<T>(event: string, listener: (value: T) => void) {
    events.on(event, listener);
    return () => void events.off(event, listener);
  }

  const platform: Platform = {
    clock,
    log: createLog(clock, records),
    newId: randomUUID,
    records,
    files: createFiles(pagesFolder),
    images: createImages(cacheFolder),
    http: createHttp(pagesFolder, agent, () => connection !== 'offline'),
    ocr: { read: async () => ({ lines: [] }) },
    secrets: {
      // Each call is whole at once, as a keychain's is, so that no read meets a half-written file.
      get: async () => (existsSync(secretFile) ? readFileSync(secretFile, 'utf8') : null),
      set: async (secret) => writeFileSync(secretFile, secret),
      clear: async () => rmSync(secretFile, { force: true }),
    },
    network: {
      tellsLinksApart: true,
      watch(listener) {
        queueMicrotask(() => listener(connection));
        return watch('connection', listener);
      },
    },
    lifecycle: { watch: (listener) => watch('foreground', listener) },
    ...screenlessParts(),
    pixels: createNodePixels(cacheFolder),
  };

  return {
    platform,
    pagesFolder,
    cacheFolder,
    setConnection: (next: Connection) => void events.emit('connection', (connection = next)),
    /** The link changes, and the system's report of it is lost. */
    setConnectionUnreported: (next: Connection) => void (connection = next),
    setForeground: (foreground: boolean) => void events.emit('foreground', foreground),
    close() {
      agent.destroy();
      records.close();
    },
  };
}
