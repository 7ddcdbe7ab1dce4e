import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { domainToASCII } from 'node:url';
import * as z from 'zod';
import type { DataFolder } from '../store/dataFolder';
import { AdminError } from '../errors';
import { makeFolder, replaceFile } from '../store/durable';
import {
  canVouchFor,
  createAuthority,
  readHosts,
  issueCertificate,
  type KeyPairPem,
} from './certificates';

/** Always included, for a proxy or a browser on the same machine. */
const LOCAL_HOSTS = ['localhost', '127.0.0.1'];
const PUBLIC_FILE = 0o644;

function parseHostName(typed: string): string {
  const text = typed.trim();
  if (isIP(text)) return text;
  const name = /[/:?#]/.test(text) ? '' : domainToASCII(text).replace(/\.$/, '');
  if (z.hostname().safeParse(name).success) return name;
  throw new AdminError(
    `"${typed}" is not a host name or an IP address. Give one such as capture.example.com, with no https:// and no port.`,
  );
}

async function readAuthority(data: DataFolder): Promise<KeyPairPem | undefined> {
  if (!existsSync(data.authority) || !existsSync(data.authorityKey)) return undefined;
  const cert = await readFile(data.authority, 'utf8');
  return { cert, key: await readFile(data.authorityKey, 'utf8') };
}

/**
 * Writes a new server certificate, for the hosts given or else for those of the present one. The
 * authority is kept whenever it covers them, since phones must be given a new one by hand.
 */
export async function renewCertificate(
  data: DataFolder,
  wanted: string[],
  now: number,
): Promise<{ hosts: string[]; newAuthority: boolean }> {
  const keepHosts = wanted.length === 0 && existsSync(data.certificate);
  const named = keepHosts
    ? readHosts(await readFile(data.certificate, 'utf8'))
    : wanted.map(parseHostName);
  const hosts = [...new Set([...named, ...LOCAL_HOSTS])];

  const stored = await readAuthority(data);
  const authority =
    stored && canVouchFor(stored.cert, hosts, now) ? stored : await createAuthority(hosts, now);
  const server = await issueCertificate(authority, hosts, now);

  await makeFolder(data.tls);
  if (authority !== stored) {
    await replaceFile(data.authorityKey, authority.key);
    await replaceFile(data.authority, authority.cert, PUBLIC_FILE);
  }
  await replaceFile(data.certificateKey, server.key);
  await replaceFile(data.certificate, server.cert, PUBLIC_FILE);
  return { hosts, newAuthority: authority !== stored };
}
