import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { Option, type Command } from 'commander';
import { describeKinds, KINDS_HELP, parseKinds } from '../accounts/kinds';
import { hasPassword, needsSeat, type User } from '../accounts/user';
import type { NewUser, Users } from '../accounts/users';
import { AdminError } from '../errors';
import { formatMoment } from '../utils/time';
import { addDataCommand, withDatabase, type OpenFolder } from './options';
import { print, printTable } from './output';
import { addImportCommand } from './userImport';
import { addInviteCommand } from './userInvite';

interface PasswordOptions {
  passwordStdin?: boolean;
}

interface AddOptions extends PasswordOptions {
  displayName?: string;
  kinds: string;
  office?: boolean;
  /** False with --no-password. */
  password: boolean;
  samePerson?: boolean;
  newPerson?: boolean;
}

const PASSWORD_STDIN = ['--password-stdin', 'read the password from standard input'] as const;

async function askPassword(options: PasswordOptions): Promise<string> {
  if (options.passwordStdin) return (await text(process.stdin)).replace(/\r?\n$/, '');
  if (!process.stdin.isTTY) {
    throw new AdminError('There is no terminal to ask for the password on. Use --password-stdin.');
  }
  const { default: prompt } = await import('@inquirer/password');
  const ask = (message: string): Promise<string> =>
    prompt({ message, mask: true }).catch(() => {
      throw new AdminError('Cancelled. Nothing was changed.');
    });
  const password = await ask('Password:');
  if (password === (await ask('Once more:'))) return password;
  throw new AdminError('The two passwords differ. Nothing was changed.');
}

/** Without a terminal nobody is asked, and `Users.add` then names the options that answer. */
async function askWhichPerson(
  users: Users,
  name: string,
  options: AddOptions,
): Promise<NewUser['person']> {
  if (options.samePerson) return 'same';
  if (options.newPerson) return 'new';
  const predecessor = users.findPossiblePredecessor(name, options.displayName);
  if (!predecessor || !process.stdin.isTTY) return undefined;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const question = `"${name}" belonged to ${predecessor.displayName}. Is this the same person, who gets their History and unsent documents back? (yes/no) `;
  const answer = await terminal.question(question).catch(() => '');
  terminal.close();
  if (/^y(es)?$/i.test(answer.trim())) return 'same';
  if (/^no?$/i.test(answer.trim())) return 'new';
  throw new AdminError('That was neither yes nor no. Nothing was changed.');
}

function describeContact(user: User): string {
  if (user.lastContactAt !== null) return formatMoment(user.lastContactAt);
  return hasPassword(user) ? '-' : 'no password yet';
}

function listRow(user: User): string[] {
  return [
    user.username,
    user.displayName,
    user.licensed ? 'licensed' : 'unlicensed',
    describeKinds(user.kinds),
    user.office ? 'yes' : 'no',
    describeContact(user),
    String(user.unsent ?? '-'),
  ];
}

async function addUser(
  { users, loadConfig }: OpenFolder,
  name: string,
  options: AddOptions,
): Promise<void> {
  const { displayName, office } = options;
  users.checkNewName(name);
  const kinds = parseKinds([options.kinds]);
  const { seats } = await loadConfig();
  const person = await askWhichPerson(users, name, options);
  const password = options.password ? await askPassword(options) : undefined;
  const added = await users.add(name, { password, displayName, kinds, person, office }, seats);
  const { username, licensed } = added;
  if (!needsSeat(added)) return print(`Added ${username}, for the office pages only.`);
  print(
    licensed
      ? `Added ${username}, licensed (${users.countSeatsTaken()} of ${seats} seats taken).`
      : `Added ${username}, unlicensed: no seat is free. Free one or raise "seats", then run "user license ${username}".`,
  );
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage who can sign in');

  addDataCommand(user, 'add <name>', 'add a user, with a license if a seat is free')
    .option(...PASSWORD_STDIN)
    .addOption(
      new Option('--no-password', 'leave the password to "user invite"').conflicts('passwordStdin'),
    )
    .option('--display-name <text>', 'the name shown in the app and in index files')
    .option('--kinds <list>', `what they may send, with commas between: ${KINDS_HELP}`, 'all')
    .option('--office', 'let them use the office pages; with "--kinds none" they take no seat')
    .option('--same-person', 'this is the removed user who had this name, and gets their work back')
    .addOption(
      new Option('--new-person', 'this is not the removed user who had this name').conflicts(
        'samePerson',
      ),
    )
    .action(withDatabase(addUser));

  addImportCommand(user);
  addInviteCommand(user);

  addDataCommand(user, 'list', 'show the users and the seats').action(
    withDatabase(async ({ users, loadConfig }) => {
      const headings = ['USER', 'NAME', 'LICENSE', 'KINDS', 'OFFICE', 'LAST CONTACT', 'UNSENT'];
      printTable(headings, users.list().map(listRow));
      print(`${users.countSeatsTaken()} of ${(await loadConfig()).seats} seats taken.`);
    }),
  );

  addDataCommand(user, 'password <name>', "set a new password, and end the user's sessions")
    .option(...PASSWORD_STDIN)
    .action(
      withDatabase(async ({ users }, name: string, options: PasswordOptions) => {
        const { username } = users.named(name);
        await users.setPassword(name, await askPassword(options));
        print(`${username} has a new password, and must sign in again.`);
      }),
    );

  addDataCommand(user, 'license <names...>', 'give each user a seat').action(
    withDatabase(async ({ users, loadConfig }, names: string[]) => {
      const { seats } = await loadConfig();
      for (const name of names) {
        users.license(name, seats);
        print(`${name} is licensed.`);
      }
    }),
  );

  addDataCommand(
    user,
    'unlicense <name>',
    "free the user's seat; their phone stops sending",
  ).action(
    withDatabase(({ users }, name: string) => {
      users.unlicense(name);
      print(`${name} is unlicensed. Unsent documents stay on their phone.`);
    }),
  );

  addDataCommand(user, 'kinds', 'show or set the kinds of document that the user may send')
    .argument('<name>')
    .argument('[kinds...]', KINDS_HELP)
    .action(
      withDatabase(({ users }, name: string, kinds: string[]) => {
        if (kinds.length > 0) users.setKinds(name, parseKinds(kinds));
        print(`${name} may send: ${describeKinds(users.named(name).kinds)}`);
      }),
    );

  addDataCommand(user, 'office <name>', 'let the user use the office pages, which takes no seat')
    .option('--remove', 'take that access back')
    .action(
      withDatabase(({ users }, name: string, options: { remove?: boolean }) => {
        users.setOffice(name, !options.remove);
        print(`${name} ${options.remove ? 'may not' : 'may'} use the office pages.`);
      }),
    );

  addDataCommand(
    user,
    'sign-out <name>',
    "end the user's sessions and invitations, as for a lost phone",
  ).action(
    withDatabase(({ users }, name: string) => {
      users.signOut(name);
      print(`${name} is signed out everywhere. Their password is unchanged.`);
    }),
  );

  addDataCommand(user, 'remove <name>', 'remove the user and end their sessions').action(
    withDatabase(({ users }, name: string) => {
      const { unsent } = users.named(name);
      users.remove(name);
      print(`Removed ${name}. Their documents are kept.`);
      if (unsent) print(`Their phone last reported ${unsent} unsent, which it can no longer send.`);
    }),
  );
}
