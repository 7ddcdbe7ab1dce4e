import 'reflect-metadata';
import { KeyObject, createPrivateKey, webcrypto } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn1 from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { isIP, isIPv4 } from 'node:net';
import { DAY_MS } from '../utils/time';

export interface KeyPairPem {
  cert: string;
  key: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 3650;
/** Apple's systems refuse a server certificate of more than 825 days, whoever signed it. */
const SERVER_DAYS = 820;
const crypto = webcrypto as Crypto;

function newKeys(): Promise<CryptoKeyPair> {
  return crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
}

function pemPair(certificate: x509.X509Certificate, keys: CryptoKeyPair): KeyPairPem {
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { cert: `${certificate.toString('pem')}\n`, key: key.toString() };
}

/** It starts a day early, for phones whose clock is slow. */
function validity(now: number, days: number): { notBefore: Date; notAfter: Date } {
  return { notBefore: new Date(now - DAY_MS), notAfter: new Date(now + days * DAY_MS) };
}

function nameConstraints(hosts: string[]): x509.Extension {
  const subtrees = hosts.map((host) => {
    const name = isIP(host)
      ? { iPAddress: `${host}/${isIPv4(host) ? 32 : 128}` }
      : { dNSName: host };
    return new asn1.GeneralSubtree({ base: new asn1.GeneralName(name) });
  });
  const constraints = new asn1.NameConstraints({
    permittedSubtrees: new asn1.GeneralSubtrees(subtrees),
  });
  return new x509.Extension(asn1.id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

/** An authority that can vouch for these hosts alone, so that trusting it risks no other site. */
export async function createAuthority(hosts: string[], now: number): Promise<KeyPairPem> {
  const keys = await newKeys();
  const keyId = await x509.SubjectKeyIdentifierExtension.create(keys.publicKey, false, crypto);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned(
    {
      name: `CN=Field Capture authority ${keyId.keyId.slice(0, 8)}`,
      keys,
      signingAlgorithm: ALGORITHM,
      ...validity(now, AUTHORITY_DAYS),
      extensions: [
        new x509.BasicConstraintsExtension(true, 0, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
        nameConstraints(hosts),
        keyId,
      ],
    },
    crypto,
  );
  return pemPair(certificate, keys);
}

/** Whether the authority may sign a new certificate for these hosts, for the whole of its life. */
export function canVouchFor(authorityPem: string, hosts: string[], now: number): boolean {
  const authority = new x509.X509Certificate(authorityPem);
  const permitted = (extension: x509.Extension | null): string[] =>
    Array.from(
      (extension && AsnConvert.parse(extension.value, asn1.NameConstraints).permittedSubtrees) ??
        [],
      ({ base }) => base.dNSName ?? base.iPAddress ?? '',
    );
  const allowed = permitted(authority.getExtension(asn1.id_ce_nameConstraints));
  return (
    authority.notAfter > validity(now, SERVER_DAYS).notAfter &&
    permitted(nameConstraints(hosts)).every((name) => allowed.includes(name))
  );
}

export async function issueCertificate(
  authority: KeyPairPem,
  hosts: string[],
  now: number,
): Promise<KeyPairPem> {
  const issuer = new x509.X509Certificate(authority.cert);
  const der = createPrivateKey(authority.key).export({ type: 'pkcs8', format: 'der' });
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create(
    {
      subject: 'CN=Field Capture server',
      issuer: issuer.subjectName,
      publicKey: keys.publicKey,
      signingKey: await crypto.subtle.importKey('pkcs8', der, ALGORITHM, false, ['sign']),
      signingAlgorithm: ALGORITHM,
      ...validity(now, SERVER_DAYS),
      extensions: [
        new x509.BasicConstraintsExtension(false, undefined, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
        new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
        new x509.SubjectAlternativeNameExtension(
          hosts.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }) as const),
        ),
        await x509.SubjectKeyIdentifierExtension.create(keys.publicKey, false, crypto),
        await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey, false, crypto),
      ],
    },
    crypto,
  );
  return pemPair(certificate, keys);
}

export function readHosts(certificatePem: string): string[] {
  const certificate = new x509.X509Certificate(certificatePem);
  const names = certificate.getExtension(x509.SubjectAlternativeNameExtension)?.names.items ?? [];
  return names.map(({ value }) => value);
}
