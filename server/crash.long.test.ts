// For the long run: KILLS=100 npx jest --selectProjects node --testPathPatterns server/crash
import { randomInt, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dataFolderAt } from './store/dataFolder';
import { Database } from './store/database';
import { TEST_PASSWORD } from './testing/admin';
import { invoice, TestClient } from './testing/client';
import { buildCommandLine, spawnServer } from './testing/commandLine';
import { findFaults } from './testing/faults';
import { extractJpegs, testJpeg } from './testing/jpegs';
import { MockImporter } from './testing/mockImporter';

const KILLS = Number(process.env.KILLS ?? 4);
const PHONES = 6;
const photo = (pageId) => testJpeg(pageId, 20_000);

test(
  `killed ${KILLS} times under load, it delivers each acknowledged document once and whole`,
  async () => {
    const scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
    const data = dataFolderAt(path.join(scratch, 'data'));
    const commandLine = await buildCommandLine();
    commandLine.run(['init', '--data', data.root]);
    commandLine.run(
      ['user', 'add', 'driver1', '--password-stdin', '--data', data.root],
      TEST_PASSWORD,
    );
    const watched = path.join(data.queues, 'invoices');
    await mkdir(watched);
    const importer = new MockImporter(watched, path.join(scratch, 'imported'));
    await importer.start();

    const serve = () =>
      spawnServer([commandLine.file, 'serve', '--data', data.root, '--port', '0']);
    let server = await serve();
    const target = { url: server.url, ca: await readFile(data.authority, 'utf8') };
    const phone = new TestClient(target);
    const db = new Database(data.database);
    const acknowledged = new Map();
    const stagesAtKill = { staged: 0, moved: 0 };
    let sending = true;

    // Only a lost connection is tried again. A refusal, such as of an acknowledged page, fails.
    async function persist(call) {
      for (;;) {
        try {
          return await call();
        } catch (error) {
          if (!error.code) throw error;
          await sleep(20);
        }
      }
    }

    // As the app does: it asks how much has arrived, and begins again if a restart has lost that.
    async function uploadByTus(pageId) {
      const page = photo(pageId);
      let reply = await phone.getProgress(pageId);
      while (!reply.headers['uploaded-ref']) {
        expect([200, 201, 204, 404]).toContain(reply.status);
        const offset = Number(reply.headers['upload-offset']);
        reply =
          reply.status === 404
            ? await phone.begin(pageId, page.subarray(0, randomInt(2 * page.length)), page.length)
            : await phone.append(pageId, offset, page.subarray(offset));
      }
      return reply.headers['uploaded-ref'];
    }

    async function keepSending() {
      while (sending) {
        const pageIds = Array.from({ length: randomInt(1, 4) }, () => randomUUID());
        const refs = [];
        for (const id of pageIds) refs.push(await persist(() => uploadByTus(id)));
        const submission = invoice(refs);
        acknowledged.set(await persist(() => phone.create(submission)), pageIds);
      }
    }

    async function keepKilling() {
      for (let kill = 0; kill < KILLS && sending; kill++) {
        const before = acknowledged.size;
        while (sending && acknowledged.size === before) await sleep(5);
        await sleep(randomInt(400));
        await server.stop('SIGKILL');
        for (const state in stagesAtKill)
          stagesAtKill[state] += db.count('deliveries WHERE state = ?', state);
        server = await serve();
        target.url = server.url;
      }
      sending = false;
    }

    try {
      await phone.signIn('driver1');
      await Promise.all([keepKilling(), ...Array.from({ length: PHONES }, keepSending)]);
      while (db.count('deliveries WHERE problem IS NULL') > 0) await sleep(50);
      await importer.stop();

      const expected = [...acknowledged.keys()].flatMap((id) => [`${id}.json`, `${id}.pdf`]);
      expect(acknowledged.size).toBeGreaterThanOrEqual(PHONES);
      expect(importer.taken.map(({ name }) => name).sort()).toEqual(expected.sort());
      expect(importer.indexesBeforeTheirPdf).toEqual([]);
      const damaged = importer.taken.filter(({ name, bytes }) => {
        const { name: id, ext } = path.parse(name);
        if (ext === '.json') return JSON.parse(bytes.toString()).serverDocId !== id;
        const pages = Buffer.concat(acknowledged.get(id).map(photo));
        return (
          !Buffer.concat(extractJpegs(bytes)).equals(pages) || !bytes.toString().endsWith('%%EOF\n')
        );
      });
      expect(damaged.map(({ name }) => name)).toEqual([]);

      // Nothing is left over from the crashes: no staging folder, and no page file without a document.
      expect(await readdir(watched)).toEqual([]);
      const files = await readdir(data.pages, { recursive: true });
      expect(files.filter((file) => file.endsWith('.jpg'))).toHaveLength(
        [...acknowledged.values()].flat().length,
      );
      expect(await findFaults(data)).toEqual([]);
      if (process.env.KILLS)
        console.log({ kills: KILLS, documents: acknowledged.size, stagesAtKill });
    } finally {
      sending = false;
      phone.close();
      db.close();
      await server.stop('SIGKILL');
      await importer.stop();
      await Promise.all([commandLine.remove(), rm(scratch, { recursive: true })]);
    }
  },
  60_000 + KILLS * 6000,
);
