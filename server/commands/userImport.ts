import type { Command } from 'commander';
import { describeKinds } from '../accounts/kinds';
import { importStaff } from '../accounts/staffImport';
import { parseStaffList, type StaffList } from '../accounts/staffList';
import { readListFile } from '../config/listFile';
import { decodeText } from '../config/text';
import { AdminError, getErrorMessage } from '../errors';
import { recordStaffCards } from '../office/statements/staffCards';
import { openCore } from './openCore';
import { addDataCommand, withDatabase, type OpenFolder } from './options';
import { print, printNames } from './output';

async function readStaffList(file: string, encoding?: string): Promise<StaffList> {
  try {
    return parseStaffList(decodeText(await readListFile(file), encoding));
  } catch (error) {
    throw new AdminError(`${file}: ${getErrorMessage(error)}. Nothing was changed.`);
  }
}

async function importCards(folder: OpenFolder, { members }: StaffList): Promise<void> {
  if (!members.some(({ cards }) => cards)) return;
  const { history } = await openCore(folder);
  for (const [card, holders] of await recordStaffCards({ ...folder, history }, members)) {
    printNames(
      `Card ${card}`,
      holders.map(({ username }) => username),
    );
  }
}

async function importFile(
  folder: OpenFolder,
  file: string,
  options: { encoding?: string },
): Promise<void> {
  const { db, users, loadConfig } = folder;
  const list = await readStaffList(file, options.encoding);
  const { seats } = await loadConfig();
  const outcome = importStaff(db, users, list, seats);
  const { added, changed, unchanged, unlicensed, absent, leavers } = outcome;
  for (const { username, displayName, kinds, office } of added) {
    const access = `may send ${describeKinds(kinds)}${office ? '; has office access' : ''}`;
    print(`Added ${username} (${displayName}): ${access}`);
  }
  for (const change of changed) print(`Changed ${change}`);
  await importCards(folder, list);
  print(
    `${added.length} added, ${changed.length} changed, ${unchanged} unchanged. ${users.countSeatsTaken()} of ${seats} seats taken.`,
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
}

export function addImportCommand(user: Command): void {
  addDataCommand(user, 'import <file>', 'add and update users from a staff list, saved as CSV')
    .option('--encoding <name>', 'for a file that is neither Unicode nor windows-1252')
    .action(withDatabase(importFile));
}
