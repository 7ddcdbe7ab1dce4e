import { canonicalName, sameDisplayName } from '../api/protocol';
import { belongsTo } from '../model/capture';
import { fold } from '../utils/fold';
import type { Account, Person } from '../storage/sessionRecords';

export function toPerson(account: Account, baseUrl: string): Person {
  const { serverId, userId, username, displayName } = account;
  return { serverId, userId, username, displayName, baseUrl };
}

function isNamesake(person: Person, account: Account): boolean {
  return (
    !belongsTo(person, account) &&
    canonicalName(person.username) === canonicalName(account.username)
  );
}

function isKnownAsAnother(person: Person, account: Account): boolean {
  return account.otherUserIds?.includes(person.userId) ?? false;
}

/**
 * Whether `person` is the user of `account` under an earlier id. A restored or rebuilt server has
 * forgotten that id, so the names must tell, by the rule that "user add" applies.
 */
export function isEarlierAccount(person: Person, account: Account): boolean {
  return isNamesake(person, account) && sameDisplayName(person.displayName, account.displayName);
}

/** Whether the user of `account` can still send what `person` has captured. */
export function isSamePerson(person: Person, account: Account): boolean {
  return (
    belongsTo(person, account) ||
    (isEarlierAccount(person, account) && !isKnownAsAnother(person, account))
  );
}

/** Whether only the display name tells `person` from the user of `account`. */
export function differsOnlyInDisplayName(person: Person, account: Account): boolean {
  return (
    isNamesake(person, account) &&
    !isEarlierAccount(person, account) &&
    !isKnownAsAnother(person, account)
  );
}

/** Adds or renews the user of `account`, and forgets whoever could be mistaken for them. */
export function withPerson(people: Person[], account: Account, baseUrl: string): Person[] {
  const others = people
    .filter((person) => !belongsTo(person, account))
    .filter((person) => !(isKnownAsAnother(person, account) && isEarlierAccount(person, account)))
    .map((person) => (person.serverId === account.serverId ? { ...person, baseUrl } : person));
  return [...others, toPerson(account, baseUrl)];
}

/** The latest holder of a typed name. As on the server, an exact match goes before one without accents. */
export function findPerson(people: Person[], serverId: string, typed: string): Person | undefined {
  const here = people.filter((person) => person.serverId === serverId).reverse();
  return (
    here.find(({ username }) => canonicalName(username) === canonicalName(typed)) ??
    here.find(({ username }) => fold(username) === fold(typed))
  );
}
