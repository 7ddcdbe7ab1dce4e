import { writeFile } from 'node:fs/promises';
import { Option, type Command } from 'commander';
import { buildBrowserLink } from '../../src/common/api/protocol';
import { Invitations, newInvitationCode } from '../accounts/invitations';
import type { Sheet } from '../accounts/slipSheet';
import { hasPassword, needsSeat, type User } from '../accounts/user';
import type { Users } from '../accounts/users';
import { AdminError, getErrorMessage } from '../errors';
import { DAY_MS } from '../utils/time';
import { addDataCommand, wholeNumber, withDatabase, type OpenFolder } from './options';
import { print, printNames, printTable } from './output';

interface InviteOptions {
  all?: boolean;
  address: string;
  days: number;
  sheet?: string;
}

function selectInvitees(users: Users, names: string[], all = false): User[] {
  if (all === names.length > 0) throw new AdminError('Give either usernames or --all.');
  if (all) return users.list().filter((user) => !hasPassword(user));
  const named = names.map((name) => users.named(name));
  return [...new Map(named.map((user) => [user.id, user])).values()];
}

function parseBaseUrl(typed: string): string {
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
  const { renderSlipSheet } = await import('../accounts/slipSheet');
  await writeFile(file, await renderSlipSheet(sheet), { mode: 0o600 }).catch((error: unknown) => {
    throw new AdminError(
      `The sheet could not be written (${getErrorMessage(error)}). Nobody was invited.`,
    );
  });
}

async function invite(
  { db, users, loadConfig }: OpenFolder,
  names: string[],
  options: InviteOptions,
): Promise<void> {
  const baseUrl = parseBaseUrl(options.address);
  const invitees = selectInvitees(users, names, options.all);
  if (invitees.length === 0) return print('Everyone has a password already.');
  const expiresAt = Date.now() + options.days * DAY_MS;
  const slips = invitees.map((user) => {
    const code = newInvitationCode();
    return { ...user, code, link: buildBrowserLink({ baseUrl, username: user.username, code }) };
  });
  if (options.sheet) {
    const { serverName } = await loadConfig();
    await writeSheet(options.sheet, { serverName, baseUrl, expiresAt, slips });
  }
  const invitations = new Invitations(db);
  db.transaction(() => {
    for (const { code, ...user } of slips) {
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
}

export function addInviteCommand(user: Command): void {
  const address = new Option('--address <url>', 'where phones reach the server');
  addDataCommand(user, 'invite [names...]', 'print links with which people choose a password')
    .option('--all', 'invite everyone who has no password')
    .addOption(address.env('FIELD_CAPTURE_ADDRESS').makeOptionMandatory())
    .option('--sheet <file>', 'also write slips with QR codes, as an HTML page to print')
    .option('--days <n>', 'how long the links work', wholeNumber(1, 90), 7)
    .action(withDatabase(invite));
}
