import { AdminError } from '../errors';
import type { Database } from '../store/database';
import { describeKinds } from './kinds';
import type { StaffList, StaffMember } from './staffList';
import { needsSeat, type User } from './user';
import type { Users } from './users';

const MISTAKES_SHOWN = 50;

export interface ImportOutcome {
  added: User[];
  /** A line for each changed user. */
  changed: string[];
  unchanged: number;
  /** Those in the list who may send documents and have no seat. */
  unlicensed: string[];
  /** Users whom the list leaves out. They are left as they are. */
  absent: string[];
  /** Users whom the list marks as gone. They too are left as they are. */
  leavers: string[];
}

/** Returns what it changed, in words. */
function updateUser(
  users: Users,
  user: User,
  { displayName, kinds, office }: StaffMember,
): string[] {
  const changes: string[] = [];
  if (displayName !== undefined && displayName !== user.displayName) {
    users.setDisplayName(user.username, displayName);
    changes.push(`name "${user.displayName}" is now "${displayName}"`);
  }
  if (kinds && describeKinds(kinds) !== describeKinds(user.kinds)) {
    users.setKinds(user.username, kinds);
    changes.push(`may send ${describeKinds(kinds)}`);
  }
  if (office !== undefined && office !== user.office) {
    users.setOffice(user.username, office);
    changes.push(office ? 'has office access' : 'has no office access');
  }
  return changes;
}

/** An old list must not bring a leaver back, nor a new one give their work to someone else. */
function requireNeverUsed(users: Users, username: string): void {
  const [removed] = users.listRemovedNamed(username);
  if (!removed) return;
  throw new AdminError(
    `It belonged to ${removed.displayName}, who was removed. Delete the row, or first run "user add ${username} --no-password" with --same-person or --new-person.`,
  );
}

function buildRefusal(mistakes: string[]): AdminError {
  const inOrder = [...mistakes].sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
  const more = mistakes.length - MISTAKES_SHOWN;
  const lines = [...inOrder.slice(0, MISTAKES_SHOWN), ...(more > 0 ? [`and ${more} more`] : [])];
  return new AdminError(['Nothing was changed, because of these rows:', ...lines].join('\n  '));
}

/** Adds and updates the list's users, all of them or none. New ones take free seats in row order. */
export function importStaff(
  db: Database,
  users: Users,
  list: StaffList,
  seats: number,
): ImportOutcome {
  return db.transaction(() => {
    const mistakes = [...list.mistakes];
    const added: User[] = [];
    const changed: string[] = [];
    for (const member of list.members) {
      const { username, line } = member;
      const user = users.find(username);
      try {
        if (user) {
          const changes = updateUser(users, user, member);
          if (changes.length > 0) changed.push(`${username}: ${changes.join('; ')}`);
        } else {
          requireNeverUsed(users, username);
          added.push(users.insert(username, member, seats));
        }
      } catch (error) {
        if (!(error instanceof AdminError)) throw error;
        mistakes.push(`line ${line} has the username "${username}". ${error.message}`);
      }
    }
    if (mistakes.length > 0) throw buildRefusal(mistakes);

    const listed = new Set(list.members.map(({ username }) => username));
    const gone = new Set(list.gone);
    const everyone = users.list();
    const listUsernames = (isWanted: (user: User) => boolean): string[] =>
      everyone.filter(isWanted).map(({ username }) => username);
    return {
      added,
      changed,
      unchanged: listed.size - added.length - changed.length,
      unlicensed: listUsernames(
        (user) => listed.has(user.username) && !user.licensed && needsSeat(user),
      ),
      absent: listUsernames(({ username }) => !listed.has(username) && !gone.has(username)),
      leavers: listUsernames(({ username }) => gone.has(username)),
    };
  });
}
