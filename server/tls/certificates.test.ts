import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { connect } from 'node:tls';
import { serverForEachTest } from '../../test/server/serverForEachTest';
import { DAY_MS } from '../utils/time';
import { createAuthority, issueCertificate } from './certificates';
import { renewCertificate } from './renew';

const t = serverForEachTest();
const text = (file) => readFile(file, 'utf8');
const renew = (hosts) => renewCertificate(t.server.data, hosts, Date.now());

/** Connects to the test server on loopback, expecting it to prove this name. */
async function presented(servername, ca) {
  await t.server.reload();
  const socket = connect({ host: '127.0.0.1', port: t.server.port, servername, ca });
  await once(socket, 'secureConnect');
  const certificate = new X509Certificate(socket.getPeerCertificate().raw);
  socket.destroy();
  return certificate;
}

async function useCompanyCertificate({ cert, key }) {
  await writeFile(path.join(t.server.data.tls, 'company.pem'), cert);
  await writeFile(path.join(t.server.data.tls, 'company.key'), key);
  await t.server.configure((yaml) =>
    yaml.set('tls', { certificate: 'tls/company.pem', key: 'tls/company.key' }),
  );
}

test('a certificate for named hosts is one that phones accept, and needs no restart', async () => {
  expect(await renew(['Capture.Example.com', '192.0.2.7', '2001:db8::1'])).toMatchObject({
    newAuthority: true,
  });
  const ca = await text(t.server.data.authority);
  const first = await presented('capture.example.com', ca);
  expect(first.checkIP('192.0.2.7')).toBeDefined();
  expect(first.keyUsage).toEqual(['1.3.6.1.5.5.7.3.1']);
  expect(Date.parse(first.validTo) - Date.parse(first.validFrom)).toBeLessThanOrEqual(825 * DAY_MS);

  expect(await renew([])).toMatchObject({ newAuthority: false });
  const second = await presented('capture.example.com', ca);
  expect(second.serialNumber).not.toBe(first.serialNumber);
  expect(second.subjectAltName).toBe(first.subjectAltName);
});

test.each(['bank.example.org', '192.0.2.9'])('the authority cannot vouch for %s', async (host) => {
  const authority = { cert: t.server.ca, key: await text(t.server.data.authorityKey) };
  await useCompanyCertificate(await issueCertificate(authority, [host, 'localhost'], Date.now()));
  await expect(presented('localhost', t.server.ca)).rejects.toThrow(
    /permitted subtree|unspecified/,
  );
});

test.each([
  'https://capture.example.com',
  'capture.example.com:8443',
  'two words',
  '*.example.com',
])('%s is refused as a host', (host) => expect(renew([host])).rejects.toThrow('not a host name'));

test("the company's certificate is used, and one with the wrong key is not", async () => {
  const authority = await createAuthority(['capture.example.com'], Date.now());
  const company = await issueCertificate(authority, ['capture.example.com'], Date.now());
  await useCompanyCertificate({ cert: company.cert, key: authority.key });
  await presented('localhost', t.server.ca);
  expect(t.server.logged.join()).toContain('the key does not belong to the certificate');

  await useCompanyCertificate(company);
  expect((await presented('capture.example.com', authority.cert)).subjectAltName).toBe(
    'DNS:capture.example.com',
  );
});

test('the server warns 60 days before its certificate expires', async () => {
  const warnings = () => t.server.logged.filter((line) => line.includes('certificate expires on'));
  await t.server.advanceClock(759 * DAY_MS);
  await t.server.restart();
  expect(warnings()).toEqual([]);
  await t.server.advanceClock(2 * DAY_MS);
  await t.server.restart();
  expect(warnings()).toHaveLength(1);
});
