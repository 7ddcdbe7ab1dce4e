import { X509Certificate } from 'node:crypto';
import dns from 'node:dns';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from 'node:tls';
import { dataFolderAt } from '../store/dataFolder';
import { initialize } from '../maintenance/initialize';
import { startServer } from '../server';
import { renewCertificate } from '../tls/renew';

const ADDRESSES = ['127.0.0.1', '127.0.0.2'];
// Elsewhere, loopback has only its first address.
const testOnLinux = process.platform === 'linux' ? test : test.skip;
afterEach(() => jest.restoreAllMocks());

testOnLinux('a renewed certificate is presented on every address of localhost', async () => {
  const { lookup } = dns;
  jest.spyOn(dns, 'lookup').mockImplementation((host, options, done) =>
    host === 'localhost' && options.all
      ? done(
          null,
          ADDRESSES.map((address) => ({ address, family: 4 })),
        )
      : lookup(host, options, done),
  );
  const data = dataFolderAt(await mkdtemp(path.join(tmpdir(), 'capture-listener-')));
  await initialize(data);
  const server = await startServer({ data, host: 'localhost', port: 0, log() {} });
  try {
    await renewCertificate(data, [], Date.now());
    await server.reload();
    const ca = await readFile(data.authority);
    const { serialNumber } = new X509Certificate(await readFile(data.certificate));
    for (const host of ADDRESSES) {
      const socket = connect({ host, port: server.port, servername: 'localhost', ca });
      await once(socket, 'secureConnect');
      const presented = socket.getPeerX509Certificate().serialNumber;
      socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
      const [reply] = await once(socket, 'data');
      socket.destroy();
      expect(presented).toBe(serialNumber);
      expect(String(reply)).toContain('canStore');
    }
  } finally {
    await server.stop();
    await rm(data.root, { recursive: true, force: true });
  }
});
