import type { StaffMember } from '../../accounts/staffList';
import type { Users } from '../../accounts/users';
import type { Database } from '../../store/database';
import type { History } from '../history/history';
import { Holders, type Holder } from './holders';

const joinIds = (holders: Holder[]): string =>
  holders
    .map(({ id }) => id)
    .sort()
    .join();

/**
 * Gives each card in a staff list to those who have it there, and returns the cards that changed
 * hands. A card that is no longer listed keeps its holder, since old statements still name it.
 */
export function recordStaffCards(
  { db, users, history }: { db: Database; users: Users; history: History },
  members: StaffMember[],
): Promise<Map<string, Holder[]>> {
  return history.record(null, (add) => {
    const holders = new Holders(db);
    const listed = new Map<string, Holder[]>();
    const listedIds = new Set<string>();
    for (const member of members.filter(({ cards }) => cards)) {
      const { id, username, displayName } = users.named(member.username);
      listedIds.add(id);
      for (const card of member.cards ?? []) {
        listed.set(card, [...(listed.get(card) ?? []), { id, username, displayName }]);
      }
    }
    const changed = new Map<string, Holder[]>();
    for (const [card, people] of listed) {
      const before = holders.listNamed(card);
      // Someone of whose cards the list says nothing may well have one that ends alike.
      const after = [
        ...before.filter(({ id }) => !listedIds.has(id) && holders.isUser(id)),
        ...people,
      ];
      if (joinIds(after) === joinIds(before)) continue;
      add({ type: 'nameHolders', card, holders: after });
      changed.set(card, after);
    }
    return changed;
  });
}
