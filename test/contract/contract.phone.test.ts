import { once } from 'node:events';
import { createServer } from 'node:https';
import { trustedCertificate } from '../phone/trustedCertificate';
import { phone } from '../phone/phone';
import { clauses } from './clauses';
import { createPeer } from './peer';
import { phoneRig } from './phoneRig';

let peer;

beforeEach(async () => {
  peer = createServer(await trustedCertificate(), createPeer());
  await once(peer.listen(0, '127.0.0.1'), 'listening');
  // The fake ML Kit cannot read. This is what the sample shows once it is upright.
  phone.textLines = [{ text: '42.50', frame: { left: 80, top: 66, width: 160, height: 48 } }];
});

afterEach(() => peer.close().closeAllConnections());

test.each(clauses.map((clause) => [clause.title, clause]))('%s', async (_, clause) => {
  const rig = phoneRig(`https://localhost:${peer.address().port}`);
  expect(await clause.observe(rig)).toEqual(clause.expected);
});
