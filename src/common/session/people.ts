import { canonicalName, sameDisplayName } from '../api/protocol';
import { belongsTo } from '../capture/model';
import type { Account, Person } from '../storage/sessionRecords';

export function personOf(account: Account, baseUrl: string): Person {
  const { serverId, userId, username, displayName } = account;
  return { serverId, userId, username, displayName, baseUrl };
}

/**
 * Whether `person` is the user of `account` under an earlier id. A restored or rebuilt server has
 * forgotten that id, so the names must tell, by the rule that "user add" applies.
 */
export function isEarlierIdentity(person: Person, account: Account): boolean {
  return (
    !belongsTo(person, account) &&
    canonicalName(person.username) === canonicalName(account.username) &&
    sameDisplayName(person.displayName, account.displayName)
  );
}

/** Adds or renews the user of `account`, and forgets namesakes that the server knows as others. */
export function withPerson(
  people: Person[],
  account: Account,
  baseUrl: string,
  otherUserIds: string[] = [],
): Person[] {
  const isNamesake = (person: Person): boolean =>
    otherUserIds.includes(person.userId) && isEarlierIdentity(person, account);
  const others = people
    .filter((person) => !belongsTo(person, account) && !isNamesake(person))
    .map((person) => (person.serverId === account.serverId ? { ...person, baseUrl } : person));
  return [...others, personOf(account, baseUrl)];
}
