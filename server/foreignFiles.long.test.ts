import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { TEST_PASSWORD } from './testing/admin';
import { invoice, TestClient } from './testing/client';
import { buildCommandLine, spawnServer } from './testing/commandLine';
import { testJpeg } from './testing/jpegs';
import { inflatingPdf, oddButGoodPdfs } from './testing/oddPdfs';
import { OfficeClient } from './testing/officeClient';
import { testPdf } from './testing/pdfs';

const MOST_SERVER_MB = 300;
let commandLine, scratch, server, phone, clerk;

beforeAll(async () => {
  commandLine = await buildCommandLine();
  scratch = await mkdtemp(path.join(tmpdir(), 'capture-'));
  const data = ['--data', scratch];
  await commandLine.runAsync(['init', ...data]);
  const addUser = ['user', 'add', 'ann', '--office', '--password-stdin', ...data];
  expect((await commandLine.runAsync(addUser, TEST_PASSWORD)).stderr).toBe('');
  server = await spawnServer([commandLine.file, 'serve', '--port', '0', ...data]);
  const address = { url: server.url, ca: await readFile(path.join(scratch, 'tls/ca.pem'), 'utf8') };
  [phone, clerk] = [new TestClient(address), new OfficeClient(address)];
  await Promise.all([phone.signIn('ann'), clerk.enter('ann')]);
}, 60_000);

afterAll(async () => {
  [phone, clerk].forEach((client) => client.close());
  await server.stop();
  await Promise.all([commandLine.remove(), rm(scratch, { recursive: true })]);
});

// Linux alone tells another process's peak and children.
const linuxTest = process.platform === 'linux' ? test : test.skip;
const peakMb = async () =>
  Number(/VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${server.pid}/status`, 'utf8'))[1]) / 1024;
const findParser = async () =>
  Number(await readFile(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8'));
const send = (pdf) => phone.begin(randomUUID(), pdf);

linuxTest(
  'a PDF that needs too much memory is refused as that, and spares the server',
  async () => {
    expect((await send(inflatingPdf())).json.reason).toBe('pdf_too_complex');
    for (const pdf of await oddButGoodPdfs(10)) expect((await send(pdf)).status).toBe(201);
    expect(await peakMb()).toBeLessThan(MOST_SERVER_MB);
  },
);

linuxTest('a PDF whose check is cut short is asked for again, never called damaged', async () => {
  const pdf = await testPdf([['Invoice']]);
  await send(pdf);
  const parser = await findParser();
  process.kill(parser, 'SIGSTOP');
  const reply = send(pdf);
  await new Promise((resolve) => setTimeout(resolve, 1000));
  process.kill(parser, 'SIGKILL');
  // On a slow machine the upload may arrive after the kill, and get a new process.
  expect([201, 503]).toContain((await reply).status);
  expect((await send(pdf)).status).toBe(201);
});

linuxTest('a huge progressive photo gets no thumbnail, and the next one does', async () => {
  const create = { width: 16, height: 16, channels: 3, background: 'white' };
  const options = { progressive: true, chromaSubsampling: '4:4:4' };
  const huge = await sharp({ create }).jpeg(options).toBuffer();
  // The frame's size alone decides what a progressive decoder sets aside.
  const frame = huge.indexOf(Buffer.from([0xff, 0xc2]));
  [5, 7].forEach((at) => huge.writeUInt16BE(12_000, frame + at));
  const statuses = [];
  for (const jpeg of [huge, testJpeg('small')]) {
    const serverDocId = await phone.create(invoice([await phone.upload(jpeg)]));
    statuses.push((await clerk.get(`documents/${serverDocId}/thumbnail`)).status);
  }
  expect(statuses).toEqual([404, 200]);
  expect(await peakMb()).toBeLessThan(MOST_SERVER_MB);
});
