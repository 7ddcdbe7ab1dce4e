import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { toDay } from '../../src/common/utils/days';
import { watchFiles, type Reloading } from '../config/reloading';
import type { Config } from '../config/schema';
import type { Settings } from '../config/settings';
import type { DataFolder } from '../store/dataFolder';
import { AdminError, getErrorMessage } from '../errors';
import type { Log } from '../log';
import { DAY_MS } from '../utils/time';

const WARNING_DAYS = 60;

/** The certificate and key that the server presents. */
export interface ServerCertificate {
  cert: string;
  key: string;
  /** False for the company's own certificate. */
  generated: boolean;
  expiresAt: number;
}

function certificateFiles(data: DataFolder, { tls }: Config): [cert: string, key: string] {
  if (!tls) return [data.certificate, data.certificateKey];
  return [path.resolve(data.root, tls.certificate), path.resolve(data.root, tls.key)];
}

export async function loadCertificate(
  data: DataFolder,
  config: Config,
): Promise<ServerCertificate> {
  const [certFile, keyFile] = certificateFiles(data, config);
  try {
    const [cert, key] = await Promise.all([readFile(certFile, 'utf8'), readFile(keyFile, 'utf8')]);
    const certificate = new X509Certificate(cert);
    if (!certificate.checkPrivateKey(createPrivateKey(key))) {
      throw new Error('the key does not belong to the certificate');
    }
    createSecureContext({ cert, key });
    return { cert, key, generated: !config.tls, expiresAt: Date.parse(certificate.validTo) };
  } catch (error) {
    throw new AdminError(
      `Cannot use the certificate ${certFile} with the key ${keyFile}: ${getErrorMessage(error)}. Both must be PEM files, and the key must have no passphrase.`,
    );
  }
}

/** Calls `present` whenever the certificate's files, or the settings that name them, give a new one. */
export function watchCertificate(
  data: DataFolder,
  settings: Reloading<Settings>,
  log: Log,
  present: (certificate: ServerCertificate) => void,
): Promise<Reloading<ServerCertificate>> {
  return watchFiles({
    async load(uses) {
      await uses(data.config);
      await settings.refresh();
      const { config } = settings.current;
      for (const file of certificateFiles(data, config)) await uses(file);
      return loadCertificate(data, config);
    },
    onChange(certificate, previous) {
      if (certificate.cert === previous.cert) return;
      present(certificate);
      log('info', 'The new certificate is in use.');
    },
    onMistake: (message) => log('error', `${message} The last good certificate stays in use.`),
  });
}

export function describeNearExpiry(
  { expiresAt, generated }: ServerCertificate,
  now: number,
): string | undefined {
  if (expiresAt - now > WARNING_DAYS * DAY_MS) return undefined;
  const remedy = generated ? 'Renew it with the cert command' : 'Replace its files';
  const verb = expiresAt < now ? 'expired' : 'expires';
  return `The certificate ${verb} on ${toDay(expiresAt)}. ${remedy}; no restart is needed.`;
}
