import { writeFile } from 'node:fs/promises';
import { Option, type Command } from 'commander';
import { browserLinkOf } from '../../src/common/api/protocol';
import { Invitations, newInvitationCode } from '../accounts/invitations';
import { describeKinds } from '../accounts/kinds';
import { PASSWORD_COST } from '../accounts/passwords';
import type { Sheet } from '../accounts/slipSheet';
import { importStaff } from '../accounts/staffImport';
import { parseStaffList, type StaffList } from '../accounts/staffList';
import { hasPassword, needsSeat, Users, type User } from '../accounts/users';
import { readConfig } from '../config/configFile';
import { readListFile } from '../config/listFile';
import { decodeText } from '../config/text';
import { AdminError, messageOf } from '../errors';
import { DAY_MS } from '../utils/time';
import { dataCommand, wholeNumber, withDatabase, type DataOption } from './options';
import { print, printTable } from './output';

interface ImportOptions extends DataOption {
  encoding?: string;
}

interface InviteOptions extends DataOption {
  all?: boolean;
  address: string;
  days: number;
  sheet?: string;
}

async function readStaffList(file: string, encoding?: string): Promise<StaffList> {
  try {
    return parseStaffList(decodeText(await readListFile(file), encoding));
  } catch (error) {
    throw new AdminError(`${file}: ${messageOf(error)}. Nothing was changed.`);
  }
}

function printNames(heading: string, names: string[], separator = ' '): void {
  if (names.length > 0) print(`${heading}: ${names.join(separator)}`);
}

function importFile(file: string, options: ImportOptions): Promise<void> {
  return withDatabase(options, async (db, data) => {
    const list = await readStaffList(file, options.encoding);
    const { seats } = (await readConfig(data.config)).config;
    const users = new Users(db, PASSWORD_COST);
    const { added, changed, unchanged, unlicensed, absent, leavers } = importStaff(
      db,
      users,
      list,
      seats,
    );
    for (const { username, displayName, kinds, office } of added) {
      const access = `may send ${describeKinds(kinds)}${office ? '; has office access' : ''}`;
      print(`Added ${username} (${displayName}): ${access}`);
    }
    for (const change of changed) print(`Changed ${change}`);
    print(
      `${added.length} added, ${changed.length} changed, ${unchanged} unchanged. ${users.seatsTaken()} of ${seats} seats taken.`,
    );
    printNames('Columns not used', list.unusedHeadings, ', ');
    const neverAdded = list.gone.filter((username) => !leavers.includes(username));
    printNames('Marked as gone, and not added', neverAdded);
    printNames('Marked as gone, but still users (give each to "user remove")', leavers);
    printNames('Not in the file, and left as they are', absent);
    printNames(
      'Without a seat (raise "seats" in config.yaml, then give these to "user license")',
      unlicensed,
    );
    if (added.length > 0) print('Next: user invite --all --address ADDRESS --sheet slips.html');
  });
}

function inviteesOf(users: Users, names: string[], all = false): User[] {
  if (all === names.length > 0) throw new AdminError('Give either usernames or --all.');
  if (all) return users.list().filter((user) => !hasPassword(user));
  return [...new Set(names.map((name) => users.named(name).username))].map((name) =>
    users.named(name),
  );
}

function baseUrlOf(typed: string): string {
  const address = typed.includes('//') ? typed : `https://${typed.trim()}`;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol === 'https:')
    return url.origin + url.pathname.replace(/(\/index\.html|\/+)$/, '');
  throw new AdminError(
    '--address is where phones reach the server, such as https://docs.example.com.',
  );
}

async function writeSheet(file: string, sheet: Sheet): Promise<void> {
  if (!/\.html?$/i.test(file))
    throw new AdminError('The sheet is a web page: end its name with .html.');
  // Loaded only now, since it would slow every other command.
  const { slipSheetHtml } = await import('../accounts/slipSheet');
  await writeFile(file, await slipSheetHtml(sheet), { mode: 0o600 }).catch((error: unknown) => {
    throw new AdminError(
      `The sheet could not be written (${messageOf(error)}). Nobody was invited.`,
    );
  });
}

function invite(names: string[], options: InviteOptions): Promise<void> {
  return withDatabase(options, async (db, data) => {
    const baseUrl = baseUrlOf(options.address);
    const invitees = inviteesOf(new Users(db, PASSWORD_COST), names, options.all);
    if (invitees.length === 0) return print('Everyone has a password already.');
    const expiresAt = Date.now() + options.days * DAY_MS;
    const slips = invitees.map((user) => {
      const [{ username, displayName }, code] = [user, newInvitationCode()];
      return {
        user,
        code,
        username,
        displayName,
        link: browserLinkOf({ baseUrl, username, code }),
      };
    });
    if (options.sheet) {
      const { serverName } = (await readConfig(data.config)).config;
      await writeSheet(options.sheet, { serverName, baseUrl, expiresAt, slips });
    }
    const invitations = new Invitations(db);
    db.transaction(() => {
      for (const { user, code } of slips) {
        // After --all, slips that were handed out earlier must go on working.
        if (!options.all) invitations.cancelAll(user);
        invitations.add(code, user, expiresAt);
      }
    });
    printTable(
      ['USER', 'LINK'],
      slips.map(({ username, link }) => [username, link]),
    );
    print(`Each link works once, for ${options.days} days. Give it to that person only.`);
    if (options.sheet) print(`Open ${options.sheet} in a browser, print it, then delete it.`);
    const unlicensed = invitees.filter((user) => !user.licensed && needsSeat(user));
    printNames(
      'Without a seat, so not yet able to send',
      unlicensed.map(({ username }) => username),
    );
  });
}

export function addUserSetupCommands(user: Command): void {
  dataCommand(user, 'import <file>', 'add and update users from a staff list, saved as CSV')
    .option('--encoding <name>', 'for a file that is neither Unicode nor windows-1252')
    .action(importFile);

  const address = new Option('--address <url>', 'where phones reach the server');
  dataCommand(user, 'invite [names...]', 'print links with which people choose a password')
    .option('--all', 'invite everyone who has no password')
    .addOption(address.env('FIELD_CAPTURE_ADDRESS').makeOptionMandatory())
    .option('--sheet <file>', 'also write slips with QR codes, as an HTML page to print')
    .option('--days <n>', 'how long the links work', wholeNumber(1, 90), 7)
    .action(invite);
}
