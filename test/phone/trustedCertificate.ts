import { onHost } from '../host';
import { phone } from './phone';

const { createAuthority, issueCertificate } = onHost<
  typeof import('../../server/tls/certificates')
>('../server/tls/certificates.ts');

/** A server certificate from a new company authority, which the phone has installed. */
export async function trustedCertificate(hosts = ['localhost'], issuedAt = Date.now()) {
  const authority = await createAuthority(hosts, issuedAt);
  phone.authorities.push(authority.cert);
  return issueCertificate(authority, hosts, issuedAt);
}
