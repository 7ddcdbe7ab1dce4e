import { listFileNames } from '../../src/common/model/capture';
import { documentsOf, sameContent, type Intention } from './intentions';
import type { Office } from './office';
import type { User } from './user';

function checkDocument(user: User, office: Office, intention: Intention): void {
  const { time, phone } = user;
  const { id, label, look, sent, mayArrive } = intention;
  const capture = phone.disk.captures.get(id);
  const [document, second] = documentsOf(intention, office.received);
  user.checkKept(intention);
  time.require(!second, `${label} arrives only once`);
  time.require(!look?.saved || sent, `${label} arrives, and shows as sent`);
  time.require(!document || sent, `${label} leaves a trace on the phone if it arrives`);
  time.require(capture?.state !== 'deleted', `the delete of ${label} is settled`);
  if (capture?.state === 'sent') {
    time.require(!document === Boolean(capture.lost), `${label} shows as lost only if it is`);
  }
  for (const arrival of documentsOf(intention, office.everReceived)) {
    const wasSaved = mayArrive.some((version) => sameContent(version, arrival));
    time.require(wasSaved, `${label} arrives as it was saved, with its pages in order`);
    time.require(arrival.username === intention.username, `${label} arrives under its owner`);
    const corrects = arrival.corrects ?? undefined;
    time.require(corrects === intention.corrects, `${label} names what it corrects`);
  }
}

/** What must be true once a user has been signed in for a while, with no help from a new launch. */
export function checkNothingHeldIsLost(user: User, office: Office, username: string): void {
  for (const intention of user.intentions.values()) {
    const capture = user.phone.disk.captures.get(intention.id);
    if (intention.username !== username || capture?.state !== 'sent') continue;
    const isSafe = capture.pages.length === 0 || documentsOf(intention, office.received).length > 0;
    user.time.require(isSafe, `${intention.label} is held by the phone, so does not stay lost`);
  }
}

/** The promises that hold once the faults are over and every user has had their turn. */
export function checkOutcome(user: User, office: Office): void {
  const { time, phone } = user;
  const intentions = [...user.intentions.values()];
  for (const intention of intentions) checkDocument(user, office, intention);
  const accountedFor = intentions.flatMap((it) => documentsOf(it, office.everReceived));
  time.require(accountedFor.length === office.everReceived.length, 'nothing else arrives');
  const isRevoked = office.toRevoke.every((token) => !office.accepts(token));
  time.require(isRevoked, 'a token that was given up is revoked');
  const named = [...new Set([...phone.disk.captures.values()].flatMap(listFileNames))].sort();
  const stored = [...phone.disk.files.keys()].sort();
  time.require(String(named) === String(stored), 'no file is orphaned or missing');
}
