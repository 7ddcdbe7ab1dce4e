import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { backUp } from '../maintenance/backup';
import { checkServer } from '../maintenance/check';
import { readConfig } from '../config/configFile';
import { dataFolderAt, requireDataFolder, hasDatabase } from '../store/dataFolder';
import { AdminError } from '../errors';
import { recover } from '../recovery/recover';
import { addDataCommand, withDatabase, type DataOption, type OpenFolder } from './options';
import { print, printError } from './output';

async function init(options: DataOption): Promise<void> {
  const data = dataFolderAt(options.data);
  if (hasDatabase(data) && existsSync(data.config)) {
    throw new AdminError(`${data.root} is already a data folder. Nothing was changed.`);
  }
  // Loaded only now, since the certificate library would slow every other command.
  const { initialize } = await import('../maintenance/initialize');
  await initialize(data);
  print(
    `Created ${data.root}`,
    '',
    `  Settings     ${data.config}`,
    `  Pick lists   save your CSV exports over jobs.csv and vendors.csv in ${data.lists}`,
    `  Documents    arrive in ${data.queues}`,
    `  Certificate  for localhost and 127.0.0.1, from the authority ${data.authority}`,
    '',
    'Next: "user add NAME", then "serve". For phones, "cert --host NAME" and "host" in the settings.',
  );
}

async function check(options: DataOption & { quick?: boolean }): Promise<void> {
  let faults = 0;
  await checkServer(requireDataFolder(options.data), !options.quick, {
    fact: print,
    fault(text) {
      faults += 1;
      printError(text);
    },
  });
  if (faults > 0) throw new AdminError(`The check failed (faults: ${faults}).`);
  print('The settings are good, and so is what is stored.');
}

async function backup({ db, data }: OpenFolder, folder: string): Promise<void> {
  const { documents, copied, shared, leftOut } = await backUp(db, data, folder, printError);
  print(
    `Backed up to ${path.resolve(folder)} (documents: ${documents}).`,
    `Pages copied: ${copied}. Pages shared with an earlier backup: ${shared}.`,
  );
  if (leftOut > 0) {
    throw new AdminError(`The backup holds all but the files named above (${leftOut}).`);
  }
}

async function recoverFolder(options: DataOption): Promise<void> {
  const found = await recover(requireDataFolder(options.data));
  if (found.oldDatabaseFolder)
    print(`The database that could not be used is kept in ${found.oldDatabaseFolder}.`);
  if (found.newDatabase) {
    print('Made a new database. Phones will see a new server, and ask before they send to it.');
  }
  print(
    `Documents put back: ${found.documents}, of which to be delivered: ${found.undelivered}.`,
    `Entries of the office's history put back: ${found.entries}.`,
    `Page files set aside: ${found.setAside}. Taken back from there: ${found.takenBack}.`,
  );
  for (const { username, displayName, isSuccessor } of found.users) {
    print(`Add this user again: ${username} (display name: ${displayName})`);
    if (isSuccessor)
      print('  Whoever had that username earlier is removed, and keeps their own documents.');
  }
  if (found.users.length > 0) {
    print(
      'If a username has passed to someone who has sent nothing yet, add them with --new-person.',
    );
  }
  print('Next: repeat any changes to users that the database lacks, then "check" and "serve".');
}

async function cert(options: DataOption & { host?: string[] }): Promise<void> {
  const data = requireDataFolder(options.data);
  if ((await readConfig(data.config)).config.tls) {
    throw new AdminError('config.yaml names your own certificate under "tls". Renew that one.');
  }
  const { renewCertificate } = await import('../tls/renew');
  const { hosts, newAuthority } = await renewCertificate(data, options.host ?? [], Date.now());
  print(
    `Wrote a certificate for ${hosts.join(', ')}. A running server takes it up within seconds.`,
    newAuthority
      ? `Its authority is new: install ${data.authority} on every phone.`
      : 'Its authority is the same, so phones need no change.',
  );
}

export function addMaintenanceCommands(program: Command): void {
  addDataCommand(program, 'init', 'create a data folder with default settings').action(init);
  addDataCommand(
    program,
    'check',
    'try the settings, lists, queues, certificate, disk and stored data',
  )
    .option('--quick', 'see that each page file is there, without reading it')
    .action(check);
  addDataCommand(program, 'cert', 'renew the generated certificate, or make one for other names')
    .option('--host <names...>', 'every name or IP address by which phones reach the server')
    .action(cert);
  addDataCommand(
    program,
    'backup <folder>',
    'copy everything to a new folder, even while serving',
  ).action(withDatabase(backup));
  addDataCommand(
    program,
    'recover',
    'put back the documents that a lost, damaged or older server.db lacks',
  ).action(recoverFolder);
}
